import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Logo } from './Logo';
import { RubyText } from './RubyText';

export function Brand({ caption }: { caption: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <Logo size={112} backgroundColor="background" />
      <RubyText variant="headline" role="heading">
        {t('common.appNameWithReading')}
      </RubyText>
      <AppText variant="caption" color="textMuted" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { paddingVertical: 12, alignItems: 'center', gap: 6 },
});
