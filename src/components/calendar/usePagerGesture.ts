import { useLayoutEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_MONTH_INDEX, MIN_MONTH_INDEX, type MonthIndex } from '@/domain/monthGrid';
import { ENTRANCE_DURATION_MS, SPACING } from '@/theme';

/** A drag that first moves this far sideways turns the page; one that first moves as far vertically scrolls. */
const DIRECTION_THRESHOLD = 12;
/** A release is projected this far ahead at its velocity, so that a short flick turns the page. */
const PROJECTION_SECONDS = 0.25;
/** The fraction of a page that turns it. */
const TURN_THRESHOLD = 0.25;
/** The fraction of a page by which the first and last months can be dragged outwards. */
const MAX_OVERSCROLL = 0.1;
const TIMING = { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** `position` is the month index in view: fractional during a drag or an animation. */
export function usePagerGesture(
  monthIndex: MonthIndex,
  pageWidth: number,
  onChange: (monthIndex: MonthIndex) => void,
) {
  const position = useSharedValue(monthIndex);
  const targetIndex = useSharedValue(monthIndex);

  useLayoutEffect(() => {
    if (targetIndex.get() === monthIndex) return;
    const isAdjacent = Math.abs(targetIndex.get() - monthIndex) === 1;
    targetIndex.set(monthIndex);
    // A distant month appears at once, since the pages between are not rendered.
    position.set(isAdjacent ? withTiming(monthIndex, TIMING) : monthIndex);
  }, [monthIndex, position, targetIndex]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('monthPager')
        // The screen's left edge belongs to the drawer.
        .hitSlop({ left: -SPACING.gutter })
        .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
        .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
        .onChange(({ changeX }) => {
          const draggedPosition = position.get() - changeX / pageWidth;
          position.set(
            clamp(draggedPosition, MIN_MONTH_INDEX - MAX_OVERSCROLL, MAX_MONTH_INDEX + MAX_OVERSCROLL),
          );
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const pageOffset = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
          const step = isCompleted && Math.abs(pageOffset) > TURN_THRESHOLD ? Math.sign(pageOffset) : 0;
          const nextIndex = clamp(targetIndex.get() + step, MIN_MONTH_INDEX, MAX_MONTH_INDEX);
          targetIndex.set(nextIndex);
          position.set(withTiming(nextIndex, TIMING));
          scheduleOnRN(onChange, nextIndex);
        }),
    [onChange, pageWidth, position, targetIndex],
  );

  return { position, gesture };
}
