import { dateArbitrary, PROPERTY_OPTIONS } from '@test/fixtures/almanac/arbitraries';
import { Body, Ecliptic, GeoVector } from 'astronomy-engine';
import fc from 'fast-check';

import { getJapanInstant } from '../time';
import { getSignedAngleDeg } from './angle';
import { findAscendingRootMs, getPlanetLongitudeDeg } from './ephemeris';

/** The Moon covers this angle in ten seconds. */
const PLUTO_TOLERANCE_DEG = 5 / 3600;

it("keeps the fitted series of Pluto on astronomy-engine's orbit", () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const instant = getJapanInstant(date);
      const expectedDeg = Ecliptic(GeoVector(Body.Pluto, instant, true)).elon;
      const errorDeg = getSignedAngleDeg(getPlanetLongitudeDeg('Pluto', instant.getTime()) - expectedDeg);
      expect(Math.abs(errorDeg)).toBeLessThan(PLUTO_TOLERANCE_DEG);
    }),
    PROPERTY_OPTIONS,
  );
});

it('throws a RangeError for an interval without a root', () => {
  expect(() => findAscendingRootMs(() => 1, 0, 86_400_000)).toThrow(RangeError);
});
