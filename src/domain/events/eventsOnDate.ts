import {
  addDays,
  countDaysBetween,
  getJapanInstant,
  getJapanTime,
  type IsoDate,
  JAPAN_OFFSET_MS,
} from '../time';
import { getDateSpan } from './spans';
import type { CalendarEvent, EventOccurrence, InstantSpan } from './types';

type EventTimes = Pick<CalendarEvent, 'isAllDay' | 'startTime' | 'endTime'>;

const ALL_DAY_TIMES: EventTimes = { isAllDay: true, startTime: null, endTime: null };

function getTimesOnDate({ start, end }: InstantSpan, date: IsoDate): EventTimes {
  const dayStart = getJapanInstant(date);
  const dayEnd = getJapanInstant(addDays(date, 1));
  if (start <= dayStart && end >= dayEnd) {
    return ALL_DAY_TIMES;
  }
  return {
    isAllDay: false,
    startTime: start >= dayStart ? getJapanTime(start) : null,
    endTime: end <= dayEnd ? getJapanTime(end) : null,
  };
}

function getEventOnDate({ id, title, span }: EventOccurrence, date: IsoDate): CalendarEvent | null {
  const isTimed = 'start' in span;
  const { firstDate, lastDate } = isTimed ? getDateSpan(span, () => JAPAN_OFFSET_MS) : span;
  if (date < firstDate || date > lastDate) {
    return null;
  }
  return {
    id,
    title,
    ...(isTimed ? getTimesOnDate(span, date) : ALL_DAY_TIMES),
    dayNumber: countDaysBetween(firstDate, date) + 1,
    dayCount: countDaysBetween(firstDate, lastDate) + 1,
  };
}

function getSortKey({ isAllDay, startTime }: CalendarEvent): number {
  if (isAllDay) {
    return -2;
  }
  return startTime ? startTime.hour * 60 + startTime.minute : -1;
}

/** All-day events first, then those that continue from an earlier date, then the rest by start time. */
export function getEventsOnDate(occurrences: EventOccurrence[], date: IsoDate): CalendarEvent[] {
  return occurrences
    .flatMap((occurrence) => getEventOnDate(occurrence, date) ?? [])
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}
