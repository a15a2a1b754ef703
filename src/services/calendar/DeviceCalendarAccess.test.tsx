import { Platform } from 'react-native';

import { MS_PER_HOUR } from '@/domain/time';

import { DeviceCalendarAccess } from './DeviceCalendarAccess';

interface NativeRecord {
  id: string;
  title: string | null;
  startDate: string;
  endDate: string;
  allDay: boolean;
  status: string | null;
}

const mockLibrary = {
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  listEvents: jest.fn(),
  createEventInCalendarAsync: jest.fn(),
};

jest.mock('expo-calendar', () => {
  const { EntityTypes, EventStatus } = jest.requireActual('expo-calendar/legacy');
  return {
    EntityTypes,
    EventStatus,
    getCalendarPermissions: () => mockLibrary.getCalendarPermissions(),
    requestCalendarPermissions: () => mockLibrary.requestCalendarPermissions(),
    getCalendars: async () => [{ id: 'personal' }],
    listEvents: (_: unknown, start: Date, end: Date) => mockLibrary.listEvents(start, end),
  };
});

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  createEventInCalendarAsync: (event: unknown) => mockLibrary.createEventInCalendarAsync(event),
}));

const access = new DeviceCalendarAccess();
const isAndroid = Platform.OS === 'android';

const DRAFT = { date: '2026-03-05', title: '入籍', notes: '天赦日・大安' };
const TIMED_RECORD: NativeRecord = {
  id: '7',
  title: '歯医者',
  startDate: '2026-03-05T01:00:00.000Z',
  endDate: '2026-03-05T02:30:00.000Z',
  allDay: false,
  status: isAndroid ? null : 'none',
};

/** Like both native modules, returns the records that overlap the queried span. */
function setRecords(...records: NativeRecord[]) {
  mockLibrary.listEvents.mockImplementation(async (start: Date, end: Date) =>
    records.filter(({ startDate, endDate }) => new Date(startDate) < end && new Date(endDate) > start),
  );
}

/** Android's record runs between UTC midnights; that of iOS from local midnight to 23:59:59. */
function createAllDayRecord(firstDay: number, lastDay: number, offsetHours: number): NativeRecord {
  const startMs = Date.UTC(2026, 2, firstDay, isAndroid ? 0 : -offsetHours);
  const endMs = isAndroid
    ? Date.UTC(2026, 2, lastDay + 1)
    : Date.UTC(2026, 2, lastDay, 23 - offsetHours, 59, 59);
  return {
    ...TIMED_RECORD,
    allDay: true,
    startDate: new Date(startMs).toISOString(),
    endDate: new Date(endMs).toISOString(),
  };
}

function setPlatformVersion(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  setPlatformVersion('18.2');
  mockLibrary.createEventInCalendarAsync.mockResolvedValue({ action: 'done', id: null });
});

describe('permission', () => {
  it.each([
    ['undetermined', 'unknown'],
    ['granted', 'granted'],
    ['denied', 'denied'],
  ])('reads status %s as %s without a prompt', async (status, expected) => {
    mockLibrary.getCalendarPermissions.mockResolvedValue({ status });
    expect(await access.getPermission()).toBe(expected);
    expect(mockLibrary.requestCalendarPermissions).not.toHaveBeenCalled();
  });

  it('returns the answer to the prompt', async () => {
    mockLibrary.requestCalendarPermissions.mockResolvedValue({ status: 'denied' });
    expect(await access.requestPermission()).toBe('denied');
  });
});

describe.each([
  ['Tokyo', 9],
  ['Los Angeles', -8],
  ['Kiritimati', 14],
  ['Pago Pago', -11],
])('on a device in %s', (_, offsetHours) => {
  beforeEach(() => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetHours * 60);
  });

  it('lists an all-day event on its date, with no time', async () => {
    setRecords(createAllDayRecord(5, 5, offsetHours));
    expect(await access.listEvents('2026-03-05')).toMatchObject([
      { isAllDay: true, startTime: null, dayCount: 1 },
    ]);
  });

  it.each(['2026-03-04', '2026-03-06'])('omits an all-day event of 2026-03-05 on %s', async (date) => {
    setRecords(createAllDayRecord(5, 5, offsetHours));
    expect(await access.listEvents(date)).toEqual([]);
  });

  it('lists a multi-day event on its last date', async () => {
    setRecords(createAllDayRecord(1, 5, offsetHours));
    expect(await access.listEvents('2026-03-05')).toMatchObject([{ dayNumber: 5, dayCount: 5 }]);
  });

  it('gives a timed event its time in Japan', async () => {
    setRecords(TIMED_RECORD);
    expect(await access.listEvents('2026-03-05')).toMatchObject([
      { title: '歯医者', startTime: { hour: 10, minute: 0 }, endTime: { hour: 11, minute: 30 } },
    ]);
  });

  it('opens the editor on the chosen date, read in UTC or in local time', async () => {
    await access.openEventEditor(DRAFT);
    const [{ startDate, endDate }] = mockLibrary.createEventInCalendarAsync.mock.lastCall;
    const dates = [0, offsetHours * MS_PER_HOUR].flatMap((offsetMs) =>
      [startDate, endDate].map((instant) =>
        new Date(instant.getTime() + offsetMs).toISOString().slice(0, 10),
      ),
    );
    expect(dates).toEqual(Array(4).fill('2026-03-05'));
  });
});

describe('records', () => {
  it('reads a null title as empty', async () => {
    setRecords({ ...TIMED_RECORD, title: null });
    expect(await access.listEvents('2026-03-05')).toMatchObject([{ title: '' }]);
  });

  it('omits a cancelled event', async () => {
    setRecords({ ...TIMED_RECORD, status: 'canceled' });
    expect(await access.listEvents('2026-03-05')).toEqual([]);
  });

  it('gives two occurrences of one event distinct ids', async () => {
    setRecords(TIMED_RECORD, { ...TIMED_RECORD, startDate: '2026-03-05T02:00:00.000Z' });
    const events = await access.listEvents('2026-03-05');
    expect(new Set(events.map(({ id }) => id)).size).toBe(2);
  });
});

describe('editor', () => {
  it('receives an all-day event with the title and notes, without a prompt', async () => {
    await access.openEventEditor(DRAFT);
    expect(mockLibrary.createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allDay: true, title: '入籍', notes: '天赦日・大安' }),
    );
    expect(mockLibrary.requestCalendarPermissions).not.toHaveBeenCalled();
  });

  it.each([
    ['saved', 'saved'],
    ['canceled', 'closed'],
    ['done', 'closed'],
  ])('reports action %s as %s', async (action, expected) => {
    mockLibrary.createEventInCalendarAsync.mockResolvedValue({ action, id: null });
    expect(await access.openEventEditor(DRAFT)).toBe(expected);
  });

  it('needs permission on system version 16 only on iOS', async () => {
    setPlatformVersion('16.4');
    mockLibrary.requestCalendarPermissions.mockResolvedValue({ status: 'denied' });
    expect(await access.openEventEditor(DRAFT)).toBe(isAndroid ? 'closed' : 'permissionDenied');
  });
});
