import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/useBackHandler';
import { SIZES } from '@/theme';

export const SHEET_BAR_HEIGHT = 48;
export const SNAP_INDEXES = { barOnly: 0, half: 1, expanded: 2 } as const;

/** Without a map, the rest is enough for the message and the origin button. */
const HALF_HEIGHT_PERCENTS = { withMap: 53, withoutMap: 63 };

export type SheetLayout = ReturnType<typeof useSheetLayout>;

/** The position of the result sheet within the container that `onContainerLayout` measures. */
export function useSheetLayout(hasMap: boolean) {
  const safeArea = useSafeAreaInsets();
  const estimatedHeight = useWindowDimensions().height - safeArea.top - SIZES.header;
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState<number>(SNAP_INDEXES.half);

  const containerHeight = measuredHeight || estimatedHeight;
  const barOnlyHeight = SHEET_BAR_HEIGHT + safeArea.bottom;
  const halfPercent = hasMap ? HALF_HEIGHT_PERCENTS.withMap : HALF_HEIGHT_PERCENTS.withoutMap;
  const halfHeight = Math.round((containerHeight * halfPercent) / 100);
  // Percentages: points in pixels reach the sheet after its own new height, and leave it misplaced.
  const snapPoints = useMemo(() => [barOnlyHeight, `${halfPercent}%`, '100%'], [barOnlyHeight, halfPercent]);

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
