import fc from 'fast-check';

import { addDays, addMonths, assertSupportedDate, countDaysBetween, getWeekday, isRealDate } from '.';

it.each([
  '2023-02-29',
  '2100-02-29',
  '2024-04-31',
  '2024-01-00',
  '2024-00-10',
  '2024-13-01',
  '2024-2-4',
  '2024-02-04x',
  '',
])('rejects "%s" as a date', (text) => {
  expect(isRealDate(text)).toBe(false);
});

it.each(['2000-02-29', '2024-02-29', '2024-12-31', '1599-01-01'])('accepts "%s" as a date', (text) => {
  expect(isRealDate(text)).toBe(true);
});

it.each(['1599-12-31', '2201-01-01', '2024-02-30'])(
  'names the unsupported date %s in a RangeError',
  (date) => {
    expect(() => assertSupportedDate(date)).toThrow(RangeError);
    expect(() => assertSupportedDate(date)).toThrow(date);
  },
);

it('clamps a month addition to the end of the month', () => {
  expect(addMonths('2024-01-31', 1)).toBe('2024-02-29');
});

it('gives Saturday for 1600-01-01', () => {
  expect(getWeekday('1600-01-01')).toBe(6);
});

it('counts the days that were added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -140_000, max: 70_000 }), (dayCount) => {
      expect(countDaysBetween('2000-01-01', addDays('2000-01-01', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
