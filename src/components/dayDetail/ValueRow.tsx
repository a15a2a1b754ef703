import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { rowStyle } from '@/components/ui/RowText';
import { RubyText } from '@/components/ui/RubyText';
import { TermText } from '@/components/ui/TermText';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import type { Topic } from '@/locales/explanations';
import { SPACING } from '@/theme';
import type { AlmanacCategory } from '@/types/almanacTerms';
import type { Term } from '@/types/term';

import { CaveatText } from './CaveatText';
import { getCategoryMarkup } from './getCategoryMarkup';
import { TermButton } from './TermButton';

/** Every string is ruby markup. */
interface ValueRowProps {
  topic: Topic | null;
  category: AlmanacCategory | Term;
  value: Term | string;
  /** A few words that qualify the value, such as its period. */
  detail?: string;
  summary?: string;
  caveat?: string | null;
}

/** A row of a `ListCard`: a kind of value, and the day's. */
export function ValueRow({ topic, category, value, detail, summary, caveat }: ValueRowProps) {
  const { categories } = useAlmanacTerms();
  const categoryTerm = typeof category === 'string' ? categories[category] : category;
  const valueTerm = typeof value === 'string' ? { ruby: value, label: value } : value;

  return (
    <TermButton
      topic={topic}
      labelParts={[categoryTerm.label, valueTerm.label, detail, summary, caveat]}
      style={[rowStyle, styles.row]}
    >
      <View style={styles.line}>
        <View style={styles.texts}>
          <RubyText color="textMuted">{getCategoryMarkup(categoryTerm)}</RubyText>
          <View style={styles.value}>
            <TermText term={valueTerm} />
            {detail !== undefined && (
              <RubyText variant="caption" color="textMuted">
                {detail}
              </RubyText>
            )}
          </View>
        </View>
        <Icon name="information-circle-outline" size={18} color="textMuted" />
      </View>
      {summary !== undefined && (
        <RubyText variant="caption" color="textMuted">
          {summary}
        </RubyText>
      )}
      {caveat && <CaveatText>{caveat}</CaveatText>}
    </TermButton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  // A value that does not fit beside its category moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    rowGap: 2,
  },
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.tight,
  },
});
