import { useCallback, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';
import {
  countWeeks,
  getYearMonth,
  MAX_MONTH_INDEX,
  MIN_MONTH_INDEX,
  type DayFilter,
  type MonthIndex,
} from '@/domain/monthGrid';
import type { IsoDate } from '@/domain/time';
import { RADII } from '@/theme';

import { MonthPage } from './MonthPage';
import { PageVisibilityContext } from './PageVisibilityContext';
import { useGridLayout } from './useGridLayout';
import { usePagerGesture } from './usePagerGesture';
import { WeekdayRow } from './WeekdayRow';

interface MonthPagerProps {
  monthIndex: MonthIndex;
  today: IsoDate;
  filters: readonly DayFilter[];
  onChangeMonth(monthIndex: MonthIndex): void;
  onSelectDate(date: IsoDate): void;
}

/** The visible month between its two neighbours. Pass stable callbacks, or every page renders again. */
export function MonthPager({ monthIndex, today, filters, onChangeMonth, onSelectDate }: MonthPagerProps) {
  const { colors } = useTheme();
  const { pageWidth, rowHeight } = useGridLayout();
  const { position, gesture } = usePagerGesture(monthIndex, pageWidth, onChangeMonth);
  const isFirstPaintDone = useDeferredValue(true, false);

  const pageIndexes = [monthIndex - 1, monthIndex, monthIndex + 1].filter(
    (index) => index >= MIN_MONTH_INDEX && index <= MAX_MONTH_INDEX,
  );
  const pageHeights = pageIndexes.map((index) => countWeeks(getYearMonth(index)) * rowHeight);
  const heightStyle = useAnimatedStyle(() => ({
    height: interpolate(position.get(), pageIndexes, pageHeights, 'clamp'),
  }));

  const selectDateAtRest = useCallback(
    (date: IsoDate) => {
      if (Number.isInteger(position.get())) onSelectDate(date);
    },
    [onSelectDate, position],
  );

  return (
    <View style={[styles.card, { width: pageWidth, backgroundColor: colors.surface }]}>
      <WeekdayRow />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={heightStyle}>
          {(isFirstPaintDone ? pageIndexes : [monthIndex]).map((index) => (
            <PageFrame
              key={index}
              index={index}
              position={position}
              pageWidth={pageWidth}
              isVisible={index === monthIndex}
            >
              <MonthPage monthIndex={index} today={today} filters={filters} onSelectDate={selectDateAtRest} />
            </PageFrame>
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

interface PageFrameProps {
  index: MonthIndex;
  position: SharedValue<number>;
  pageWidth: number;
  isVisible: boolean;
  children: ReactNode;
}

function PageFrame({ index, position, pageWidth, isVisible, children }: PageFrameProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View style={[styles.page, offsetStyle]} aria-hidden={!isVisible}>
      <PageVisibilityContext value={isVisible}>{children}</PageVisibilityContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', borderRadius: RADII.card, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, width: '100%' },
});
