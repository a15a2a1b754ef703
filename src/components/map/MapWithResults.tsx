import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadiusSlider } from '@/components/ui/RadiusSlider';
import { useTheme } from '@/context/ThemeContext';
import type { Origin } from '@/domain/direction';
import type { Coordinates } from '@/domain/geo';
import {
  PLACE_CATEGORIES,
  selectMarkedResults,
  type PlaceCategory,
  type SectorResult,
} from '@/domain/places';
import { useMapView } from '@/hooks/useMapView';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useSheetState } from '@/hooks/useSheetState';
import { SPACING } from '@/theme';

import { CategoryChips } from './CategoryChips';
import { CATEGORY_COLORS } from './CategoryIcon';
import { HomePointOffer } from './HomePointOffer';
import type { LocationStep } from './LocationSheet';
import { PlaceSheet } from './PlaceSheet';
import { ResultSheet } from './ResultSheet';
import { SearchStatus } from './SearchStatus';
import { SectorMap } from './SectorMap';
import type { ResultAppearance, StyledSector } from './types';
import { useSheetLayout } from './useSheetLayout';

/** On a shorter map, or with larger text, the summary would hide the sector, so it moves into the sheet. */
const SUMMARY_LIMITS = { minMapHeight: 280, maxFontScale: 1.2 };

export interface SectorSearchProps {
  origin: Origin;
  radiusKm: number;
  /** Must be memoised. */
  sectors: readonly StyledSector[];
  /** The screen's own controls, above the radius. */
  header?: ReactNode;
  /** A control beside the radius. */
  widthControl?: ReactNode;
  noDirectionStatus?: ReactNode;
  /** Says what the sectors are: in a card on the map, or across the top of the sheet. */
  renderSummary?(options: { isWide: boolean }): ReactNode;
  onOriginChange(origin: Origin): void;
  onRadiusChange(radiusKm: number): void;
}

interface MapWithResultsProps extends SectorSearchProps {
  coordinates: Coordinates;
  onOpenLocationSheet(step: LocationStep): void;
}

export function MapWithResults({ origin, coordinates, radiusKm, sectors, ...props }: MapWithResultsProps) {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const hasMap = useMapView().MapView !== null;
  const layout = useSheetLayout(hasMap);
  const [categories, setCategories] = useState<readonly PlaceCategory[]>(PLACE_CATEGORIES);
  const [openResult, setOpenResult] = useSheetState<SectorResult>();
  const search = usePlaceSearch(coordinates, radiusKm, categories, sectors);

  const getAppearance = useCallback(
    ({ place, sectorIndex }: SectorResult): ResultAppearance => {
      const sector = sectors[sectorIndex];
      return sector?.name === undefined
        ? { color: colors[CATEGORY_COLORS[place.category]] }
        : { color: sector.color, sectorName: sector.name };
    },
    [sectors, colors],
  );
  const markedResults = useMemo(
    () => (search.status === 'success' ? selectMarkedResults(search.results) : []),
    [search],
  );
  const markers = markedResults.map((result) => {
    const { id, name, lat, lon } = result.place;
    return { id, label: name, lat, lon, color: getAppearance(result).color };
  });

  const isSummaryOnMap =
    hasMap && layout.halfMapHeight >= SUMMARY_LIMITS.minMapHeight && fontScale <= SUMMARY_LIMITS.maxFontScale;
  const chooseOrigin = () => props.onOpenLocationSheet('list');

  return (
    <View style={styles.container} onLayout={layout.onContainerLayout}>
      <SectorMap
        origin={origin}
        coordinates={coordinates}
        radiusKm={radiusKm}
        sectors={sectors}
        markers={markers}
        coveredHeight={layout.coveredHeight}
        summary={isSummaryOnMap && props.renderSummary?.({ isWide: false })}
        onChooseOrigin={chooseOrigin}
        onOriginChange={props.onOriginChange}
        onMarkerPress={(markerId) =>
          setOpenResult(markedResults.find(({ place }) => place.id === markerId) ?? null)
        }
      />
      <ResultSheet
        layout={layout}
        search={search}
        markerCount={hasMap ? markers.length : null}
        status={
          <SearchStatus
            search={search}
            radiusKm={radiusKm}
            noDirectionStatus={props.noDirectionStatus}
            onRadiusChange={props.onRadiusChange}
            onSelectAllCategories={() => setCategories(PLACE_CATEGORIES)}
            onChooseOrigin={chooseOrigin}
          />
        }
        getAppearance={getAppearance}
        onResultPress={setOpenResult}
      >
        {!isSummaryOnMap && props.renderSummary?.({ isWide: true })}
        {props.header}
        {hasMap && origin.kind === 'home' && (
          <HomePointOffer onAccept={() => props.onOpenLocationSheet('homePoint')} />
        )}
        <View style={styles.radiusRow}>
          {props.widthControl}
          <RadiusSlider
            label={t('map.radius')}
            radiusKm={radiusKm}
            style={styles.slider}
            onChange={props.onRadiusChange}
          />
        </View>
        <CategoryChips categories={categories} onChange={setCategories} />
      </ResultSheet>
      {openResult && (
        <PlaceSheet result={openResult} {...getAppearance(openResult)} onClose={() => setOpenResult(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  radiusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.gap },
  slider: { flexGrow: 1, flexBasis: 160 },
});
