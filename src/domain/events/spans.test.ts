import fc from 'fast-check';

import { addDays, MS_PER_DAY, MS_PER_MINUTE } from '../time';
import { getDateSpan, getEditorSpan, getQuerySpan } from '.';

const PARAMETERS = { seed: 20260305 };
const dates = fc.integer({ min: -40_000, max: 40_000 }).map((dayCount) => addDays('2026-03-05', dayCount));
/** Every quarter of an hour from UTC−12 to UTC+14. */
const offsetsMs = fc.integer({ min: -48, max: 56 }).map((quarterCount) => quarterCount * 15 * MS_PER_MINUTE);

it("puts the editor's span on the date both in UTC and in the device's zone", () => {
  fc.assert(
    fc.property(dates, offsetsMs, (date, offsetMs) => {
      const span = getEditorSpan(date, () => offsetMs);
      expect(getDateSpan(span, () => 0)).toEqual({ firstDate: date, lastDate: date });
      expect(getDateSpan(span, () => offsetMs)).toEqual({ firstDate: date, lastDate: date });
    }),
    PARAMETERS,
  );
});

it('queries the whole date in every zone', () => {
  fc.assert(
    fc.property(dates, offsetsMs, (date, offsetMs) => {
      const { start, end } = getQuerySpan(date);
      const localMidnightMs = Date.parse(`${date}T00:00:00Z`) - offsetMs;
      expect(start.getTime()).toBeLessThanOrEqual(localMidnightMs);
      expect(end.getTime()).toBeGreaterThanOrEqual(localMidnightMs + MS_PER_DAY);
    }),
    PARAMETERS,
  );
});

it('counts a 25-hour day at the end of daylight saving time as one date', () => {
  const transition = new Date('2026-11-01T09:00:00Z');
  const getLosAngelesOffsetMs = (instant: Date) => (instant < transition ? -420 : -480) * MS_PER_MINUTE;
  const span = { start: new Date('2026-11-01T00:00:00-07:00'), end: new Date('2026-11-01T23:59:59-08:00') };
  expect(getDateSpan(span, getLosAngelesOffsetMs)).toEqual({
    firstDate: '2026-11-01',
    lastDate: '2026-11-01',
  });
});
