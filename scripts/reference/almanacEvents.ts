import {
  findLastElongationDeg,
  findLastSunLongitudeDeg,
  getDeltaTSeconds,
  getElongationTimeMs,
  getSunLongitudeTimeMs,
} from '@/domain/astronomy';
import { getModulo } from '@/domain/cycle';
import {
  getJapanDate,
  getJapanEpochDay,
  getJapanInstant,
  getJapanTime,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '@/domain/time';

/** The computed instant nearest to `nearMs` at which the Sun's longitude is `longitudeDeg`. */
export function findSunLongitudeTimeMs(longitudeDeg: number, nearMs: number): number {
  const laterDeg = findLastSunLongitudeDeg(getJapanEpochDay(nearMs) + 30, 15);
  return getSunLongitudeTimeMs(laterDeg - getModulo(laterDeg - longitudeDeg, 360));
}

/** The computed instant nearest to `nearMs` at which the Moon's elongation is `elongationDeg`. */
export function findElongationTimeMs(elongationDeg: number, nearMs: number): number {
  const laterDeg = findLastElongationDeg(getJapanEpochDay(nearMs) + 1, 90);
  return getElongationTimeMs(laterDeg - getModulo(laterDeg - elongationDeg, 360));
}

/** The error in dynamical time, which does not depend on either side's model of ΔT. */
export function getDynamicalErrorSeconds(
  actualMs: number,
  expectedMs: number,
  expectedDeltaTSeconds: number,
): number {
  return (actualMs - expectedMs) / MS_PER_SECOND + getDeltaTSeconds(actualMs) - expectedDeltaTSeconds;
}

/** @param time `HH:MM` in Japan. */
export function parsePrintedTimeMs(date: string, time: string): number {
  return getJapanInstant(date, { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) }).getTime();
}

/** Minutes from a printed time to the minute that the app shows for `instant`. */
export function getShownMinuteError(instant: Date, printedMs: number): number {
  return (
    (getJapanInstant(getJapanDate(instant), getJapanTime(instant)).getTime() - printedMs) / MS_PER_MINUTE
  );
}
