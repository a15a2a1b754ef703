// Planets, the horizon and the root finder, from the only file that imports astronomy-engine. Times are Unix
// times.
import {
  type AstroTime,
  BaryState,
  Body,
  C_AUDAY,
  Ecliptic,
  GeoVector,
  MakeTime,
  Observer,
  Search,
  SearchRiseSet,
  SetDeltaTFunction,
  Vector,
} from 'astronomy-engine';

import type { Coordinates } from '../geo';
import { MS_PER_DAY } from '../time';
import { PLUTO_ORBIT } from './plutoOrbit';
import { getDeltaTSeconds, J2000_MS } from './series';

// prettier-ignore
export const PLANETS = [
  'Mercury', 'Venus', 'Mars', 'Jupiter', 'Saturn', 'Uranus', 'Neptune', 'Pluto',
] as const;
export type Planet = (typeof PLANETS)[number];

// Both libraries must place an instant at the same dynamical time.
SetDeltaTFunction((days) => getDeltaTSeconds(J2000_MS + days * MS_PER_DAY));

function convertToAstroTime(timeMs: number): AstroTime {
  return MakeTime((timeMs - J2000_MS) / MS_PER_DAY);
}

function convertToTimeMs(time: AstroTime): number {
  return J2000_MS + time.ut * MS_PER_DAY;
}

/**
 * From a series fitted to astronomy-engine's orbit. Its own first position of Pluto in every 80 years
 * integrates the orbit, which blocks Hermes for over 100 ms.
 */
function getBarycentricPlutoPosition(time: AstroTime): { x: number; y: number; z: number } {
  const angle = Math.acos((time.tt - PLUTO_ORBIT.centerDays) / PLUTO_ORBIT.halfSpanDays);
  const sumSeries = (coefficients: number[]) =>
    coefficients.reduce((sum, coefficient, degree) => sum + coefficient * Math.cos(degree * angle), 0);
  return { x: sumSeries(PLUTO_ORBIT.x), y: sumSeries(PLUTO_ORBIT.y), z: sumSeries(PLUTO_ORBIT.z) };
}

/** Backdating both bodies by the light time corrects for light time and for aberration. */
function getApparentPlutoVector(time: AstroTime): Vector {
  const earth = BaryState(Body.Earth, time);
  const getBackdatedVector = (delayDays: number) => {
    const pluto = getBarycentricPlutoPosition(time.AddDays(-delayDays));
    return new Vector(
      pluto.x - (earth.x - earth.vx * delayDays),
      pluto.y - (earth.y - earth.vy * delayDays),
      pluto.z - (earth.z - earth.vz * delayDays),
      time,
    );
  };
  return getBackdatedVector(getBackdatedVector(0).Length() / C_AUDAY);
}

/** Apparent geocentric longitude, in [0, 360), for 1599 to 2201. */
export function getPlanetLongitudeDeg(planet: Planet, timeMs: number): number {
  const time = convertToAstroTime(timeMs);
  return Ecliptic(planet === 'Pluto' ? getApparentPlutoVector(time) : GeoVector(Body[planet], time, true))
    .elon;
}

/**
 * When the Sun's upper limb crosses the sea-level horizon, with standard refraction, in the 24 hours from
 * `startMs`; `null` in a polar day or night.
 */
export function findHorizonCrossingMs(
  direction: 'rise' | 'set',
  { lat, lon }: Coordinates,
  startMs: number,
): number | null {
  const observer = new Observer(lat, lon, 0);
  const time = SearchRiseSet(
    Body.Sun,
    observer,
    direction === 'rise' ? 1 : -1,
    convertToAstroTime(startMs),
    1,
  );
  return time && convertToTimeMs(time);
}

/** When `getValue` rises through zero, to a second. It must do so exactly once from `startMs` to `endMs`. */
export function findAscendingRootMs(
  getValue: (timeMs: number) => number,
  startMs: number,
  endMs: number,
): number {
  const root = Search(
    (time) => getValue(convertToTimeMs(time)),
    convertToAstroTime(startMs),
    convertToAstroTime(endMs),
  );
  if (root === null) {
    throw new RangeError(`getValue has no ascending root from startMs ${startMs} to endMs ${endMs}`);
  }
  return convertToTimeMs(root);
}
