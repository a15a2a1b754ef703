import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

/** Room below a focused field for its message. */
const KEYBOARD_OFFSET = 64;

function useContentStyle() {
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: insets.bottom + SPACING.gutter }];
}

/** A screen's scrolling column of cards, with the gutter and the bottom inset. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return <ScrollView contentContainerStyle={[useContentStyle(), contentContainerStyle]} {...props} />;
}

/** `ScrollContent` that keeps the focused field above the keyboard. */
export function FormScrollContent({ contentContainerStyle, ...props }: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, gap: SPACING.gap },
});
