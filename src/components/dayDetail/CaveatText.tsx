import { StyleSheet, View } from 'react-native';

import { RubyText } from '@/components/ui/RubyText';
import { useTheme } from '@/context/ThemeContext';

/** A limit on a value's certainty. `children` is ruby markup. */
export function CaveatText({ children }: { children: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.caveat, { borderColor: colors.textMuted }]}>
      <RubyText variant="caption" color="textMuted">
        {children}
      </RubyText>
    </View>
  );
}

const styles = StyleSheet.create({
  caveat: { paddingLeft: 10, borderLeftWidth: 2 },
});
