import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADII, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusMessageProps {
  icon: IconName;
  title?: string;
  message: string;
  /** The next action, as one or two buttons. */
  children?: ReactNode;
}

/** An empty, failed or unavailable state. It centres itself in the space that it is given. */
export function StatusMessage({ icon, title, message, children }: StatusMessageProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.surfaceRaised }]}>
        <Icon name={icon} size={28} color="textMuted" />
      </View>
      {title !== undefined && (
        <AppText variant="term" align="center" role="heading">
          {title}
        </AppText>
      )}
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: SPACING.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
  },
  icon: { width: 60, height: 60, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
