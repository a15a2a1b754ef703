import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';

import { Header, type HeaderProps } from './Header';

interface ScreenProps {
  header?: HeaderProps;
  children: ReactNode;
}

/** The background and the header below the status bar. The content clears the bottom inset itself. */
export function Screen({ header, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header && <Header {...header} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
