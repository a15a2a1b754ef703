import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/context/ThemeContext';
import type { Color } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { resolveColor } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(color)} />;
}
