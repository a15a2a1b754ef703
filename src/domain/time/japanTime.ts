import { getModulo } from '../cycle';
import { getDateOfEpochDay, getEpochDay, type IsoDate } from './isoDate';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from './units';

/** A fixed UTC+9 in every year; the historical offsets of Asia/Tokyo do not apply. */
export const JAPAN_OFFSET_MS = 9 * MS_PER_HOUR;

export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** The epoch day of the date in Japan at `timeMs`, a Unix time. */
export function getJapanEpochDay(timeMs: number): number {
  return Math.floor((timeMs + JAPAN_OFFSET_MS) / MS_PER_DAY);
}

export function getJapanDate(instant: Date): IsoDate {
  return getDateOfEpochDay(getJapanEpochDay(instant.getTime()));
}

/** The instant of `time` on `date` in Japan; by default the start of the date. */
export function getJapanInstant(date: IsoDate, time: TimeOfDay = { hour: 0, minute: 0 }): Date {
  const timeMs = time.hour * MS_PER_HOUR + time.minute * MS_PER_MINUTE;
  return new Date(getEpochDay(date) * MS_PER_DAY + timeMs - JAPAN_OFFSET_MS);
}

/** Rounded to the nearest minute, but never into the next date: 23:59:45 gives 23:59. */
export function getJapanTime(instant: Date): TimeOfDay {
  const timeMs = getModulo(instant.getTime() + JAPAN_OFFSET_MS, MS_PER_DAY);
  const minuteOfDay = Math.min(Math.round(timeMs / MS_PER_MINUTE), LAST_MINUTE_OF_DAY);
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}
