import type { DateRange } from '../almanac';
import { MAX_DATE, MIN_DATE } from '../time';

export function clampToSupportedDates({ startDate, endDate }: DateRange): DateRange {
  return {
    startDate: startDate < MIN_DATE ? MIN_DATE : startDate,
    endDate: endDate > MAX_DATE ? MAX_DATE : endDate,
  };
}
