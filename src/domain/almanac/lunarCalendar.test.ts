import { dateArbitrary, PROPERTY_OPTIONS } from '@test/fixtures/almanac/arbitraries';
import { readSamples } from '@test/fixtures/almanac/samples';
import fc from 'fast-check';

import { getDateOfLunarDay, getLunarDate } from '.';
import { addDays, MIN_YEAR } from '../time';

it.each([
  ['a new moon at 23:58', '2017-02-26', 2, 1, false],
  ['the day before a new moon at 01:17', '2020-12-14', 10, 30, false],
  ['a leap month before a term on a new moon', '2025-07-25', 6, 1, true],
  ['a term and a new moon on one date', '2025-08-23', 7, 1, false],
  ['a month of 2033 without a principal term', '2033-08-25', 8, 1, false],
  ['the autumn equinox of 2033', '2033-09-23', 9, 1, false],
  ['the leap month of 2033', '2033-12-22', 11, 1, true],
  ["a leap month that differs from China's", '2012-04-21', 3, 1, true],
  ["the eve of a new year that differs from China's", '2027-02-06', 12, 30, false],
])('dates %s, %s', (_, date, lunarMonth, lunarDay, isLeapMonth) => {
  expect(getLunarDate(date)).toMatchObject({ lunarMonth, lunarDay, isLeapMonth });
});

it('starts every sampled month on its first day', () => {
  const samples = readSamples('lunar-months.tsv', ['first_day', 'lunar_year', 'lunar_month', 'is_leap']);
  expect(samples.map((sample) => getLunarDate(sample.first_day))).toEqual(
    samples.map((sample) => ({
      lunarYear: Number(sample.lunar_year),
      lunarMonth: Number(sample.lunar_month),
      lunarDay: 1,
      isLeapMonth: sample.is_leap === 'true',
    })),
  );
});

it('continues a month by one day, or ends it after day 29 or 30', () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const today = getLunarDate(date);
      const tomorrow = getLunarDate(addDays(date, 1));
      if (tomorrow.lunarDay === 1) {
        expect([29, 30]).toContain(today.lunarDay);
      } else {
        expect(tomorrow).toEqual({ ...today, lunarDay: today.lunarDay + 1 });
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('converts a lunar date back to its Gregorian date', () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const { lunarYear, lunarMonth, lunarDay, isLeapMonth } = getLunarDate(date);
      fc.pre(!isLeapMonth && lunarYear >= MIN_YEAR);
      expect(getDateOfLunarDay(lunarYear, lunarMonth, lunarDay)).toBe(date);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['day 30 of a month of 29 days', 1, 30],
  ['day 0', 1, 0],
  ['month 13', 13, 1],
])('throws a RangeError for %s', (_, lunarMonth, lunarDay) => {
  expect(() => getDateOfLunarDay(2024, lunarMonth, lunarDay)).toThrow(RangeError);
});
