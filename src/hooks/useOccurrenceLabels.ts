import { useTranslation } from 'react-i18next';

import { getOccurrenceStatus, type ArticleOccurrence, type OccurrenceStatus } from '@/domain/articles';
import type { IsoDate } from '@/domain/time';

import { useCountdownLabel } from './useCountdownLabel';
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
  const getCountdownLabel = useCountdownLabel(today);
  const { date, endDate } = occurrence;

  const status = getOccurrenceStatus(occurrence, today);
  const hasStartedEarlier = status === 'past' || status === 'underWay';
  const start = formatMonthDayWithWeekday(date);

  return {
    status,
    statusLabel: hasStartedEarlier ? t(`articles.status.${status}`) : getCountdownLabel(date),
    dateLabel:
      endDate === undefined
        ? start
        : t('articles.period', { start, end: formatMonthDayWithWeekday(endDate) }),
  };
}
