import { useTranslation } from 'react-i18next';

import { getOccurrenceStatus, type ArticleOccurrence, type OccurrenceStatus } from '@/domain/articles';
import { countDaysBetween, type IsoDate } from '@/domain/time';

import { useFormats } from './useFormats';

interface OccurrenceLabels {
  status: OccurrenceStatus;
  /** The status, or the countdown of an upcoming occurrence: あと7日. */
  statusLabel: string;
  /** The date or period, without its year. */
  dateLabel: string;
}

export function useOccurrenceLabels(occurrence: ArticleOccurrence, today: IsoDate): OccurrenceLabels {
  const { t } = useTranslation();
  const { formatMonthDayWithWeekday } = useFormats();
  const { date, endDate } = occurrence;

  const status = getOccurrenceStatus(occurrence, today);
  const dayCount = countDaysBetween(today, date);
  const countdown =
    dayCount === 1 ? t('articles.status.tomorrow') : t('articles.status.countdown', { dayCount });
  const start = formatMonthDayWithWeekday(date);

  return {
    status,
    statusLabel: status === 'upcoming' ? countdown : t(`articles.status.${status}`),
    dateLabel:
      endDate === undefined
        ? start
        : t('articles.period', { start, end: formatMonthDayWithWeekday(endDate) }),
  };
}
