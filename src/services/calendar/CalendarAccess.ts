import type { CalendarEvent } from '@/domain/events';
import type { IsoDate } from '@/domain/time';

/** `unknown` until the user has answered the system's prompt. */
export type CalendarPermission = 'unknown' | 'granted' | 'denied';

export interface AllDayEventDraft {
  date: IsoDate;
  title: string;
  notes: string;
}

/**
 * Android never reports what the user did in the editor, so its result is always `closed`.
 * `permissionDenied` occurs only before iOS 17, where the editor needs calendar permission.
 */
export type EventEditorResult = 'saved' | 'closed' | 'permissionDenied';

export interface CalendarAccess {
  /** Never prompts. */
  getPermission(): Promise<CalendarPermission>;
  requestPermission(): Promise<CalendarPermission>;
  /** In display order. Rejects without permission, or when the calendar cannot be read. */
  listEvents(date: IsoDate): Promise<CalendarEvent[]>;
  /** Rejects when the editor cannot open, as on an Android phone that has no calendar app. */
  openEventEditor(draft: AllDayEventDraft): Promise<EventEditorResult>;
}
