import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateCard } from '@/components/almanac/DateCard';
import { DayMarkTag } from '@/components/almanac/DayMarkTag';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TagGroup } from '@/components/ui/Tag';
import { getMonthHighlights, type MonthHighlight } from '@/domain/search';
import type { YearMonth } from '@/domain/time';
import { useDayMarkLabel } from '@/hooks/useDayMarkLabel';
import { useFormats } from '@/hooks/useFormats';

export function MonthHighlights({ yearMonth }: { yearMonth: YearMonth }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormats();
  const navigation = useNavigation();
  const highlights = getMonthHighlights(yearMonth);

  return (
    <Section title={t('calendar.highlights.title', { month: formatMonth(yearMonth.month) })}>
      {highlights.map((highlight) => (
        <HighlightCard key={highlight.date} {...highlight} />
      ))}
      {highlights.length === 0 && (
        <Card style={styles.emptyCard}>
          <StatusMessage icon="calendar-clear-outline" message={t('calendar.highlights.empty')}>
            <Button
              label={t('calendar.highlights.search')}
              appearance="secondary"
              isCompact
              onPress={() => navigation.navigate('LuckyDaySearch')}
            />
          </StatusMessage>
        </Card>
      )}
    </Section>
  );
}

function HighlightCard({ date, luckyMarks, unluckyMarks }: MonthHighlight) {
  const { t } = useTranslation();
  const { formatList } = useFormats();
  const getLabel = useDayMarkLabel();
  const navigation = useNavigation();
  const overlap =
    unluckyMarks.length === 0
      ? t('calendar.highlights.noOverlap')
      : t('calendar.highlights.overlap', { marks: formatList(unluckyMarks.map(getLabel)) });

  return (
    <DateCard
      date={date}
      description={`${formatList(luckyMarks.map(getLabel))}, ${overlap}`}
      onPress={() => navigation.navigate('DayDetail', { date })}
    >
      <TagGroup>
        {luckyMarks.map((mark) => (
          <DayMarkTag key={mark} mark={mark} />
        ))}
      </TagGroup>
      <AppText variant="caption" color="textMuted">
        {overlap}
      </AppText>
    </DateCard>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: 0 },
});
