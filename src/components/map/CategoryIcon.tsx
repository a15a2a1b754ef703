import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { PlaceCategory } from '@/domain/places';
import type { ColorToken, HexColor } from '@/theme';

export const CATEGORY_COLORS: Record<PlaceCategory, ColorToken> = {
  shrine: 'accent',
  temple: 'tenshanichi',
  lodging: 'ichiryu',
  onsen: 'snakeDay',
};

/** A torii, a temple hall, a bed and rising steam, on a 24-unit grid. */
const PATHS: Record<PlaceCategory, string> = {
  shrine: 'M3 4.5Q12 7 21 4.5M5 10.5H19M8 6L7 20.5M16 6L17 20.5M12 6V10.5',
  temple: 'M12 2.5V5M2.5 11.5Q9 10 12 5Q15 10 21.5 11.5ZM6 11.5V20M18 11.5V20M4 20H20M12 15V20',
  lodging: 'M3 6V19M3 16H21M21 19V13A3 3 0 0 0 18 10H11V16M5.5 12A1.5 1.5 0 1 0 8.5 12A1.5 1.5 0 1 0 5.5 12',
  onsen:
    'M4.5 13.5C0 17 6 20.5 12 20.5S24 17 19.5 13.5M8.5 5.5C6 9 10.5 11 8 15M12.5 3.5C9.5 8 14.5 11 12 16M16.5 5.5C14 9 18.5 11 16 15',
};

export function CategoryIcon({ category, color }: { category: PlaceCategory; color: HexColor }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
      <Svg width={24} height={24}>
        <Path
          d={PATHS[category]}
          fill="none"
          stroke={color}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 42, height: 42, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
