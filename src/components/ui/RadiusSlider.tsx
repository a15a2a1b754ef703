import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@/domain/direction';
import { SIZES } from '@/theme';

import { AppText } from './AppText';

const STEP_KM = 5;

interface RadiusSliderProps {
  label: string;
  radiusKm: number;
  style?: StyleProp<ViewStyle>;
  /** Called once, when the drag ends. */
  onChange(radiusKm: number): void;
}

export function RadiusSlider({ label, radiusKm, style, onChange }: RadiusSliderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draggedRadiusKm, setDraggedRadiusKm] = useState<number | null>(null);
  const shownRadiusKm = draggedRadiusKm ?? radiusKm;
  const radiusText = t('common.kilometres', { value: shownRadiusKm });

  return (
    <View style={[styles.row, style]}>
      <Slider
        accessibilityLabel={label}
        aria-valuenow={shownRadiusKm}
        aria-valuetext={radiusText}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        step={STEP_KM}
        value={radiusKm}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.surfaceRaised}
        thumbTintColor={colors.accent}
        style={styles.slider}
        onSlidingStart={() => setDraggedRadiusKm(radiusKm)}
        // A screen reader changes the value without a drag.
        onValueChange={draggedRadiusKm === null ? onChange : setDraggedRadiusKm}
        onSlidingComplete={(value) => {
          setDraggedRadiusKm(null);
          onChange(value);
        }}
      />
      <AppText aria-hidden variant="bodyBold" align="right" maxScale={1.4} style={styles.value}>
        {radiusText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  slider: { flex: 1, height: SIZES.touchTarget },
  value: { minWidth: 58 },
});
