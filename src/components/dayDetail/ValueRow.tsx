import { StyleSheet, View } from 'react-native';

import { AppText, useFontStyle } from '@/components/ui/AppText';
import { rowStyle } from '@/components/ui/RowText';
import { RubyText } from '@/components/ui/RubyText';
import { useLanguage } from '@/context/LanguageContext';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import type { Topic } from '@/locales/explanations';
import { SPACING } from '@/theme';
import type { AlmanacCategory } from '@/types/almanacTerms';
import type { Term } from '@/types/term';

import { CaptionText } from './CaptionText';
import { CaveatText } from './CaveatText';
import { GlossText } from './GlossText';
import { InfoIcon } from './InfoIcon';
import { TermButton } from './TermButton';

/** With less room than this for a gloss, the kanji moves below it. */
const MIN_GLOSS_WIDTH_EM = 6;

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
  const Value = useLanguage() === 'ja' ? JapaneseValue : EnglishValue;

  return (
    <TermButton
      topic={topic}
      labelParts={[categoryTerm.label, valueTerm.label, detail, summary, caveat]}
      style={[rowStyle, styles.row]}
    >
      <View style={styles.line}>
        <Value category={categoryTerm} value={valueTerm} detail={detail} />
        <InfoIcon />
      </View>
      {summary !== undefined && <CaptionText>{summary}</CaptionText>}
      {caveat && <CaveatText>{caveat}</CaveatText>}
    </TermButton>
  );
}

interface ValueProps {
  category: Term;
  value: Term;
  detail: string | undefined;
}

function JapaneseValue({ category, value, detail }: ValueProps) {
  return (
    <View style={[styles.texts, styles.onBaseline]}>
      <RubyText align="left" color="textMuted">
        {category.ruby}
      </RubyText>
      <View style={[styles.value, styles.onBaseline]}>
        <RubyText variant="term" align="right">
          {value.ruby}
        </RubyText>
        {detail !== undefined && (
          <RubyText variant="caption" color="textMuted">
            {detail}
          </RubyText>
        )}
      </View>
    </View>
  );
}

/** The meaning leads, under its category; the kanji, if the value has any, stands beside them. */
function EnglishValue({ category, value, detail }: ValueProps) {
  const { fontSize } = useFontStyle('body');
  return (
    <View style={styles.texts}>
      <View style={[styles.gloss, { flexBasis: MIN_GLOSS_WIDTH_EM * fontSize }]}>
        <AppText variant="caption" color="textMuted">
          {detail === undefined ? category.label : `${category.label} · ${detail}`}
        </AppText>
        <GlossText term={value} />
      </View>
      {value.ruby !== value.label && (
        <RubyText variant="term" style={styles.kanji}>
          {value.ruby}
        </RubyText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', gap: 4 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.tight },
  // A value that does not fit beside its category moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.gap,
    rowGap: 2,
  },
  onBaseline: { alignItems: 'baseline' },
  gloss: { flexGrow: 1, flexShrink: 1 },
  kanji: { marginLeft: 'auto' },
  value: {
    marginLeft: 'auto',
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.tight,
  },
});
