import { dateArbitrary, PROPERTY_OPTIONS } from '@test/fixtures/almanac/arbitraries';
import fc from 'fast-check';

import { getLatestSearchEndDate, type LuckyDayQuery, type Purpose, PURPOSES, searchLuckyDays } from '.';
import { type CalendarDay, getCalendarDay, getTenchusatsuStatus } from '../almanac';
import { addDays, getWeekday, MAX_DATE } from '../time';

const WEDDING_2026: LuckyDayQuery = { purpose: 'wedding', startDate: '2026-01-01', endDate: '2026-12-31' };

const queryArbitrary = fc
  .record({ purpose: fc.constantFrom(...PURPOSES), startDate: dateArbitrary })
  .filter(({ startDate }) => addDays(startDate, 120) <= MAX_DATE)
  .map((query): LuckyDayQuery => ({ ...query, endDate: addDays(query.startDate, 120) }));

function searchDates(query: LuckyDayQuery): string[] {
  return searchLuckyDays(query).rankedDays.map(({ date }) => date);
}

/** The exclusions of the rule table, restated on the values that a calendar cell shows. */
function isExcluded(purpose: Purpose, day: CalendarDay): boolean {
  return (
    day.flags.includes('fujoju') ||
    (purpose === 'wedding' && day.rokuyo === 'butsumetsu') ||
    (purpose === 'building' && (day.flags.includes('sanrinbo') || (day.isDoyo && !day.isDoyoMabi)))
  );
}

describe('ranking', () => {
  it('leads the wedding days of 2026 with 5 March, despite its tiger day', () => {
    expect(searchLuckyDays(WEDDING_2026).rankedDays[0]).toEqual({
      date: '2026-03-05',
      score: 11,
      reasons: ['tenshanichi', 'taian', 'ichiryu'],
      cautions: ['tigerDay'],
    });
  });

  it('counts the same tiger day in favour of a wallet', () => {
    expect(searchLuckyDays({ ...WEDDING_2026, purpose: 'wallet' }).rankedDays[0]).toMatchObject({
      date: '2026-03-05',
      score: 13,
      cautions: [],
    });
  });

  it('orders by score, and then by date', () => {
    fc.assert(
      fc.property(queryArbitrary, (query) => {
        const { rankedDays } = searchLuckyDays(query);
        const expected = [...rankedDays].sort(
          (first, second) => second.score - first.score || Date.parse(first.date) - Date.parse(second.date),
        );
        expect(rankedDays).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ranks days from a score of 2', () => {
    expect(searchLuckyDays(WEDDING_2026).rankedDays.at(-1)?.score).toBe(2);
  });
});

describe('exclusions', () => {
  it('ranks no day that carries a mark that its purpose excludes', () => {
    fc.assert(
      fc.property(queryArbitrary, (query) => {
        expect(searchDates(query).filter((date) => isExcluded(query.purpose, getCalendarDay(date)))).toEqual(
          [],
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lists every tenshanichi once, as ranked or as excluded', () => {
    fc.assert(
      fc.property(queryArbitrary, (query) => {
        const { rankedDays, excludedTenshanichi } = searchLuckyDays(query);
        const listedDays = [
          ...rankedDays.filter(({ reasons }) => reasons.includes('tenshanichi')),
          ...excludedTenshanichi,
        ];
        const expected = Array.from({ length: 121 }, (_, offset) => addDays(query.startDate, offset)).filter(
          (date) => getCalendarDay(date).flags.includes('tenshanichi'),
        );
        expect(listedDays.map(({ date }) => date).sort()).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the reason for an excluded tenshanichi', () => {
    expect(searchLuckyDays(WEDDING_2026).excludedTenshanichi).toContainEqual({
      date: '2026-07-19',
      exclusions: ['fujoju'],
    });
  });

  it('excludes the days with a caution on request', () => {
    const expected = searchLuckyDays(WEDDING_2026).rankedDays.filter(({ cautions }) => cautions.length === 0);
    expect(searchLuckyDays({ ...WEDDING_2026, excludesCautions: true }).rankedDays).toEqual(expected);
  });

  it('names the caution that excludes a tenshanichi', () => {
    expect(searchLuckyDays({ ...WEDDING_2026, excludesCautions: true }).excludedTenshanichi).toContainEqual({
      date: '2026-03-05',
      exclusions: ['tigerDay'],
    });
  });

  it("excludes a person's tenchūsatsu days on request", () => {
    const expected = searchDates(WEDDING_2026).filter(
      (date) => !getTenchusatsuStatus('1990-05-17', date).isDay,
    );
    expect(searchDates({ ...WEDDING_2026, tenchusatsuBirthDate: '1990-05-17' })).toEqual(expected);
  });
});

describe('day filters', () => {
  it('keeps the chosen days of the week', () => {
    expect(new Set(searchDates({ ...WEDDING_2026, weekdays: [2, 6] }).map(getWeekday))).toEqual(
      new Set([2, 6]),
    );
  });

  it('counts a holiday on a Monday as a day off', () => {
    expect(searchDates({ ...WEDDING_2026, dayType: 'daysOff' })).toContain('2026-05-04');
  });

  it('splits the days between workdays and days off', () => {
    const dates = (['workdays', 'daysOff'] as const).flatMap((dayType) =>
      searchDates({ ...WEDDING_2026, dayType }),
    );
    expect(dates.sort()).toEqual(searchDates(WEDDING_2026).sort());
  });
});

describe('period', () => {
  it.each([
    ['2026-01-01', '2028-12-31'],
    ['2024-02-29', '2027-02-28'],
    ['2025-03-01', '2028-02-29'],
    ['2199-06-01', '2200-12-31'],
  ])('from %s ends by %s', (startDate, endDate) => {
    expect(getLatestSearchEndDate(startDate)).toBe(endDate);
  });

  it('includes both ends', () => {
    expect(searchDates({ ...WEDDING_2026, startDate: '2026-03-05', endDate: '2026-03-05' })).toEqual([
      '2026-03-05',
    ]);
  });

  it.each(['2025-12-31', '2029-01-01', '2026-02-30'])('names the end date %s in a RangeError', (endDate) => {
    expect(() => searchLuckyDays({ ...WEDDING_2026, endDate })).toThrow(RangeError);
    expect(() => searchLuckyDays({ ...WEDDING_2026, endDate })).toThrow(endDate);
  });
});
