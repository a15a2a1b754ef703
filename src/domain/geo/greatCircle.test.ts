import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import fc from 'fast-check';

import { getAngleBetweenDeg } from './angle';
import { getDestination } from './destination';
import { getCircleExtent, getCrossTrackDistanceKm, getDisplacement } from './greatCircle';

const SEED = 20_260_204;
const TOKYO = { lat: 35.68124, lon: 139.76712 };

const originArbitrary = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const displacementArbitrary = fc.record({
  distanceKm: fc.double({ min: 0.01, max: 15_000, noNaN: true }),
  bearingDeg: fc.integer({ min: 0, max: 359_999 }).map((value) => value / 1000),
});

describe('getDisplacement', () => {
  it('agrees with Turf', () => {
    fc.assert(
      fc.property(originArbitrary, displacementArbitrary, (origin, displacement) => {
        const target = getDestination(origin, displacement);
        const start = [origin.lon, origin.lat];
        const end = [target.lon, target.lat];

        const { distanceKm, bearingDeg } = getDisplacement(origin, target);

        expect(distanceKm).toBeCloseTo(distance(start, end), 7);
        expect(getAngleBetweenDeg(bearingDeg, bearing(start, end))).toBeCloseTo(0, 6);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });

  it('gives a westward bearing as a positive angle', () => {
    expect(getDisplacement({ lat: 0, lon: 140 }, { lat: 0, lon: 139 }).bearingDeg).toBe(270);
  });

  it('gives 0, not 360, just west of north', () => {
    expect(getDisplacement({ lat: 0, lon: 0 }, { lat: 1, lon: -1e-18 }).bearingDeg).toBe(0);
  });

  it('gives distance 0 at the origin', () => {
    expect(getDisplacement(TOKYO, TOKYO).distanceKm).toBe(0);
  });
});

describe('getCircleExtent', () => {
  it('covers every point of the circle', () => {
    fc.assert(
      fc.property(originArbitrary, displacementArbitrary, (origin, displacement) => {
        const target = getDestination(origin, displacement);

        const extent = getCircleExtent(origin.lat, displacement.distanceKm);

        expect(Math.abs(target.lat - origin.lat)).toBeLessThanOrEqual(extent.latDeg + 1e-9);
        expect(getAngleBetweenDeg(target.lon, origin.lon)).toBeLessThanOrEqual(extent.lonDeg + 1e-9);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});

describe('getCrossTrackDistanceKm', () => {
  it('is half the distance at 30° over a short range', () => {
    expect(getCrossTrackDistanceKm(10, 30)).toBeCloseTo(5, 4);
  });
});
