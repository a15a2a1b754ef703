import type { IsoDate, TimeOfDay } from '../time';

/** The dates of an all-day event, both included. They belong to no time zone. */
export interface DateSpan {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

/** From `start` up to, but not including, `end`. */
export interface InstantSpan {
  start: Date;
  end: Date;
}

/** One occurrence of an event in the phone's calendar. */
export interface EventOccurrence {
  id: string;
  title: string;
  span: DateSpan | InstantSpan;
}

/** An occurrence as it appears on one date. */
export interface CalendarEvent {
  id: string;
  /** Empty for an untitled event. */
  title: string;
  /** Also true on a date that a timed event covers from start to end. */
  isAllDay: boolean;
  /** In Japan time; `null` when the event is all-day or started on an earlier date. */
  startTime: TimeOfDay | null;
  /** In Japan time; `null` when the event is all-day or ends on a later date. */
  endTime: TimeOfDay | null;
  /** The date is day `dayNumber`, from 1, of the event's `dayCount` days. */
  dayNumber: number;
  dayCount: number;
}
