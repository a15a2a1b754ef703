import { StyleSheet, View } from 'react-native';

import { FlagDot } from '@/components/almanac/FlagDot';
import { useFontStyle } from '@/components/ui/AppText';
import { RubyText } from '@/components/ui/RubyText';
import { DAY_FLAGS, type DayFlag, type MinorFlag } from '@/domain/almanac';
import { isOneOf } from '@/domain/isOneOf';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useGlossary } from '@/hooks/useGlossary';
import { SPACING } from '@/theme';

import { CaptionText } from './CaptionText';
import { GlossText } from './GlossText';
import { InfoIcon } from './InfoIcon';
import { TermButton } from './TermButton';

const DOT_COLUMN_WIDTH = 20;

/** A row of a `ListCard`. The flags that Calendar shows keep their dot and colour. */
export function FlagRow({ flag }: { flag: DayFlag | MinorFlag }) {
  const term = useAlmanacTerms().flags[flag];
  const { summary } = useGlossary().flags[flag];
  const { lineHeight } = useFontStyle('term');
  const dayFlag = isOneOf(DAY_FLAGS, flag) ? flag : undefined;

  return (
    <TermButton topic={{ kind: 'flag', flag }} labelParts={[term.label, summary]} style={styles.row}>
      <View style={styles.line}>
        {dayFlag && (
          <View style={[styles.dot, { height: lineHeight }]}>
            <FlagDot flag={dayFlag} />
          </View>
        )}
        <RubyText align="left" variant="term" color={dayFlag} style={styles.term}>
          {term.ruby}
        </RubyText>
        <InfoIcon />
      </View>
      <View style={dayFlag && styles.indented}>
        {term.gloss !== undefined && <GlossText term={term} />}
        <CaptionText>{summary}</CaptionText>
      </View>
    </TermButton>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.gap, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  dot: { width: DOT_COLUMN_WIDTH, justifyContent: 'center' },
  term: { flex: 1 },
  indented: { paddingLeft: DOT_COLUMN_WIDTH },
});
