import { type CalendarDay, getCalendarDay, getDayAlmanac } from '.';
import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from '../time';

function findDates(startDate: string, endDate: string, predicate: (day: CalendarDay) => boolean): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, offset) =>
    addDays(startDate, offset),
  )
    .filter((date) => predicate(getCalendarDay(date)))
    .map((date) => date.slice(5));
}

it.each([
  ['2017-02-26', 'tomobiki'],
  ['2020-12-14', 'senbu'],
  ['2027-02-06', 'taian'],
  ['2024-02-10', 'sensho'],
  ['2025-07-25', 'shakko'],
])('gives %s the rokuyō %s', (date, rokuyo) => {
  expect(getCalendarDay(date).rokuyo).toBe(rokuyo);
});

it('names a solar term only on its date', () => {
  const terms = ['2024-02-03', '2024-02-04', '2024-02-05'].map((date) => getCalendarDay(date).solarTerm);
  expect(terms).toEqual([null, 'risshun', null]);
});

it.each([
  ['2021-02-02', '庚子', '己丑'],
  ['2021-02-03', '辛丑', '庚寅'],
])('changes the pillars for the whole date of a risshun at 23:59: %s', (date, yearPillar, monthPillar) => {
  expect(getCalendarDay(date)).toMatchObject({ yearPillar, monthPillar });
});

it('names the Gregorian month, not the lunar one', () => {
  expect(getCalendarDay('2024-02-04')).toMatchObject({ lunarMonth: 12, monthName: 'kisaragi' });
});

it('uses the new solar month for ichiryū on the date of a term at 23:41', () => {
  expect(getCalendarDay('2026-09-07').flags).toContain('ichiryu');
});

it.each([
  ['tenshanichi', '2026-01-01', '2026-12-31', ['03-05', '05-04', '05-20', '07-19', '10-01', '12-16']],
  ['ichiryu', '2024-01-01', '2024-01-31', ['01-01', '01-13', '01-16', '01-25', '01-28']],
  ['tigerDay', '2024-01-01', '2024-01-31', ['01-03', '01-15', '01-27']],
  ['snakeDay', '2024-01-01', '2024-01-31', ['01-06', '01-18', '01-30']],
  ['fujoju', '2024-02-01', '2024-02-29', ['02-01', '02-09', '02-12', '02-20', '02-28']],
  ['sanrinbo', '2024-01-01', '2024-02-29', ['01-03', '01-07', '01-19', '01-31', '02-05', '02-17', '02-29']],
] as const)('marks %s from %s to %s', (flag, startDate, endDate, expected) => {
  expect(findDates(startDate, endDate, (day) => day.flags.includes(flag))).toEqual(expected);
});

it('ends doyō on the day before the next season', () => {
  const dates = findDates('2025-07-01', '2025-08-31', (day) => day.isDoyo);
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['07-19', '08-06', 19]);
});

it("marks the exempt days of the summer's doyō", () => {
  expect(findDates('2022-07-01', '2022-08-31', (day) => day.isDoyoMabi)).toEqual([
    '07-25',
    '07-26',
    '07-30',
    '08-06',
  ]);
});

it('marks hassen from 壬子 to 癸亥', () => {
  const dates = findDates('2024-01-01', '2024-03-31', (day) => day.isHassen);
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['02-18', '02-29', 12]);
});

it('marks the four exempt days of hassen', () => {
  expect(findDates('2024-01-01', '2024-03-31', (day) => day.isHassenMabi)).toEqual([
    '02-19',
    '02-22',
    '02-24',
    '02-28',
  ]);
});

it.each([
  [MIN_DATE, { lunarYear: 1599, lunarMonth: 11, lunarDay: 16 }],
  [MAX_DATE, { lunarYear: 2200, lunarMonth: 11, lunarDay: 25 }],
])('computes a full day at the end of the range, %s', (date, expected) => {
  expect(getDayAlmanac(date, { lat: 35.6581, lon: 139.7414 })).toMatchObject(expected);
});
