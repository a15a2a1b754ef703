import type { Coordinates } from '../geo';
import { getSupportedEpochDay, type IsoDate, MS_PER_DAY } from '../time';
import { findHorizonCrossingMs } from './ephemeris';

export interface SunTimes {
  sunrise: Date;
  sunset: Date;
}

/** For the upper limb, at sea level, with standard refraction. Throws a `RangeError` in a polar day or night. */
export function getSunTimes(date: IsoDate, coordinates: Coordinates): SunTimes {
  const solarMidnightMs = (getSupportedEpochDay(date) - coordinates.lon / 360) * MS_PER_DAY;
  const sunriseMs = findHorizonCrossingMs('rise', coordinates, solarMidnightMs);
  const sunsetMs = findHorizonCrossingMs('set', coordinates, solarMidnightMs + MS_PER_DAY / 2);
  if (sunriseMs === null || sunsetMs === null) {
    throw new RangeError(`date "${date}" has no sunrise or no sunset at the given coordinates`);
  }
  return { sunrise: new Date(sunriseMs), sunset: new Date(sunsetMs) };
}
