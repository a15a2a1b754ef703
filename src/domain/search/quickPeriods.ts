import type { DateRange } from '../almanac';
import { addDays, addMonths, getDateParts, type IsoDate, MAX_DATE } from '../time';

export type QuickPeriodId = 'threeMonths' | 'sixMonths' | 'oneYear' | 'threeYears' | 'thisYear' | 'nextYear';

export interface QuickPeriod extends DateRange {
  id: QuickPeriodId;
}

/**
 * `monthCount` months from `startDate`, cut short at the last supported date. The period ends on the day
 * before the same day of the month, or with a month that lacks that day: 11-30 for three months ends on 02-28.
 */
export function getPeriodOfMonths(startDate: IsoDate, monthCount: number): DateRange {
  const shiftedDate = addMonths(startDate, monthCount);
  const hasSameDay = getDateParts(shiftedDate).day === getDateParts(startDate).day;
  const endDate = hasSameDay ? addDays(shiftedDate, -1) : shiftedDate;
  return { startDate, endDate: endDate < MAX_DATE ? endDate : MAX_DATE };
}

export function isSamePeriod(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

/** The ready-made periods, without those that the end of the almanac removes or makes identical. */
export function listQuickPeriods(today: IsoDate): QuickPeriod[] {
  const { year } = getDateParts(today);
  const periods: QuickPeriod[] = [
    { id: 'threeMonths', ...getPeriodOfMonths(today, 3) },
    { id: 'sixMonths', ...getPeriodOfMonths(today, 6) },
    { id: 'oneYear', ...getPeriodOfMonths(today, 12) },
    { id: 'threeYears', ...getPeriodOfMonths(today, 36) },
    { id: 'thisYear', startDate: today, endDate: `${year}-12-31` },
    { id: 'nextYear', startDate: `${year + 1}-01-01`, endDate: `${year + 1}-12-31` },
  ];
  return periods.filter(
    (period, index) =>
      period.endDate <= MAX_DATE && periods.findIndex((other) => isSamePeriod(other, period)) === index,
  );
}
