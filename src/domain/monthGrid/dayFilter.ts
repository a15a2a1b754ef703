import { DAY_FLAGS } from '../almanac';
import type { YearMonth } from '../time';
import { getMonthGrid, type GridDay } from './monthGrid';

export const DAY_FILTERS = [...DAY_FLAGS, 'taian'] as const;
export type DayFilter = (typeof DAY_FILTERS)[number];

/** The first of `filters` that `day` carries. A day of an adjacent month matches none. */
export function findMatchingFilter(day: GridDay, filters: readonly DayFilter[]): DayFilter | undefined {
  if (!day.isInMonth) return undefined;
  return filters.find((filter) => (filter === 'taian' ? day.rokuyo === filter : day.flags.includes(filter)));
}

/** The days of the month that carry at least one of `filters`. */
export function countMatchingDays(yearMonth: YearMonth, filters: readonly DayFilter[]): number {
  return getMonthGrid(yearMonth)
    .flat()
    .filter((day) => day !== null && findMatchingFilter(day, filters) !== undefined).length;
}
