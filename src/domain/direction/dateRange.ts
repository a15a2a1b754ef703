import type { DateRange } from '../almanac';
import { addDays, MAX_DATE, MIN_DATE, type IsoDate } from '../time';

export function clampToSupportedDates({ startDate, endDate }: DateRange): DateRange {
  return {
    startDate: startDate < MIN_DATE ? MIN_DATE : startDate,
    endDate: endDate > MAX_DATE ? MAX_DATE : endDate,
  };
}

/** The dates just outside `range`; `null` beyond the supported dates. */
export function getAdjacentDates({
  startDate,
  endDate,
}: DateRange): Record<'previousDate' | 'nextDate', IsoDate | null> {
  return {
    previousDate: startDate > MIN_DATE ? addDays(startDate, -1) : null,
    nextDate: endDate < MAX_DATE ? addDays(endDate, 1) : null,
  };
}
