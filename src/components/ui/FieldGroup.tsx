import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

/** A visible label above one or more controls and their messages. */
export function FieldGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <AppText variant="captionBold" color="textMuted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function FieldRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: SPACING.tight },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
