import { useTheme } from '@/context/ThemeContext';
import { FORTUNE_PALETTES } from '@/theme';

export function useFortuneColors() {
  return FORTUNE_PALETTES[useTheme().scheme];
}
