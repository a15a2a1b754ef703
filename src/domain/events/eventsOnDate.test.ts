import { type EventOccurrence, getEventsOnDate } from '.';

/** @param start A day of March 2026 and a time in Japan: `05T10:00`. */
function createTimedOccurrence(id: string, start: string, end: string): EventOccurrence {
  const parseInstant = (time: string) => new Date(`2026-03-${time}:00+09:00`);
  return { id, title: id, span: { start: parseInstant(start), end: parseInstant(end) } };
}

const HOLIDAY: EventOccurrence = {
  id: 'holiday',
  title: 'holiday',
  span: { firstDate: '2026-03-04', lastDate: '2026-03-06' },
};

it('lists all-day events, then continuing ones, then the rest by start time', () => {
  const occurrences = [
    createTimedOccurrence('dinner', '05T18:30', '05T20:00'),
    createTimedOccurrence('midnight', '05T00:00', '05T01:00'),
    createTimedOccurrence('overnight', '04T22:00', '05T06:00'),
    HOLIDAY,
  ];
  const ids = getEventsOnDate(occurrences, '2026-03-05').map(({ id }) => id);
  expect(ids).toEqual(['holiday', 'overnight', 'midnight', 'dinner']);
});

it('numbers the days of a multi-day event', () => {
  expect(getEventsOnDate([HOLIDAY], '2026-03-05')).toMatchObject([{ dayNumber: 2, dayCount: 3 }]);
});

it.each(['2026-03-03', '2026-03-07'])('omits an all-day event on %s, outside its dates', (date) => {
  expect(getEventsOnDate([HOLIDAY], date)).toEqual([]);
});

it.each([
  ['2026-03-04', { isAllDay: false, startTime: { hour: 15, minute: 0 }, endTime: null }],
  ['2026-03-05', { isAllDay: true, startTime: null, endTime: null }],
  ['2026-03-06', { isAllDay: false, startTime: null, endTime: { hour: 11, minute: 30 } }],
])('shows only the times that lie on %s of a timed multi-day event', (date, expectedTimes) => {
  const trip = createTimedOccurrence('trip', '04T15:00', '06T11:30');
  expect(getEventsOnDate([trip], date)).toMatchObject([expectedTimes]);
});

it('omits an event that ended at midnight', () => {
  expect(getEventsOnDate([createTimedOccurrence('film', '04T22:00', '05T00:00')], '2026-03-05')).toEqual([]);
});

it('lists an event of zero length at midnight on the date that starts then', () => {
  const deadline = createTimedOccurrence('deadline', '05T00:00', '05T00:00');
  expect(getEventsOnDate([deadline], '2026-03-04')).toEqual([]);
  expect(getEventsOnDate([deadline], '2026-03-05')).toHaveLength(1);
});
