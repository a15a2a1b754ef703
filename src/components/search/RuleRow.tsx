import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TermText } from '@/components/ui/TermText';
import { BUILDING_CHOKU, type DayMark } from '@/domain/search';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { getDayMarkTerm } from '@/hooks/useDayMarkLabel';
import { useFormats } from '@/hooks/useFormats';
import { SPACING } from '@/theme';

/** A mark of the rule table. An excluding mark has no `score`. */
export function RuleRow({ mark, score }: { mark: DayMark; score?: number }) {
  const { t } = useTranslation();
  const terms = useAlmanacTerms();
  const { formatList } = useFormats();
  const conditions: Partial<Record<DayMark, string>> = {
    buildingChoku: t('search.rules.buildingChoku', {
      chokuList: formatList(BUILDING_CHOKU.map((choku) => terms.choku[choku].label)),
    }),
    doyo: t('search.rules.doyo'),
  };

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <TermText term={getDayMarkTerm(mark, terms)} />
        {conditions[mark] && (
          <AppText variant="caption" color="textMuted">
            {conditions[mark]}
          </AppText>
        )}
      </View>
      {score !== undefined && (
        <AppText variant="term" color={score > 0 ? 'success' : 'error'}>
          {`${score > 0 ? '+' : '−'}${Math.abs(score)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.tight, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
