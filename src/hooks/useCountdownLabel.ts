import { useTranslation } from 'react-i18next';

import { countDaysBetween, type IsoDate } from '@/domain/time';

import { useToday } from './useToday';

/** Returns a function that says how far a date is from today: 明日, あと12日, 20 days ago. */
export function useCountdownLabel(): (date: IsoDate) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (date) => {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('savedDays.countdown.today');
    if (dayCount === 1) return t('savedDays.countdown.tomorrow');
    if (dayCount === -1) return t('savedDays.countdown.yesterday');
    return t(`savedDays.countdown.${dayCount > 0 ? 'future' : 'past'}`, { dayCount: Math.abs(dayCount) });
  };
}
