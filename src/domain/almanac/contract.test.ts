import * as almanac from '.';
import { type IsoDate, MAX_DATE, MAX_YEAR, MIN_DATE, MIN_YEAR } from '../time';

const TOKYO = { lat: 35.6581, lon: 139.7414 };

const DATE_FUNCTIONS: Record<string, (date: IsoDate) => unknown> = {
  findDoyoPeriod: almanac.findDoyoPeriod,
  findHassenPeriod: almanac.findHassenPeriod,
  findZassetsu: almanac.findZassetsu,
  getCalendarDay: almanac.getCalendarDay,
  getCurrentMicroseason: almanac.getCurrentMicroseason,
  getCurrentSolarTerm: almanac.getCurrentSolarTerm,
  getDayAlmanac: (date) => almanac.getDayAlmanac(date, TOKYO),
  getDayStar: almanac.getDayStar,
  getEraYear: almanac.getEraYear,
  getHoliday: almanac.getHoliday,
  getHourPillars: almanac.getHourPillars,
  getLunarDate: almanac.getLunarDate,
  getMercuryRetrogradePeriod: almanac.getMercuryRetrogradePeriod,
  getMoon: almanac.getMoon,
  getPrintedAlmanac: almanac.getPrintedAlmanac,
  getSolarYearMonth: almanac.getSolarYearMonth,
  getSunTimes: (date) => almanac.getSunTimes(date, TOKYO),
  getTenchusatsuBranches: almanac.getTenchusatsuBranches,
  getTenchusatsuStatus: (date) => almanac.getTenchusatsuStatus('1990-05-17', date),
  getVoidPeriods: almanac.getVoidPeriods,
  isMercuryRetrograde: almanac.isMercuryRetrograde,
};

const YEAR_FUNCTIONS: Record<string, (year: number) => unknown> = {
  getDateOfLunarDay: (year) => almanac.getDateOfLunarDay(year, 8, 15),
  getDoyoPeriods: almanac.getDoyoPeriods,
  getSolarTerms: almanac.getSolarTerms,
  getZassetsu: almanac.getZassetsu,
};

describe.each(Object.entries(DATE_FUNCTIONS))('%s', (_, compute) => {
  it('accepts both ends of the range', () => {
    expect(() => [compute(MIN_DATE), compute(MAX_DATE)]).not.toThrow();
  });

  it.each(['1599-12-31', '2201-01-01', '2023-02-29'])('names the date %s in a RangeError', (date) => {
    expect(() => compute(date)).toThrow(RangeError);
    expect(() => compute(date)).toThrow(date);
  });
});

describe.each(Object.entries(YEAR_FUNCTIONS))('%s', (_, compute) => {
  it('accepts both ends of the range', () => {
    expect(() => [compute(MIN_YEAR), compute(MAX_YEAR)]).not.toThrow();
  });

  it.each([1599, 2201, 2024.5])('names the year %d in a RangeError', (year) => {
    expect(() => compute(year)).toThrow(RangeError);
    expect(() => compute(year)).toThrow(String(year));
  });
});

it('shares no array or instant of a day with a cache', () => {
  const day = almanac.getDayAlmanac('2002-08-06', TOKYO);
  const expected = JSON.stringify(day);

  [day.sunrise, day.sunset, ...day.voidPeriods.flatMap(({ start, end }) => [start, end])].forEach((instant) =>
    instant.setTime(0),
  );
  day.voidPeriods.pop();
  day.flags.push('tenshanichi');

  expect(JSON.stringify(almanac.getDayAlmanac('2002-08-06', TOKYO))).toBe(expected);
});
