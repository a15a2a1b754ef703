import fc from 'fast-check';

import { NINE_STARS } from '../almanac';
import { getDateOfEpochDay, getEpochDay, MAX_DATE, MIN_DATE } from '../time';
import { COMPASS_POINTS } from './directionSystem';
import { getEhoYear } from './eho';
import {
  DIRECTION_PURPOSES,
  findLuckyMonths,
  getNineStarDirections,
  getPersonalStar,
  type DirectionQuery,
} from './luckyDirections';
import { getAfflictions, getYearBoard } from './nineStarBoard';

const PROPERTY_OPTIONS = { seed: 20_260_204, numRuns: 100 };
const dateArbitrary = fc
  .integer({ min: getEpochDay(MIN_DATE), max: getEpochDay(MAX_DATE) })
  .map(getDateOfEpochDay);
const starArbitrary = fc.constantFrom(...NINE_STARS);

function getLuckyPoints(query: DirectionQuery) {
  const { assessments } = getNineStarDirections(query);
  return COMPASS_POINTS.filter((_, index) => assessments[index]?.isLucky);
}

describe('getPersonalStar', () => {
  it.each([
    ['1990-02-03', 2],
    ['1990-02-04', 1],
  ])('for a birth on %s is %d', (birthDate, expectedStar) => {
    expect(getPersonalStar(birthDate)).toBe(expectedStar);
  });
});

// In March 2025 the month board has 1 at the centre: N 6, NE 4, E 8, SE 9, S 5, SW 7, W 3, NW 2.
describe('getNineStarDirections', () => {
  const march: DirectionQuery = { date: '2025-03-20', purpose: 'trip', personalStar: 1 };

  it('reads a trip from the month board alone', () => {
    expect(getLuckyPoints(march)).toEqual(['northeast', 'southwest']);
  });

  it('finds no direction for a move when the year board spoils those of the month', () => {
    expect(getLuckyPoints({ ...march, purpose: 'move' })).toEqual([]);
  });

  it('names each reason with its board', () => {
    const west = getNineStarDirections({ ...march, purpose: 'move', personalStar: 9 }).assessments[6];

    expect(west?.reasons).toEqual([
      { period: 'year', affliction: 'honmeitekisatsu' },
      { period: 'month', affliction: 'geppa' },
    ]);
  });

  it('gives the dates of the solar month', () => {
    expect(getNineStarDirections(march)).toMatchObject({ startDate: '2025-03-05', endDate: '2025-04-03' });
  });

  it('calls no direction lucky without a personal star', () => {
    expect(getLuckyPoints({ ...march, personalStar: null })).toEqual([]);
  });

  it('names the common afflictions without a personal star', () => {
    const south = getNineStarDirections({ ...march, personalStar: null }).assessments[4];

    expect(south?.reasons).toEqual([{ period: 'month', affliction: 'goosatsu' }]);
  });

  it.each([
    [MIN_DATE, 'startDate'],
    [MAX_DATE, 'endDate'],
  ])('cuts the month at %s', (date, field) => {
    expect(getNineStarDirections({ ...march, date })).toHaveProperty(field, date);
  });

  it('never recommends a move into an affliction of the year', () => {
    fc.assert(
      fc.property(dateArbitrary, starArbitrary, (date, personalStar) => {
        const { assessments } = getNineStarDirections({ date, purpose: 'move', personalStar });

        const yearAfflictions = assessments
          .filter(({ isLucky }) => isLucky)
          .flatMap(({ directionIndex }) =>
            getAfflictions(getYearBoard(getEhoYear(date)), directionIndex, personalStar),
          );

        expect(yearAfflictions).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findLuckyMonths', () => {
  const northeastTrip = { date: '2025-03-20', purpose: 'trip', personalStar: 1, directionIndex: 1 } as const;

  it('starts the current month at the given date', () => {
    expect(findLuckyMonths(northeastTrip)[0]).toEqual({
      solarYear: 2025,
      solarMonth: 2,
      startDate: '2025-03-20',
      endDate: '2025-04-03',
    });
  });

  // In 2025 the northeast holds 5; in 2026 it holds 4, a wood star, which water generates.
  it('skips the year of goosatsu for a move', () => {
    const solarYears = findLuckyMonths({ ...northeastTrip, purpose: 'move' }).map(
      ({ solarYear }) => solarYear,
    );

    expect(solarYears[0]).toBe(2026);
  });

  it('returns ranges of supported dates that are lucky from their first date to their last', () => {
    fc.assert(
      fc.property(
        fc.record({
          date: fc.oneof(dateArbitrary, fc.constantFrom(MIN_DATE, '2200-06-01', MAX_DATE)),
          purpose: fc.constantFrom(...DIRECTION_PURPOSES),
          personalStar: starArbitrary,
          directionIndex: fc.integer({ min: 0, max: 7 }),
        }),
        (query) =>
          findLuckyMonths(query)
            .flatMap(({ startDate, endDate }) => [startDate, endDate])
            .every(
              (date) => getNineStarDirections({ ...query, date }).assessments[query.directionIndex]?.isLucky,
            ),
      ),
      PROPERTY_OPTIONS,
    );
  });
});
