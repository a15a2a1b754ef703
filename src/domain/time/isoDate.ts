// The full UTCDate builds Intl formatters when its module loads.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths as addMonthsToInstant } from 'date-fns/addMonths';
import { getDaysInMonth as getDaysInMonthOfInstant } from 'date-fns/getDaysInMonth';

import { getModulo } from '../cycle';
import { MS_PER_DAY } from './units';

/** A Gregorian date as `YYYY-MM-DD`, in Japan time. String order is date order. */
export type IsoDate = string;

export interface YearMonth {
  year: number;
  /** 1 to 12. */
  month: number;
}

export interface DateParts extends YearMonth {
  day: number;
}

export const MIN_YEAR = 1600;
export const MAX_YEAR = 2200;
export const MIN_DATE: IsoDate = `${MIN_YEAR}-01-01`;
export const MAX_DATE: IsoDate = `${MAX_YEAR}-12-31`;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const EPOCH_WEEKDAY = 4;

export function formatIsoDate({ year, month, day }: DateParts): IsoDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function getDateParts(date: IsoDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8)) };
}

/** Days since 1970-01-01; negative before it. */
export function getEpochDay(date: IsoDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

export function getDateOfEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Whether `text` is `YYYY-MM-DD` and names a day that exists. */
export function isRealDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) {
    return false;
  }
  const { year, month, day } = getDateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
}

export function isSupportedDate(text: string): boolean {
  return text >= MIN_DATE && text <= MAX_DATE && isRealDate(text);
}

export function isSupportedYear(year: number): boolean {
  return Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR;
}

export function assertSupportedDate(date: string): void {
  if (!isSupportedDate(date)) {
    throw new RangeError(`date "${date}" is not a real date from ${MIN_DATE} to ${MAX_DATE}`);
  }
}

/** `getEpochDay` for a date that is not yet validated; throws like `assertSupportedDate`. */
export function getSupportedEpochDay(date: string): number {
  assertSupportedDate(date);
  return getEpochDay(date);
}

export function assertSupportedYear(year: number): void {
  if (!isSupportedYear(year)) {
    throw new RangeError(`year ${year} is not an integer from ${MIN_YEAR} to ${MAX_YEAR}`);
  }
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getDateOfEpochDay(getEpochDay(date) + dayCount);
}

/** Clamps to the end of a shorter month: 2024-01-31 plus one month is 2024-02-29. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  const shifted = addMonthsToInstant(new UTCDateMini(getEpochDay(date) * MS_PER_DAY), monthCount);
  return getDateOfEpochDay(shifted.getTime() / MS_PER_DAY);
}

/** Days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

export function getDaysInMonth({ year, month }: YearMonth): number {
  return getDaysInMonthOfInstant(new UTCDateMini(year, month - 1));
}

/** 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: IsoDate): number {
  return getModulo(getEpochDay(date) + EPOCH_WEEKDAY, 7);
}
