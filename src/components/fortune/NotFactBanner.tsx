import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { RADII, SPACING } from '@/theme';

export function NotFactBanner() {
  const { t } = useTranslation();
  const colors = useFortuneColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.fortune }]}>
      <Icon name="sparkles" size={18} color="background" />
      <AppText variant="captionBold" color="background" style={styles.text}>
        {t('fortune.notFact')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: RADII.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
  },
  text: { flex: 1 },
});
