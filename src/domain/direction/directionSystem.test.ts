import fc from 'fast-check';

import {
  DIRECTION_SYSTEMS,
  getDirectionIndex,
  getSector,
  getSectors,
  MOUNTAIN_POINTS,
} from './directionSystem';
import { isBearingInSector } from './sector';

describe('getSectors', () => {
  it.each([
    [8, 45],
    [12, 30],
    [24, 15],
  ] as const)('starts the %d-point system with %d° around north', (system, widthDeg) => {
    expect(getSector(system, 0)).toEqual({ centerDeg: 0, widthDeg });
  });

  it('gives the nine-star sectors 30° and 60° in turn', () => {
    const endsDeg = getSectors('nineStar').map(({ centerDeg, widthDeg }) => centerDeg + widthDeg / 2);

    expect(endsDeg).toEqual([15, 75, 105, 165, 195, 255, 285, 345]);
  });
});

describe('getDirectionIndex', () => {
  it('finds a sector that contains the bearing, in every system', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...DIRECTION_SYSTEMS),
        fc.integer({ min: 0, max: 3599 }).map((tenths) => tenths / 10),
        (system, bearingDeg) =>
          isBearingInSector(bearingDeg, getSector(system, getDirectionIndex(system, bearingDeg))),
      ),
      { seed: 20_260_204, numRuns: 1000 },
    );
  });

  it.each([
    [15, 1],
    [345, 0],
  ])('gives the boundary at %d° to the clockwise sector', (bearingDeg, expectedIndex) => {
    expect(getDirectionIndex('nineStar', bearingDeg)).toBe(expectedIndex);
  });

  it.each([
    [75, '甲'],
    [165, '丙'],
    [255, '庚'],
    [345, '壬'],
    [45, '艮'],
    [315, '乾'],
  ])('names %d° %s in the 24-point system', (bearingDeg, expectedPoint) => {
    expect(MOUNTAIN_POINTS[getDirectionIndex(24, bearingDeg)]).toBe(expectedPoint);
  });
});
