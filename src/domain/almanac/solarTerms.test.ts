import {
  getCurrentMicroseason,
  getCurrentSolarTerm,
  getSolarMonthRange,
  getSolarTerms,
  getSolarYearMonth,
  SOLAR_TERMS,
} from '.';
import { getJapanDate, getJapanTime } from '../time';

it.each([1600, 2026, 2200])('lists the terms of %i from shōkan to tōji', (year) => {
  expect(getSolarTerms(year).map(({ id, instant }) => [id, getJapanDate(instant).slice(0, 4)])).toEqual(
    [...SOLAR_TERMS.slice(22), ...SOLAR_TERMS.slice(0, 22)].map((id) => [id, String(year)]),
  );
});

it.each([1599, 2201, 2024.5])('rejects the year %d', (year) => {
  expect(() => getSolarTerms(year)).toThrow(RangeError);
});

it.each([
  ['risshun', '2021-02-03'],
  ['hakuro', '1964-09-07'],
])('keeps %s at 23:59 on %s', (id, date) => {
  const term = getCurrentSolarTerm(date);
  expect({ ...term, time: getJapanTime(term.instant) }).toMatchObject({
    id,
    startDate: date,
    time: { hour: 23, minute: 59 },
  });
});

it('gives the period of the current term', () => {
  expect(getCurrentSolarTerm('2024-02-10')).toMatchObject({
    id: 'risshun',
    longitudeDeg: 315,
    startDate: '2024-02-04',
    endDate: '2024-02-18',
  });
});

it.each([
  ['2024-02-03', 71],
  ['2024-02-04', 0],
  ['2024-02-09', 1],
  ['2024-07-01', 29],
])('counts microseasons from risshun: %s is %i', (date, index) => {
  expect(getCurrentMicroseason(date).index).toBe(index);
});

it.each([
  ['2024-01-05', 2023, 11],
  ['2024-02-03', 2023, 12],
  ['2024-02-04', 2024, 1],
  ['1600-01-01', 1599, 11],
])('puts %s in solar year %i, month %i', (date, solarYear, solarMonth) => {
  expect(getSolarYearMonth(date)).toEqual({ solarYear, solarMonth });
});

it('gives the dates of a solar month', () => {
  expect(getSolarMonthRange({ solarYear: 2023, solarMonth: 12 })).toEqual({
    startDate: '2024-01-06',
    endDate: '2024-02-03',
  });
});
