import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADII, type Color } from '@/theme';

import { AppText } from './AppText';

interface TagProps {
  label: string;
  color?: Color;
  backgroundColor?: Color;
  marker?: ReactNode;
}

/** A pill that states a value and takes no press. */
export function Tag({ label, color, backgroundColor = 'surfaceRaised', marker }: TagProps) {
  const { resolveColor } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: resolveColor(backgroundColor) }]}>
      {marker}
      <AppText variant="captionBold" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function TagGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
