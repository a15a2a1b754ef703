import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { AdSlotProps } from '@/services/ad/AdSlot';

export function FakeAdSlot() {
  const { t } = useTranslation();
  return (
    <View style={styles.placeholder}>
      <AppText variant="small" color="textMuted">
        {t('ad.label')}
      </AppText>
    </View>
  );
}

export function FakeFailingAdSlot({ onFailure }: AdSlotProps) {
  useEffect(onFailure, [onFailure]);
  return <FakeAdSlot />;
}

const styles = StyleSheet.create({
  placeholder: { height: 50, alignItems: 'center', justifyContent: 'center' },
});
