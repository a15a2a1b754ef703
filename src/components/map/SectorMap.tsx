import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DropdownButton } from '@/components/ui/DropdownButton';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import { createPointOrigin, type Origin } from '@/domain/direction';
import { getSectorBounds, getSectorPolygon } from '@/domain/direction/sectorGeometry';
import type { Bounds, Coordinates } from '@/domain/geo';
import { useFormats } from '@/hooks/useFormats';
import { useMapView } from '@/hooks/useMapView';
import { useOriginLabel } from '@/hooks/useOriginLabel';
import { formatSectorRange } from '@/locales/mapFormats';
import type { MapMarker } from '@/services/map/MapView';
import { RADII, SIZES, SPACING } from '@/theme';

import { MapUnavailable } from './MapUnavailable';
import type { StyledSector } from './types';

const ORIGIN_ICONS = { home: 'home-outline', city: 'business-outline', point: 'pin-outline' } as const;

interface SectorMapProps {
  origin: Origin;
  coordinates: Coordinates;
  radiusKm: number;
  sectors: readonly StyledSector[];
  markers: readonly MapMarker[];
  /** How much of the map's height the result sheet covers. */
  coveredHeight: number;
  /** The content of a card in the top right corner. */
  summary: ReactNode;
  onChooseOrigin(): void;
  onOriginChange(origin: Origin): void;
  onMarkerPress(markerId: string): void;
}

function isTallerThanWide({ southWest, northEast }: Bounds): boolean {
  return northEast.lat - southWest.lat > northEast.lon - southWest.lon;
}

export function SectorMap({
  origin,
  coordinates,
  radiusKm,
  sectors,
  coveredHeight,
  summary,
  ...props
}: SectorMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatList } = useFormats();
  const { MapView, isOnline } = useMapView();
  const originLabel = useOriginLabel(origin);
  const [summarySize, setSummarySize] = useState({ width: 0, height: 0 });
  const [toolbarHeight, setToolbarHeight] = useState<number>(SIZES.touchTarget);

  const bounds = useMemo(
    () => getSectorBounds(coordinates, sectors, radiusKm),
    [coordinates, sectors, radiusKm],
  );
  const mapSectors = useMemo(
    () =>
      sectors.map((sector) => ({
        id: String(sector.centerDeg),
        outline: getSectorPolygon(coordinates, sector, radiusKm),
        color: sector.color,
      })),
    [coordinates, sectors, radiusKm],
  );

  // A tall sector fits beside the summary, and a wide one below it.
  const top = summary && !isTallerThanWide(bounds) ? summarySize.height : 0;
  const right = summary && isTallerThanWide(bounds) ? summarySize.width : 0;
  const bottom = coveredHeight + SPACING.gap + toolbarHeight;
  const insets = useMemo(() => ({ top, right, bottom, left: 0 }), [top, right, bottom]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {MapView ? (
        <MapView
          label={t('map.label', {
            origin: originLabel,
            radiusKm,
            sectors: formatList(sectors.map(formatSectorRange)),
          })}
          bounds={bounds}
          insets={insets}
          origin={coordinates}
          ringRadiiKm={[radiusKm / 2, radiusKm]}
          sectors={mapSectors}
          markers={props.markers}
          onLongPress={(point) => props.onOriginChange(createPointOrigin(point))}
          onMarkerPress={props.onMarkerPress}
        />
      ) : (
        <MapUnavailable isOnline={isOnline} style={{ paddingBottom: bottom }} />
      )}
      {summary && (
        <View style={styles.summary} onLayout={({ nativeEvent }) => setSummarySize(nativeEvent.layout)}>
          <Card backgroundColor="background" style={styles.summaryCard}>
            {summary}
          </Card>
        </View>
      )}
      <View
        style={[styles.toolbar, { bottom: coveredHeight + SPACING.gap }]}
        onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}
      >
        <DropdownButton
          label={t('map.location.origin')}
          value={originLabel}
          icon={ORIGIN_ICONS[origin.kind]}
          backgroundColor={MapView ? 'background' : 'surfaceRaised'}
          style={styles.originButton}
          onPress={props.onChooseOrigin}
        />
        {MapView && (
          <View style={[styles.north, { backgroundColor: colors.background }]}>
            <Icon name="arrow-up" size={12} color="textMuted" />
            <AppText variant="small" color="textMuted" maxScale={1}>
              {t('map.trueNorth')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { position: 'absolute', top: 0, right: 0, paddingTop: SPACING.gap, paddingRight: SPACING.gap },
  summaryCard: { paddingVertical: 10, paddingHorizontal: 14 },
  toolbar: {
    position: 'absolute',
    left: SPACING.gap,
    right: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.tight,
    pointerEvents: 'box-none',
  },
  originButton: { flexShrink: 1 },
  north: {
    paddingHorizontal: SPACING.tight,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
