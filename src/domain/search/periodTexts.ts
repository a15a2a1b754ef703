import type { DateRange } from '../almanac';
import { formatIsoDate, getDaysInMonth, type YearMonth } from '../time';
import { formatTypedDate } from '../typedInput';
import { type PeriodField, validatePeriod } from './searchPeriod';

/** The two dates of a period as they stand in their text fields. */
export type PeriodTexts = Record<PeriodField, string>;

export function formatPeriodTexts({ startDate, endDate }: DateRange): PeriodTexts {
  return { startDate: formatTypedDate(startDate), endDate: formatTypedDate(endDate) };
}

/**
 * Sets `field` to the first or last day of `yearMonth`. A start that invalidates the end also moves the end
 * to that month, since people choose the start first.
 */
export function setPeriodMonth(texts: PeriodTexts, field: PeriodField, yearMonth: YearMonth): PeriodTexts {
  const monthTexts = formatPeriodTexts({
    startDate: formatIsoDate({ ...yearMonth, day: 1 }),
    endDate: formatIsoDate({ ...yearMonth, day: getDaysInMonth(yearMonth) }),
  });
  const nextTexts = { ...texts, [field]: monthTexts[field] };
  return field === 'startDate' && !validatePeriod(nextTexts).isValid ? monthTexts : nextTexts;
}
