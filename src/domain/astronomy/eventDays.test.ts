import { dateArbitrary, PROPERTY_OPTIONS } from '@test/fixtures/almanac/arbitraries';
import fc from 'fast-check';

import {
  findLastElongationDeg,
  findLastSunLongitudeDeg,
  getElongationTimeMs,
  getSunLongitudeTimeMs,
} from '.';
import { getEpochDay, getJapanEpochDay } from '../time';

it.each([
  {
    angle: 'solar longitude',
    findLastDeg: findLastSunLongitudeDeg,
    getTimeMs: getSunLongitudeTimeMs,
    stepDeg: 5,
  },
  { angle: 'elongation', findLastDeg: findLastElongationDeg, getTimeMs: getElongationTimeMs, stepDeg: 90 },
])('finds the same last step of $angle as the full series', ({ findLastDeg, getTimeMs, stepDeg }) => {
  fc.assert(
    fc.property(dateArbitrary.map(getEpochDay), (epochDay) => {
      const lastDeg = findLastDeg(epochDay, stepDeg);
      expect(getJapanEpochDay(getTimeMs(lastDeg))).toBeLessThanOrEqual(epochDay);
      expect(getJapanEpochDay(getTimeMs(lastDeg + stepDeg))).toBeGreaterThan(epochDay);
    }),
    PROPERTY_OPTIONS,
  );
});
