import fc from 'fast-check';

import { getDateParts, getDaysInMonth, getWeekday } from '../time';
import { countMatchingDays } from './dayFilter';
import { getMonthGrid } from './monthGrid';
import { formatIsoMonth, getYearMonth, MAX_MONTH_INDEX, MIN_MONTH_INDEX, parseIsoMonth } from './monthIndex';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };
const yearMonths = fc.integer({ min: MIN_MONTH_INDEX, max: MAX_MONTH_INDEX }).map(getYearMonth);

describe('getMonthGrid', () => {
  it.each([
    [2026, 2, 4],
    [2027, 7, 5],
    [2027, 10, 6],
  ])('gives %i-%i %i weeks', (year, month, weekCount) => {
    expect(getMonthGrid({ year, month })).toHaveLength(weekCount);
  });

  it('completes the first week with days of the previous month', () => {
    expect(getMonthGrid({ year: 2027, month: 7 })[0]?.[0]).toMatchObject({
      date: '2027-06-27',
      isInMonth: false,
    });
  });

  it('leaves the cells before 1600-01-01 blank', () => {
    const dates = getMonthGrid({ year: 1600, month: 1 })[0]?.map((day) => day && day.date);

    expect(dates).toEqual([null, null, null, null, null, null, '1600-01-01']);
  });

  it('leaves the cells after 2200-12-31 blank', () => {
    const dates = getMonthGrid({ year: 2200, month: 12 })[4]?.map((day) => day && day.date);

    expect(dates).toEqual(['2200-12-28', '2200-12-29', '2200-12-30', '2200-12-31', null, null, null]);
  });

  it('holds each day of the month once, in order', () => {
    fc.assert(
      fc.property(yearMonths, (yearMonth) => {
        const days = getMonthGrid(yearMonth)
          .flat()
          .flatMap((day) => (day?.isInMonth ? getDateParts(day.date).day : []));
        expect(days).toEqual(Array.from({ length: getDaysInMonth(yearMonth) }, (_, index) => index + 1));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('puts each day in the column of its weekday', () => {
    fc.assert(
      fc.property(yearMonths, (yearMonth) =>
        getMonthGrid(yearMonth).every((week) =>
          week.every((day, column) => day === null || getWeekday(day.date) === column),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('countMatchingDays', () => {
  it('leaves out the days of adjacent months', () => {
    // 9, 15, 21 and 27 July are taian, and so is 29 June in the first week.
    expect(countMatchingDays({ year: 2027, month: 7 }, ['taian'])).toBe(4);
  });

  it('counts a day that carries two filters once', () => {
    // The one tenshanichi, 14 July, is among the sanrinbō days, 14 and 26 July.
    expect(countMatchingDays({ year: 2027, month: 7 }, ['tenshanichi', 'sanrinbo'])).toBe(2);
  });
});

describe('parseIsoMonth', () => {
  it('reads what formatIsoMonth writes', () => {
    fc.assert(
      fc.property(yearMonths, (yearMonth) => {
        expect(parseIsoMonth(formatIsoMonth(yearMonth))).toEqual({ status: 'valid', yearMonth });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['', 'july', '2027-00', '2027-13', '2027-07-14'])('reports "%s" as malformed', (text) => {
    expect(parseIsoMonth(text)).toEqual({ status: 'malformed' });
  });

  it.each(['1599-12', '2201-01'])('reports %s as out of range', (text) => {
    expect(parseIsoMonth(text)).toEqual({ status: 'outOfRange' });
  });
});
