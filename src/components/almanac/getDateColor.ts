import { getHoliday } from '@/domain/almanac';
import { getWeekday, type IsoDate } from '@/domain/time';
import type { ColorToken } from '@/theme';

/** @param weekday 0 (Sunday) to 6. `undefined` for Monday to Friday. */
export function getWeekdayColor(weekday: number): ColorToken | undefined {
  if (weekday === 0) return 'accent';
  return weekday === 6 ? 'saturday' : undefined;
}

/** Red for Sundays and holidays and blue for Saturdays, as on a printed calendar. */
export function getDateColor(date: IsoDate): ColorToken | undefined {
  return getHoliday(date) === null ? getWeekdayColor(getWeekday(date)) : 'accent';
}
