import { StyleSheet, View } from 'react-native';

import { RubyText } from '@/components/ui/RubyText';
import { TermText } from '@/components/ui/TermText';
import type { SanmeigakuChart } from '@/domain/fortune';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { SPACING } from '@/theme';

/** The two branches that the birth day's ten-day cycle lacks. */
export function TenchusatsuRow({ chart }: { chart: SanmeigakuChart }) {
  const { branches, categories } = useAlmanacTerms();
  const { inputs } = useFortuneTexts();
  return (
    <View style={styles.row}>
      <TermText term={categories.tenchusatsu} variant="caption" color="textMuted" />
      <RubyText variant="term" align="right" style={styles.value}>
        {inputs.joinValues(chart.tenchusatsu.map((branch) => branches[branch].ruby))}
      </RubyText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.gap },
  value: { flexGrow: 1 },
});
