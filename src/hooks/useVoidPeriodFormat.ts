import { useTranslation } from 'react-i18next';

import type { VoidPeriod } from '@/domain/almanac';
import { getJapanDate, type IsoDate } from '@/domain/time';
import { formatDatedTime } from '@/locales/formatDatedTime';

/**
 * Returns a function that writes a void period of `date`. The end is dated whenever its date differs from
 * the start's, since "25 Jan 6:35 – 9:05" reads as a period within one day.
 */
export function useVoidPeriodFormat(
  date: IsoDate,
  formatDay: (date: IsoDate) => string,
): (period: VoidPeriod) => string {
  const { t } = useTranslation();
  return ({ start, end }) =>
    t('dayDetail.range', {
      start: formatDatedTime(start, date, formatDay),
      end: formatDatedTime(end, getJapanDate(start), formatDay),
    });
}
