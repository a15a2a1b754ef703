import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { RubyText } from './RubyText';

interface SectionProps {
  /** May hold ruby markup. */
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <RubyText variant="captionBold" color="textMuted" align="left" role="heading">
        {title}
      </RubyText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.tight, gap: 10 },
});
