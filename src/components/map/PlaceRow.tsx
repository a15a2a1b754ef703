import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import type { SectorResult } from '@/domain/places';
import { useFormats } from '@/hooks/useFormats';
import { formatAngle, formatDistance } from '@/locales/mapFormats';
import { romanizePlaceName } from '@/locales/romanizePlaceName';
import { SPACING } from '@/theme';

import { CategoryIcon } from './CategoryIcon';
import type { ResultAppearance } from './types';

/** From this text size, the distance and bearing go below the name. */
const STACKED_FONT_SCALE = 1.4;

interface PlaceRowProps extends ResultAppearance {
  result: SectorResult;
  onPress(result: SectorResult): void;
}

export const PlaceRow = memo(function PlaceRow({ result, color, sectorName, onPress }: PlaceRowProps) {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const { formatList } = useFormats();
  const { place, displayedBearingDeg } = result;
  const romanizedName = useLanguage() === 'en' && place.kana ? romanizePlaceName(place.kana) : null;
  const isStacked = fontScale >= STACKED_FONT_SCALE;

  const category = t(`map.categories.${place.category}`);
  const details = formatList(place.isApproximate ? [category, t('map.place.approximate')] : [category]);
  const distance = formatDistance(place.distanceKm);
  const bearing = formatAngle(displayedBearingDeg);

  return (
    <Touchable
      label={[place.name, romanizedName, details, sectorName, distance, bearing].filter(Boolean).join(', ')}
      style={[styles.row, { borderTopColor: colors.surfaceRaised }]}
      onPress={() => onPress(result)}
    >
      <CategoryIcon category={place.category} color={color} />
      <View style={[styles.content, isStacked && styles.stackedContent]}>
        <View style={!isStacked && styles.names}>
          <AppText variant="bodyBold">{place.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {romanizedName ? `${romanizedName} · ${details}` : details}
          </AppText>
        </View>
        <View style={isStacked ? styles.stackedValues : styles.values}>
          <AppText variant="bodyBold">{distance}</AppText>
          <AppText variant="caption" color="textMuted">
            {sectorName !== undefined && (
              <AppText variant="captionBold" color={color}>{`${sectorName} `}</AppText>
            )}
            {bearing}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACING.gutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  content: { flex: 1, flexDirection: 'row', gap: SPACING.tight },
  stackedContent: { flexDirection: 'column', gap: 0 },
  names: { flex: 1 },
  values: { alignItems: 'flex-end' },
  stackedValues: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.gap },
});
