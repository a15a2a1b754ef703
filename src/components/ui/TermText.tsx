import { StyleSheet, View } from 'react-native';

import type { Color, TextVariant } from '@/theme';
import type { Term } from '@/types/term';

import { AppText } from './AppText';
import { RubyText } from './RubyText';

interface TermTextProps {
  term: Term;
  variant?: TextVariant;
  color?: Color;
  align?: 'left' | 'right';
}

/** A term with its reading above and, in English, its gloss beside it. */
export function TermText({ term, variant = 'term', color, align = 'left' }: TermTextProps) {
  return (
    <View style={[styles.row, align === 'right' && styles.right]}>
      <RubyText variant={variant} color={color} align={align}>
        {term.ruby}
      </RubyText>
      {term.gloss !== undefined && (
        <AppText variant="caption" color="textMuted" align={align} style={styles.gloss}>
          {term.gloss}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8, flexShrink: 1 },
  right: { justifyContent: 'flex-end' },
  gloss: { flexShrink: 1 },
});
