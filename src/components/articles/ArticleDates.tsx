import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import type { ArticleOccurrence, ArticleSchedule } from '@/domain/articles';
import { getDateParts, type IsoDate } from '@/domain/time';
import { useFormats } from '@/hooks/useFormats';
import { useOccurrenceLabels } from '@/hooks/useOccurrenceLabels';

/** An article's dates by year, each a link to its Day Detail. */
export function ArticleDates({ years, today }: { years: ArticleSchedule['years']; today: IsoDate }) {
  const { t } = useTranslation();
  const { formatYear } = useFormats();

  const getYearTitle = (year: number) => {
    const yearOffset = year - getDateParts(today).year;
    const values = { year: formatYear(year) };
    if (yearOffset === 0) return t('articles.dates.thisYear', values);
    return t(yearOffset === 1 ? 'articles.dates.nextYear' : 'articles.dates.otherYear', values);
  };

  return years.map(({ year, occurrences }) => (
    <Section key={year} title={getYearTitle(year)}>
      <ListCard>
        {occurrences.map((occurrence) => (
          <DateLink key={occurrence.date} occurrence={occurrence} today={today} />
        ))}
      </ListCard>
    </Section>
  ));
}

function DateLink({ occurrence, today }: { occurrence: ArticleOccurrence; today: IsoDate }) {
  const navigation = useNavigation();
  const { dateLabel } = useOccurrenceLabels(occurrence, today);
  return (
    <LinkRow
      icon="calendar-clear-outline"
      title={dateLabel}
      onPress={() => navigation.navigate('DayDetail', { date: occurrence.date })}
    />
  );
}
