import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';

import { AppBar, type AppBarProps } from './AppBar';

interface ScreenProps {
  header?: AppBarProps;
  children: ReactNode;
}

/** The background and the header below the status bar. The content clears the bottom inset itself. */
export function Screen({ header, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header && <AppBar {...header} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
