import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADII, SIZES, SPACING, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: { background: 'accent', foreground: 'background' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  destructive: { background: 'error', foreground: 'background' },
  plain: { background: null, foreground: 'textMuted' },
  link: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

interface ButtonProps {
  label: string;
  appearance?: keyof typeof APPEARANCES;
  icon?: IconName;
  isCompact?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({ label, appearance = 'primary', icon, isCompact, style, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = APPEARANCES[appearance];
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant={isCompact ? 'captionBold' : 'bodyBold'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.card },
  label: { flexShrink: 1 },
});
