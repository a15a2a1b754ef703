import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import type { SkyValue } from './useSkyValues';

interface SkyValueTextProps {
  value: SkyValue;
  /** Puts the text on its own line, so that large text does not wrap when it arrives. */
  isStacked: boolean;
}

export function SkyValueText({ value: { label, text, isHighlighted }, isStacked }: SkyValueTextProps) {
  return (
    <View style={!isStacked && styles.row}>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" color={isHighlighted ? 'accent' : 'text'} style={styles.text}>
        {text ?? '…'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
  label: { flexShrink: 0 },
});
