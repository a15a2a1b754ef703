import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/theme';

/** One sentence above the results, with the buttons that answer it. */
export function OfferCard({ message, children }: { message: string; children: ReactNode }) {
  return (
    <Card backgroundColor="accentSurface" style={styles.card}>
      <AppText variant="caption">{message}</AppText>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 4, padding: SPACING.gap, gap: SPACING.tight },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
