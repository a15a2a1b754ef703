import { getModulo } from '../cycle';
import { assertSupportedYear, MS_PER_DAY } from '../time';
import { findAscendingRootMs } from './ephemeris';
import {
  getCumulativeMoonLongitudeDeg,
  getCumulativeSunLongitudeDeg,
  getSunLongitudeTimeMs,
  J2000_MS,
} from './series';

/** The year whose March equinox is at the cumulative solar longitude 0°. */
export const SUN_ORIGIN_YEAR = 1999;
export const SIGN_WIDTH_DEG = 30;

/** The first solar term of a Gregorian year, shōkan. */
const FIRST_LONGITUDE_OF_YEAR_DEG = 285;

const MOON_MEAN_LONGITUDE_AT_J2000_DEG = 218.316;
const MOON_MEAN_DEG_PER_DAY = 13.176_396_5;

/** Apparent geocentric ecliptic longitude, in [0, 360). */
export function getSunLongitudeDeg(instant: Date): number {
  return getModulo(getCumulativeSunLongitudeDeg(instant.getTime()), 360);
}

/** Apparent geocentric ecliptic longitude, in [0, 360). */
export function getMoonLongitudeDeg(instant: Date): number {
  return getModulo(getCumulativeMoonLongitudeDeg(instant.getTime()), 360);
}

/** @param longitudeDeg In [0, 360). From 285° (about 6 January) it precedes the March equinox of `year`. */
export function convertToCumulativeSunDeg(year: number, longitudeDeg: number): number {
  const equinoxYear = longitudeDeg >= FIRST_LONGITUDE_OF_YEAR_DEG ? year - 1 : year;
  return (equinoxYear - SUN_ORIGIN_YEAR) * 360 + longitudeDeg;
}

/**
 * When the Sun reaches `longitudeDeg` in the Gregorian `year`. A multiple of 30° is a sign ingress.
 * @param longitudeDeg In [0, 360). The year runs from 285° (about 6 January) to the next 285°.
 */
export function getSunLongitudeInstant(year: number, longitudeDeg: number): Date {
  assertSupportedYear(year);
  return new Date(getSunLongitudeTimeMs(convertToCumulativeSunDeg(year, longitudeDeg)));
}

/** The inverse of `getCumulativeMoonLongitudeDeg`. The true Moon is always within a day of the mean one. */
export function getMoonLongitudeTimeMs(cumulativeDeg: number): number {
  const meanDays = (cumulativeDeg - MOON_MEAN_LONGITUDE_AT_J2000_DEG) / MOON_MEAN_DEG_PER_DAY;
  const meanMs = J2000_MS + meanDays * MS_PER_DAY;
  return findAscendingRootMs(
    (timeMs) => getCumulativeMoonLongitudeDeg(timeMs) - cumulativeDeg,
    meanMs - MS_PER_DAY,
    meanMs + MS_PER_DAY,
  );
}
