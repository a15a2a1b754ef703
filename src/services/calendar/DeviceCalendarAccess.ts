import { type PermissionResponse, PermissionStatus } from 'expo';
import {
  EntityTypes,
  EventStatus,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
// The current API opens the editor only on a calendar object, which cannot be read without permission.
import { CalendarDialogResultActions, createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import {
  type CalendarEvent,
  type EventOccurrence,
  getDateSpan,
  getEditorSpan,
  getEventsOnDate,
  getQuerySpan,
} from '@/domain/events';
import { type IsoDate, MS_PER_MINUTE } from '@/domain/time';

import type {
  AllDayEventDraft,
  CalendarAccess,
  CalendarPermission,
  EventEditorResult,
} from './CalendarAccess';

const PERMISSIONS: Record<PermissionResponse['status'], CalendarPermission> = {
  [PermissionStatus.UNDETERMINED]: 'unknown',
  [PermissionStatus.GRANTED]: 'granted',
  [PermissionStatus.DENIED]: 'denied',
};

function getDeviceUtcOffsetMs(instant: Date): number {
  return -instant.getTimezoneOffset() * MS_PER_MINUTE;
}

/** An all-day event starts at UTC midnight on Android, and at the device's midnight on iOS. */
function getAllDayUtcOffsetMs(instant: Date): number {
  return Platform.OS === 'android' ? 0 : getDeviceUtcOffsetMs(instant);
}

function isPermissionRequiredForEditor(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

function createOccurrence(record: ExpoCalendarEvent): EventOccurrence {
  const span = { start: new Date(record.startDate), end: new Date(record.endDate) };
  return {
    // The occurrences of a recurring event share one id.
    id: `${record.id}@${span.start.getTime()}`,
    // Both native modules return null for an untitled event, although the declared type is string.
    title: (record.title ?? '').trim(),
    span: record.allDay ? getDateSpan(span, getAllDayUtcOffsetMs) : span,
  };
}

export class DeviceCalendarAccess implements CalendarAccess {
  async getPermission(): Promise<CalendarPermission> {
    return PERMISSIONS[(await getCalendarPermissions()).status];
  }

  async requestPermission(): Promise<CalendarPermission> {
    return PERMISSIONS[(await requestCalendarPermissions()).status];
  }

  async listEvents(date: IsoDate): Promise<CalendarEvent[]> {
    const { start, end } = getQuerySpan(date);
    const records = await listEvents(await getCalendars(EntityTypes.EVENT), start, end);
    const occurrences = records.filter(({ status }) => status !== EventStatus.CANCELED).map(createOccurrence);
    return getEventsOnDate(occurrences, date);
  }

  async openEventEditor({ date, title, notes }: AllDayEventDraft): Promise<EventEditorResult> {
    if (isPermissionRequiredForEditor() && (await this.requestPermission()) !== 'granted') {
      return 'permissionDenied';
    }
    const { start, end } = getEditorSpan(date, getDeviceUtcOffsetMs);
    const { action } = await createEventInCalendarAsync({
      title,
      notes,
      allDay: true,
      startDate: start,
      endDate: end,
    });
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  }
}
