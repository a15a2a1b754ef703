import { useTranslation } from 'react-i18next';

import { countDaysBetween, type IsoDate } from '@/domain/time';

/** Returns a function that says how far a date is from `today`: 明日, あと12日, 20 days ago. */
export function useCountdownLabel(today: IsoDate): (date: IsoDate) => string {
  const { t } = useTranslation();
  return (date) => {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('common.countdown.today');
    if (dayCount === 1) return t('common.countdown.tomorrow');
    if (dayCount === -1) return t('common.countdown.yesterday');
    return t(`common.countdown.${dayCount > 0 ? 'future' : 'past'}`, { dayCount: Math.abs(dayCount) });
  };
}
