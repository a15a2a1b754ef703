import { formatIsoDate, isSupportedYear, MAX_YEAR, MIN_YEAR, type YearMonth } from '../time';

/** Months since January of year 0, so that consecutive months have consecutive indexes. */
export type MonthIndex = number;

export function getMonthIndex({ year, month }: YearMonth): MonthIndex {
  return year * 12 + month - 1;
}

export function getYearMonth(monthIndex: MonthIndex): YearMonth {
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
}

export const MIN_MONTH_INDEX = getMonthIndex({ year: MIN_YEAR, month: 1 });
export const MAX_MONTH_INDEX = getMonthIndex({ year: MAX_YEAR, month: 12 });

/** `YYYY-MM`. */
export function formatIsoMonth(yearMonth: YearMonth): string {
  return formatIsoDate({ ...yearMonth, day: 1 }).slice(0, 7);
}

export type ParsedMonth = { status: 'valid'; yearMonth: YearMonth } | { status: 'malformed' | 'outOfRange' };

/** @param text Expected to be `YYYY-MM`. */
export function parseIsoMonth(text: string): ParsedMonth {
  const match = /^(\d{4})-(0[1-9]|1[0-2])$/.exec(text);
  if (match === null) return { status: 'malformed' };
  const yearMonth = { year: Number(match[1]), month: Number(match[2]) };
  return isSupportedYear(yearMonth.year) ? { status: 'valid', yearMonth } : { status: 'outOfRange' };
}
