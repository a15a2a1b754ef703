import { StyleSheet, View } from 'react-native';

import { useFontStyle } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

/** As tall as a line of a term, so that at the bottom of a row it is level with the term, not its furigana. */
export function InfoIcon() {
  const { lineHeight } = useFontStyle('term');
  return (
    <View style={[styles.frame, { height: lineHeight }]}>
      <Icon name="information-circle-outline" size={18} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
});
