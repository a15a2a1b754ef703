import { useTranslation } from 'react-i18next';

import { countDaysBetween, type IsoDate } from '@/domain/time';

import { useFormats } from './useFormats';

/** Returns a function that names a date from `today`: yesterday, today, tomorrow, 16 Jul. */
export function useRelativeDayFormat(today: IsoDate): (date: IsoDate) => string {
  const { t } = useTranslation();
  const { formatShortMonthDay } = useFormats();

  return (date) => {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return t('today.relativeDay.yesterday');
    if (dayOffset === 0) return t('today.relativeDay.today');
    if (dayOffset === 1) return t('today.relativeDay.tomorrow');
    return formatShortMonthDay(date);
  };
}
