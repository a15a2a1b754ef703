import { dateArbitrary, PROPERTY_OPTIONS } from '@test/fixtures/almanac/arbitraries';
import fc from 'fast-check';

import { getDayStar, getHourPillars, getMonthStar, getPrintedAlmanac, getYearStar } from '.';
import { getModulo } from '../cycle';
import { addDays } from '../time';

it('starts 2024 on 畢 and 建', () => {
  expect(getPrintedAlmanac('2024-01-01')).toMatchObject({ mansion: '畢', choku: '建' });
});

it('repeats a choku on the date of a sectional term', () => {
  expect(['2024-02-03', '2024-02-04'].map((date) => getPrintedAlmanac(date).choku)).toEqual(['成', '成']);
});

it.each([
  ['2024-01-01', '甲子', ['kinoeNe', 'tenon']],
  ['2024-01-05', '戊辰', ['kishuku', 'tenon']],
  ['2024-01-06', '己巳', ['tsuchinotoMi', 'daimyo', 'boso', 'kamiyoshi']],
  ['2024-01-10', '癸酉', ['daimyo', 'kamiyoshi', 'jushi']],
  ['2024-01-14', '丁丑', ['daimyo', 'kamiyoshi', 'jisshi']],
])('gives %s (%s) the minor flags %j', (date, _, minorFlags) => {
  expect(getPrintedAlmanac(date).minorFlags).toEqual(minorFlags);
});

it.each([
  [2018, 9],
  [2025, 2],
  [2026, 1],
])('gives %i the year star %i', (solarYear, star) => {
  expect(getYearStar(solarYear)).toBe(star);
});

it.each([
  [2026, 1, 8],
  [2025, 1, 2],
  [2024, 1, 5],
  [2025, 3, 9],
  [2025, 12, 9],
])('gives %i, solar month %i, the star %i', (solarYear, solarMonth, star) => {
  expect(getMonthStar(solarYear, solarMonth)).toBe(star);
});

it.each([
  ['up from 1 on the winter switch day', '2023-12-31', [1, 1, 2]],
  ['down from 9 on the summer switch day', '2024-06-28', [9, 9, 8]],
  ['down from 3 after a leap interval that ends in summer', '2020-06-19', [3, 3, 2]],
])('counts the day star %s', (_, eveDate, stars) => {
  expect([0, 1, 2].map((offset) => getDayStar(addDays(eveDate, offset)))).toEqual(stars);
});

it('moves the day star by at most one step a day', () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect([8, 0, 1]).toContain(getModulo(getDayStar(addDays(date, 1)) - getDayStar(date), 9));
    }),
    PROPERTY_OPTIONS,
  );
});

it('lists the hour pillars of a 甲 day from 甲子 to 乙亥', () => {
  const hours = getHourPillars('2024-01-01');
  expect([hours.length, hours[0], hours[11]]).toEqual([
    12,
    { pillar: '甲子', startHour: 23, endHour: 1 },
    { pillar: '乙亥', startHour: 21, endHour: 23 },
  ]);
});
