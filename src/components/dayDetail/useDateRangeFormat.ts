import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/domain/almanac';
import { useFormats } from '@/hooks/useFormats';

/** Returns a function that writes 7/7〜7/22 or 7 Jul – 22 Jul, and a range of one day as that day. */
export function useDateRangeFormat(): (range: DateRange) => string {
  const { t } = useTranslation();
  const { formatShortMonthDay } = useFormats();
  return ({ startDate, endDate }) =>
    startDate === endDate
      ? formatShortMonthDay(startDate)
      : t('dayDetail.range', { start: formatShortMonthDay(startDate), end: formatShortMonthDay(endDate) });
}
