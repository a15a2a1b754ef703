import { type CalendarEvent, type EventOccurrence, getEventsOnDate } from '@/domain/events';
import { addDays, getJapanDate, getJapanInstant, type IsoDate } from '@/domain/time';
import type {
  AllDayEventDraft,
  CalendarAccess,
  CalendarPermission,
  EventEditorResult,
} from '@/services/calendar/CalendarAccess';

const PERMISSIONS_BY_MODE = {
  /** Not asked yet; a request changes the mode to `events`. */
  grantsOnRequest: 'unknown',
  /** Not asked yet; a request changes the mode to `denied`. */
  deniesOnRequest: 'unknown',
  denied: 'denied',
  empty: 'granted',
  events: 'granted',
  /** Listing events and opening the editor both reject. */
  failure: 'granted',
} satisfies Record<string, CalendarPermission>;

export type FakeCalendarMode = keyof typeof PERMISSIONS_BY_MODE;

function createSampleOccurrences(today: IsoDate): EventOccurrence[] {
  const createSpan = (hour: number, minute: number) => ({
    start: getJapanInstant(today, { hour, minute }),
    end: getJapanInstant(today, { hour: hour + 1, minute }),
  });
  return [
    { id: 'dinner', title: '母と夕食', span: createSpan(18, 30) },
    { id: 'bank', title: '銀行で口座をひらく', span: createSpan(10, 0) },
    { id: 'fair', title: '古本まつり', span: { firstDate: addDays(today, -1), lastDate: addDays(today, 1) } },
  ];
}

export class FakeCalendarAccess implements CalendarAccess {
  /** The number of calls of `requestPermission`. */
  requestCount = 0;
  /** The argument of each call of `openEventEditor`. */
  readonly editorDrafts: AllDayEventDraft[] = [];
  editorResult: EventEditorResult = 'saved';

  constructor(
    private readonly clock: { now(): Date },
    public mode: FakeCalendarMode = 'grantsOnRequest',
  ) {}

  async getPermission(): Promise<CalendarPermission> {
    return PERMISSIONS_BY_MODE[this.mode];
  }

  async requestPermission(): Promise<CalendarPermission> {
    this.requestCount += 1;
    if (this.mode === 'grantsOnRequest') {
      this.mode = 'events';
    } else if (this.mode === 'deniesOnRequest') {
      this.mode = 'denied';
    }
    return this.getPermission();
  }

  async listEvents(date: IsoDate): Promise<CalendarEvent[]> {
    if (this.mode === 'empty') {
      return [];
    }
    if (this.mode !== 'events') {
      throw new Error(`calendar is unreadable in mode "${this.mode}"`);
    }
    return getEventsOnDate(createSampleOccurrences(getJapanDate(this.clock.now())), date);
  }

  async openEventEditor(draft: AllDayEventDraft): Promise<EventEditorResult> {
    this.editorDrafts.push(draft);
    if (this.mode === 'failure') {
      throw new Error(`event editor is unavailable in mode "${this.mode}"`);
    }
    return this.editorResult;
  }
}
