import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { TEXT_VARIANTS, type Color, type TextVariant } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: Color;
  align?: 'left' | 'center' | 'right';
  /** Lowers the variant's limit on the system's text size, for text in a fixed grid. */
  maxScale?: number;
}

/** The variant's font at the system's text size. The app scales text itself so that furigana can follow. */
export function useFontStyle(variant: TextVariant, maxScale: number = TEXT_VARIANTS[variant].maxScale) {
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scale = Math.min(useTheme().fontScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxScale,
  style,
  ...props
}: AppTextProps) {
  const { resolveColor } = useTheme();
  const fontStyle = useFontStyle(variant, maxScale);
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="standard"
      style={[styles.text, fontStyle, { color: resolveColor(color), textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
