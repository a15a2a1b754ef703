import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/context/ThemeContext';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a required label, a ripple on Android and a pressed state on iOS. */
export function Touchable({ label, role = 'button', disabled, style, ...props }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      android_ripple={{ color: colors.pressed, foreground: true }}
      style={({ pressed }) => [
        style,
        Platform.OS === 'android' ? styles.rippleBounds : pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rippleBounds: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
