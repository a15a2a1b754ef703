import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionIcon } from '@/components/ui/ActionIcon';
import { AppText } from '@/components/ui/AppText';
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

/** The sheet's handle, with the result count. Its button moves the sheet, for those who cannot drag it. */
export function ResultSheetBar({ search, isExpanded, onPress }: ResultSheetBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSuccess = search.status === 'success';
  const title = isSuccess ? t('map.results.count', { count: search.results.length }) : t('map.results.title');
  const note = isSuccess && search.isMajorPlacesOnly ? t('map.results.majorPlacesOnly') : '';

  return (
    <View style={styles.bar}>
      <View style={[styles.grabber, { backgroundColor: getTranslucentColor(colors.text) }]} />
      <AppText variant="bodyBold" maxScale={1.2} style={styles.text}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" maxScale={1.2} style={[styles.text, styles.note]}>
        {note}
      </AppText>
      <ActionIcon
        icon={isExpanded ? 'chevron-down' : 'chevron-up'}
        label={t(isExpanded ? 'map.results.collapse' : 'map.results.expand')}
        color="textMuted"
        onPress={onPress}
      />
    </View>
  );
}

const GRABBER_WIDTH = 36;

const styles = StyleSheet.create({
  bar: {
    height: SHEET_BAR_HEIGHT,
    paddingTop: 4,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
  },
  grabber: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: -GRABBER_WIDTH / 2,
    width: GRABBER_WIDTH,
    height: 4,
    borderRadius: RADII.pill,
  },
  text: { userSelect: 'none' },
  note: { flex: 1 },
});
