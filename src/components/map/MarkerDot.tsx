import { StyleSheet, View } from 'react-native';

import { RADII, type HexColor } from '@/theme';

/** The marker's touch area. At 44, the markers of one city would cover each other. */
export const MARKER_SIZE = 28;

interface MarkerDotProps {
  color: HexColor;
  outlineColor: HexColor;
  isLarge?: boolean;
}

export function MarkerDot({ color, outlineColor, isLarge }: MarkerDotProps) {
  return (
    <View collapsable={false} style={styles.marker}>
      <View
        style={[styles.dot, isLarge && styles.large, { backgroundColor: color, borderColor: outlineColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 13, height: 13, borderRadius: RADII.pill, borderWidth: 2 },
  large: { width: 18, height: 18, borderWidth: 3 },
});
