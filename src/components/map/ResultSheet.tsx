import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useTheme } from '@/context/ThemeContext';
import type { SectorResult } from '@/domain/places';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import { ENTRANCE_DURATION_MS, RADII, SPACING } from '@/theme';

import { PlaceRow } from './PlaceRow';
import { ResultSheetBar } from './ResultSheetBar';
import type { GetResultAppearance } from './types';
import { SHEET_BAR_HEIGHT, SNAP_INDEXES, type SheetLayout } from './useSheetLayout';

/** A drag moves the sheet only if it starts vertically, which leaves the radius slider usable. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];
const SNAP_ANIMATION = { duration: ENTRANCE_DURATION_MS };

interface ResultSheetProps {
  layout: SheetLayout;
  search: PlaceSearch;
  /** `null` without a map. */
  markerCount: number | null;
  /** Shown when there is no result. */
  status: ReactElement;
  /** The controls, which scroll with the results. */
  children: ReactNode;
  getAppearance: GetResultAppearance;
  onResultPress(result: SectorResult): void;
}

export function ResultSheet({ layout, search, markerCount, status, children, ...props }: ResultSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const results = search.status === 'success' ? search.results : [];
  const sheetRef = useRef<BottomSheet>(null);

  // The `index` prop is only the initial position: a change of it writes a shared value during render.
  useEffect(() => {
    sheetRef.current?.snapToIndex(layout.snapIndex);
  }, [layout.snapIndex]);

  const footer = (
    <View style={[styles.footer, { paddingBottom: safeArea.bottom + SPACING.gutter }]}>
      {markerCount !== null && markerCount < results.length && (
        <InlineMessage kind="info">{t('map.results.markerLimit', { markerCount })}</InlineMessage>
      )}
      {results.length > 0 && <InlineMessage kind="info">{t('map.results.trueNorthNote')}</InlineMessage>}
    </View>
  );

  return (
    <BottomSheet
      ref={sheetRef}
      index={SNAP_INDEXES.half}
      snapPoints={layout.snapPoints}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      animationConfigs={SNAP_ANIMATION}
      activeOffsetY={DRAG_THRESHOLDS}
      failOffsetX={DRAG_THRESHOLDS}
      // By default, a screen reader takes the whole sheet for one slider with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      onChange={layout.setSnapIndex}
    >
      <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
        <ResultSheetBar search={search} isExpanded={layout.isExpanded} onPress={layout.stepSheet} />
        {/* Without a fixed height, FlashList renders every row. */}
        <View style={{ height: layout.containerHeight - SHEET_BAR_HEIGHT }}>
          <FlashList
            data={results}
            keyExtractor={({ place }) => place.id}
            renderItem={({ item }) => (
              <PlaceRow result={item} {...props.getAppearance(item)} onPress={props.onResultPress} />
            )}
            renderScrollComponent={renderScrollComponent}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={<View style={styles.controls}>{children}</View>}
            ListEmptyComponent={status}
            ListFooterComponent={footer}
          />
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  controls: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.tight, gap: 6 },
  footer: { paddingTop: SPACING.gap, paddingHorizontal: SPACING.gutter, gap: SPACING.tight },
});
