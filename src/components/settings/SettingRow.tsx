import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme';

/** A title above its control. */
export function SettingRow({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <AppText>{title}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.gap, paddingBottom: 14, gap: SPACING.tight },
});
