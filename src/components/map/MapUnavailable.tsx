import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/theme';

/** Stands in the map's area, which is too short for a `StatusMessage` on a small phone. */
export function MapUnavailable({ isOnline, style }: { isOnline: boolean; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.container, style]}>
      <Icon name={isOnline ? 'map-outline' : 'cloud-offline-outline'} size={32} color="textMuted" />
      <AppText variant="bodyBold" align="center" maxScale={1.2}>
        {t(isOnline ? 'map.unavailable' : 'map.offline')}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center" maxScale={1.2}>
        {t('map.listStillWorks')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    paddingHorizontal: SPACING.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
