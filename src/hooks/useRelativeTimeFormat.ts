import { useTranslation } from 'react-i18next';

import { countDaysBetween, getJapanDate, type IsoDate } from '@/domain/time';
import { formatJapanTime } from '@/locales/formats';

import { useFormats } from './useFormats';

/** Returns a function that names an instant's date unless it is `today`: 8:09, yesterday 22:04, 16 Jul 1:56. */
export function useRelativeTimeFormat(today: IsoDate): (instant: Date) => string {
  const { t } = useTranslation();
  const { formatShortMonthDay } = useFormats();

  return (instant) => {
    const date = getJapanDate(instant);
    const time = formatJapanTime(instant);
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return time;
    if (dayOffset === -1) return t('today.yesterdayAt', { time });
    if (dayOffset === 1) return t('today.tomorrowAt', { time });
    return `${formatShortMonthDay(date)} ${time}`;
  };
}
