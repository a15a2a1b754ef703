import { StyleSheet, View } from 'react-native';

import { FlagDot } from '@/components/almanac/FlagDot';
import { Icon } from '@/components/ui/Icon';
import { rowStyle } from '@/components/ui/RowText';
import { RubyText } from '@/components/ui/RubyText';
import { TermText } from '@/components/ui/TermText';
import { DAY_FLAGS, type DayFlag, type MinorFlag } from '@/domain/almanac';
import { isOneOf } from '@/domain/isOneOf';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useGlossary } from '@/hooks/useGlossary';

import { TermButton } from './TermButton';

/** A row of a `ListCard`. The flags that Calendar shows keep their dot and colour. */
export function FlagRow({ flag }: { flag: DayFlag | MinorFlag }) {
  const term = useAlmanacTerms().flags[flag];
  const { summary } = useGlossary().flags[flag];
  const dayFlag = isOneOf(DAY_FLAGS, flag) ? flag : undefined;

  return (
    <TermButton topic={{ kind: 'flag', flag }} labelParts={[term.label, summary]} style={rowStyle}>
      {dayFlag && <FlagDot flag={dayFlag} />}
      <View style={styles.texts}>
        <TermText term={term} color={dayFlag} />
        <RubyText variant="caption" color="textMuted">
          {summary}
        </RubyText>
      </View>
      <Icon name="information-circle-outline" size={18} color="textMuted" />
    </TermButton>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
