import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RubyText } from '@/components/ui/RubyText';
import { MONTH_NAMES } from '@/domain/almanac';
import { getCyclicItem } from '@/domain/cycle';
import type { YearMonth } from '@/domain/time';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFormats } from '@/hooks/useFormats';
import { SPACING } from '@/theme';

/** A month beside its traditional name. */
export function MonthHeading({ yearMonth }: { yearMonth: YearMonth }) {
  const { formatYearMonth } = useFormats();
  const monthName = useAlmanacTerms().monthNames[getCyclicItem(MONTH_NAMES, yearMonth.month - 1)];

  return (
    <View style={styles.heading}>
      <AppText variant="captionBold" color="textMuted" role="heading">
        {formatYearMonth(yearMonth)}
      </AppText>
      <RubyText variant="captionBold" color="textMuted">
        {monthName.ruby}
      </RubyText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: SPACING.tight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.tight,
  },
});
