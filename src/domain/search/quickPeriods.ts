import type { DateRange } from '../almanac';
import { addDays, addMonths, getDateParts, type IsoDate, MAX_DATE } from '../time';

export type QuickPeriodId = 'threeMonths' | 'sixMonths' | 'oneYear' | 'threeYears' | 'thisYear' | 'nextYear';

export interface QuickPeriod extends DateRange {
  id: QuickPeriodId;
}

/** `monthCount` months from `startDate`, cut short at the last supported date. */
export function getPeriodOfMonths(startDate: IsoDate, monthCount: number): DateRange {
  const endDate = addDays(addMonths(startDate, monthCount), -1);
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
