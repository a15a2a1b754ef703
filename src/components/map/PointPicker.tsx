import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { getSectorBounds } from '@/domain/direction/sectorGeometry';
import type { Coordinates } from '@/domain/geo';
import { useMapView } from '@/hooks/useMapView';
import { RADII, SPACING } from '@/theme';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface PointPickerProps {
  instruction: string;
  /** The map opens on the circle of `radiusKm` around this point. */
  center: Coordinates;
  radiusKm: number;
  initialPoint?: Coordinates | null;
  /** Replaces the instruction. */
  errorMessage?: string | null;
  onPointChange?(): void;
  onConfirm(point: Coordinates): void;
}

/** The content of a full-height `Sheet`: a map on which a tap sets the point. */
export function PointPicker({
  instruction,
  center,
  radiusKm,
  initialPoint = null,
  errorMessage = null,
  onPointChange,
  onConfirm,
}: PointPickerProps) {
  const { t } = useTranslation();
  const { MapView, isOnline } = useMapView();
  const [point, setPoint] = useState(initialPoint);
  const bounds = useMemo(() => getSectorBounds(center, [], radiusKm), [center, radiusKm]);

  const selectPoint = (nextPoint: Coordinates) => {
    setPoint(nextPoint);
    onPointChange?.();
  };

  if (!MapView) {
    return (
      <StatusMessage icon="cloud-offline-outline" message={t(isOnline ? 'map.unavailable' : 'map.offline')} />
    );
  }
  return (
    <View style={styles.picker}>
      {errorMessage === null ? (
        <AppText variant="caption" color="textMuted" maxScale={1.4}>
          {instruction}
        </AppText>
      ) : (
        <InlineMessage kind="error">{errorMessage}</InlineMessage>
      )}
      <View style={styles.map}>
        <MapView
          label={t('map.location.pointMap')}
          bounds={bounds}
          insets={NO_INSETS}
          origin={point}
          onPress={selectPoint}
          onLongPress={selectPoint}
        />
      </View>
      <Button
        label={t('map.location.confirmPoint')}
        disabled={point === null}
        onPress={() => point && onConfirm(point)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap, gap: SPACING.gap },
  map: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
});
