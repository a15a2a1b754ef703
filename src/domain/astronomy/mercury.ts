import { assertSupportedDate, getJapanInstant, type IsoDate, MS_PER_DAY, MS_PER_HOUR } from '../time';
import { getSignedAngleDeg } from './angle';
import { findAscendingRootMs, getPlanetLongitudeDeg } from './ephemeris';

/** From the station that starts a retrograde motion to the one that ends it. */
export interface RetrogradePeriod {
  start: Date;
  end: Date;
}

/** Longer than any retrograde period (19 to 25 days), and shorter than any direct one. */
const STATION_SEARCH_MS = 30 * MS_PER_DAY;

/** The change of longitude over the two hours around `timeMs`. */
function getMotionDeg(timeMs: number): number {
  return getSignedAngleDeg(
    getPlanetLongitudeDeg('Mercury', timeMs + MS_PER_HOUR) -
      getPlanetLongitudeDeg('Mercury', timeMs - MS_PER_HOUR),
  );
}

/** A period lasts weeks, so one that touches a date holds the date's start or its end. */
function findRetrogradeTimeMs(date: IsoDate): number | undefined {
  assertSupportedDate(date);
  const startMs = getJapanInstant(date).getTime();
  return [startMs, startMs + MS_PER_DAY].find((timeMs) => getMotionDeg(timeMs) < 0);
}

/** Whether Mercury's geocentric longitude decreases at any time of `date`; the dates of both stations count. */
export function isMercuryRetrograde(date: IsoDate): boolean {
  return findRetrogradeTimeMs(date) !== undefined;
}

/** The period that touches `date`, if any. Stations are slow, so show their dates and not their times. */
export function getMercuryRetrogradePeriod(date: IsoDate): RetrogradePeriod | null {
  const retrogradeMs = findRetrogradeTimeMs(date);
  if (retrogradeMs === undefined) {
    return null;
  }
  const startMs = findAscendingRootMs(
    (timeMs) => -getMotionDeg(timeMs),
    retrogradeMs - STATION_SEARCH_MS,
    retrogradeMs,
  );
  const endMs = findAscendingRootMs(getMotionDeg, retrogradeMs, retrogradeMs + STATION_SEARCH_MS);
  return { start: new Date(startMs), end: new Date(endMs) };
}
