import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADII } from '@/theme';

import { AppText, useFontStyle } from './AppText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** For screen readers; the visible label is its `FieldGroup`'s. */
  label: string;
  prefix?: string;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** Never rewrite `value` or set `maxLength` where Japanese is typed: both break input composition. */
export function TextField({ label, prefix, isInvalid, style, onFocus, onBlur, ...props }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = useFontStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.surfaceRaised;

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surfaceRaised, borderColor: isInvalid ? colors.error : focusColor },
        style,
      ]}
    >
      {prefix !== undefined && (
        <AppText aria-hidden color="textMuted">
          {prefix}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        autoCapitalize="none"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={[styles.input, { color: colors.text, fontFamily, fontSize }]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: 12,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    paddingHorizontal: 0,
    paddingVertical: 8,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
