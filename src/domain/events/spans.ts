import { getDateOfEpochDay, getEpochDay, type IsoDate, MS_PER_DAY, MS_PER_HOUR } from '../time';
import type { DateSpan, InstantSpan } from './types';

/** A time zone, as its offset east of UTC at an instant. */
export type UtcOffsetGetter = (instant: Date) => number;

/** The dates that `span` touches in a time zone. A span that ends at midnight excludes the next date. */
export function getDateSpan({ start, end }: InstantSpan, getUtcOffsetMs: UtcOffsetGetter): DateSpan {
  const getDate = (instant: Date) =>
    getDateOfEpochDay(Math.floor((instant.getTime() + getUtcOffsetMs(instant)) / MS_PER_DAY));
  const lastInstant = new Date(Math.max(start.getTime(), end.getTime() - 1));
  return { firstDate: getDate(start), lastDate: getDate(lastInstant) };
}

/** A span that contains `date` in every time zone, for querying the phone's calendar. */
export function getQuerySpan(date: IsoDate): InstantSpan {
  const epochDay = getEpochDay(date);
  return { start: new Date((epochDay - 1) * MS_PER_DAY), end: new Date((epochDay + 2) * MS_PER_DAY) };
}

/**
 * The instants that make a calendar editor open an all-day event on `date`. An editor keeps only their
 * dates, but reads them in UTC or in the device's zone, depending on the app. An hour from midway between
 * the two noons lies on `date` in both.
 */
export function getEditorSpan(date: IsoDate, getUtcOffsetMs: UtcOffsetGetter): InstantSpan {
  const utcNoonMs = getEpochDay(date) * MS_PER_DAY + 12 * MS_PER_HOUR;
  const startMs = utcNoonMs - getUtcOffsetMs(new Date(utcNoonMs)) / 2;
  return { start: new Date(startMs), end: new Date(startMs + MS_PER_HOUR) };
}
