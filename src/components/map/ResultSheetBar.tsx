import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import { RADII, SPACING } from '@/theme';

import { getTranslucentColor } from './mapStyle';
import { SHEET_BAR_HEIGHT } from './useSheetLayout';

interface ResultSheetBarProps {
  search: PlaceSearch;
  isExpanded: boolean;
  onPress(): void;
}

/** The sheet's handle, with the result count. A tap moves the sheet, for those who cannot drag it. */
export function ResultSheetBar({ search, isExpanded, onPress }: ResultSheetBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSuccess = search.status === 'success';
  const title = isSuccess ? t('map.results.count', { count: search.results.length }) : t('map.results.title');
  const note = isSuccess && search.isMajorPlacesOnly ? t('map.results.majorPlacesOnly') : '';
  const action = t(isExpanded ? 'map.results.collapse' : 'map.results.expand');

  return (
    <Touchable label={[title, note, action].filter(Boolean).join(', ')} style={styles.bar} onPress={onPress}>
      <View style={[styles.grabber, { backgroundColor: getTranslucentColor(colors.text) }]} />
      <View style={styles.row}>
        <AppText variant="bodyBold" maxScale={1.2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" maxScale={1.2} style={styles.note}>
          {note}
        </AppText>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={18} color="textMuted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { height: SHEET_BAR_HEIGHT, paddingTop: SPACING.tight, paddingHorizontal: SPACING.gutter },
  grabber: { width: 36, height: 4, borderRadius: RADII.pill, alignSelf: 'center' },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  note: { flex: 1 },
});
