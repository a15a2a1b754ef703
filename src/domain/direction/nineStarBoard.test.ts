import type { NineStar } from '../almanac';
import { COMPASS_POINTS } from './directionSystem';
import {
  getAfflictions,
  getMonthBoard,
  getSectorStar,
  getYearBoard,
  type Affliction,
  type NineStarBoard,
} from './nineStarBoard';

function findAfflictedPoints(
  board: NineStarBoard,
  affliction: Affliction,
  personalStar: NineStar | null = null,
) {
  return COMPASS_POINTS.filter((_, index) => getAfflictions(board, index, personalStar).includes(affliction));
}

describe('getSectorStar', () => {
  it('lays out the board of 2025 around 2', () => {
    expect(COMPASS_POINTS.map((_, index) => getSectorStar(getYearBoard(2025), index))).toEqual([
      7, 5, 9, 1, 6, 8, 4, 3,
    ]);
  });
});

describe('getAfflictions', () => {
  it.each([
    ['goosatsu', 'northeast'],
    ['ankensatsu', 'southwest'],
    ['saiha', 'northwest'],
  ] as const)('puts %s of 2025 in the %s, as published', (affliction, expectedPoint) => {
    expect(findAfflictedPoints(getYearBoard(2025), affliction)).toEqual([expectedPoint]);
  });

  it.each([
    [2018, 1, ['northeast', 'east', 'southwest']],
    [2014, 5, ['northeast', 'east', 'south', 'west']],
    [2014, 9, ['east']],
  ] as const)('in %d leaves star %d the published lucky directions', (year, personalStar, expectedPoints) => {
    const luckyPoints = COMPASS_POINTS.filter(
      (_, index) => getAfflictions(getYearBoard(year), index, personalStar).length === 0,
    );

    expect(luckyPoints).toEqual(expectedPoints);
  });

  it.each([
    ['honmeisatsu', 'east'],
    ['honmeitekisatsu', 'west'],
  ] as const)('puts %s of star 9 in the %s in 2025', (affliction, expectedPoint) => {
    expect(findAfflictedPoints(getYearBoard(2025), affliction, 9)).toEqual([expectedPoint]);
  });

  it('sets the water and metal stars against the fire star', () => {
    expect(findAfflictedPoints(getYearBoard(2025), 'elementConflict', 9)).toEqual([
      'north',
      'southeast',
      'south',
    ]);
  });

  it('puts geppa of the tiger month in the southwest', () => {
    expect(findAfflictedPoints(getMonthBoard({ solarYear: 2025, solarMonth: 1 }), 'geppa')).toEqual([
      'southwest',
    ]);
  });

  it.each(['goosatsu', 'ankensatsu', 'honmeisatsu', 'honmeitekisatsu'] as const)(
    'marks no %s for star 5 in 2022, when 5 is at the centre',
    (affliction) => {
      expect(findAfflictedPoints(getYearBoard(2022), affliction, 5)).toEqual([]);
    },
  );
});
