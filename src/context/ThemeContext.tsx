import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type Color, type ColorScheme, type HexColor, type Palette } from '@/theme';
import type { Settings } from '@/types/settings';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface ThemeValue {
  scheme: ColorScheme;
  colors: Palette;
  resolveColor(color: Color): HexColor;
  fontScale: number;
  isFuriganaVisible: boolean;
}

const ThemeContext = createContext<ThemeValue | null>(null);

function isHexColor(color: Color): color is HexColor {
  return color.startsWith('#');
}

export function ThemeProvider({ settings, children }: { settings: Settings; children: ReactNode }) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const { useFontScale } = useServices().system;
  const fontScale = useFontScale();
  const { isFuriganaVisible } = settings;

  const theme = useMemo((): ThemeValue => {
    const colors = PALETTES[scheme];
    const resolveColor = (color: Color) => (isHexColor(color) ? color : colors[color]);
    return { scheme, colors, resolveColor, fontScale, isFuriganaVisible };
  }, [scheme, fontScale, isFuriganaVisible]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): ThemeValue {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
