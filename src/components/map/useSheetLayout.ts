import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/useBackHandler';
import { SIZES } from '@/theme';

export const SHEET_BAR_HEIGHT = 48;
export const SNAP_INDEXES = { barOnly: 0, half: 1, expanded: 2 } as const;

const HALF_HEIGHT_RATIO = 0.53;
/** Enough for the message and the origin button. */
const UNAVAILABLE_MAP_HEIGHT = 180;

export type SheetLayout = ReturnType<typeof useSheetLayout>;

/** The position of the result sheet within the container that `onContainerLayout` measures. */
export function useSheetLayout(hasMap: boolean) {
  const safeArea = useSafeAreaInsets();
  const estimatedHeight = useWindowDimensions().height - safeArea.top - SIZES.header;
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState<number>(SNAP_INDEXES.half);

  const containerHeight = measuredHeight || estimatedHeight;
  const barOnlyHeight = SHEET_BAR_HEIGHT + safeArea.bottom;
  const halfHeight = hasMap
    ? Math.round(containerHeight * HALF_HEIGHT_RATIO)
    : containerHeight - UNAVAILABLE_MAP_HEIGHT;
  const snapPoints = useMemo(
    () => [barOnlyHeight, halfHeight, containerHeight],
    [barOnlyHeight, halfHeight, containerHeight],
  );

  const isExpanded = snapIndex === SNAP_INDEXES.expanded;
  const collapseSheet = useCallback(() => setSnapIndex(SNAP_INDEXES.half), []);
  useBackHandler(isExpanded, collapseSheet);

  return {
    containerHeight,
    snapPoints,
    snapIndex,
    isExpanded,
    /** The map keeps its half layout under the expanded sheet. */
    coveredHeight: snapIndex === SNAP_INDEXES.barOnly ? barOnlyHeight : halfHeight,
    halfMapHeight: containerHeight - halfHeight,
    setSnapIndex,
    stepSheet: isExpanded ? collapseSheet : () => setSnapIndex(snapIndex + 1),
    onContainerLayout: ({ nativeEvent }: LayoutChangeEvent) => setMeasuredHeight(nativeEvent.layout.height),
  };
}
