import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { CaptionText } from './CaptionText';

/** A limit on a value's certainty. `children` is ruby markup. */
export function CaveatText({ children }: { children: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.caveat, { borderColor: colors.textMuted }]}>
      <CaptionText>{children}</CaptionText>
    </View>
  );
}

const styles = StyleSheet.create({
  caveat: { paddingLeft: 10, borderLeftWidth: 2 },
});
