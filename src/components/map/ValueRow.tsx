import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme';

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.row}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="term">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: SPACING.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
