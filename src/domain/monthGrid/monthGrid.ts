import { getCalendarDay, getHoliday, type CalendarDay, type Holiday } from '../almanac';
import {
  addDays,
  formatIsoDate,
  getDateParts,
  getDaysInMonth,
  getWeekday,
  MAX_DATE,
  MIN_DATE,
  type YearMonth,
} from '../time';

/** From Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

export interface GridDay extends CalendarDay {
  holiday: Holiday | null;
  /** `false` for a day of the previous or next month that completes a week. */
  isInMonth: boolean;
}

/** Seven cells from Sunday; `null` for a date outside the supported range. */
export type GridWeek = (GridDay | null)[];

function countLeadingDays(yearMonth: YearMonth): number {
  return getWeekday(formatIsoDate({ ...yearMonth, day: 1 }));
}

/** 4 to 6. */
export function countWeeks(yearMonth: YearMonth): number {
  return Math.ceil((countLeadingDays(yearMonth) + getDaysInMonth(yearMonth)) / WEEKDAYS.length);
}

export function getMonthGrid(yearMonth: YearMonth): GridWeek[] {
  const firstSunday = addDays(formatIsoDate({ ...yearMonth, day: 1 }), -countLeadingDays(yearMonth));
  return Array.from({ length: countWeeks(yearMonth) }, (_, weekIndex) =>
    WEEKDAYS.map((weekday) => {
      const date = addDays(firstSunday, weekIndex * WEEKDAYS.length + weekday);
      if (date < MIN_DATE || date > MAX_DATE) return null;
      const isInMonth = getDateParts(date).month === yearMonth.month;
      return { ...getCalendarDay(date), holiday: getHoliday(date), isInMonth };
    }),
  );
}
