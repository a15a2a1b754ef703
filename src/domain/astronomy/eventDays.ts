// The dates, as epoch days in Japan, on which the Sun and the Moon reach an angle. A calendar needs the date
// and not the instant, so the full series runs only when the short one lands near midnight.
import { memoizeBounded } from '../boundedCache';
import { getJapanEpochDay, MS_PER_MINUTE } from '../time';
import {
  estimateElongationTimeMs,
  estimateSunLongitudeTimeMs,
  getElongationTimeMs,
  getSunLongitudeTimeMs,
} from './series';

/** Exceeds the largest error of either short series in 1600–2200. */
const MIDNIGHT_MARGIN_MS = 30 * MS_PER_MINUTE;
/** Holds every solar term, or every new moon, of ten years. */
const CACHE_SIZE = 256;

interface MeanMotion {
  /** The cumulative angle at the end of epoch day 0. */
  epochDeg: number;
  degPerDay: number;
  /** Exceeds the largest lead of the true angle over the mean one. */
  maxLeadDeg: number;
}

const SUN_MOTION: MeanMotion = { epochDeg: -10_519.15, degPerDay: 360 / 365.242_19, maxLeadDeg: 2.5 };
const ELONGATION_MOTION: MeanMotion = {
  epochDeg: -133_634.66,
  degPerDay: 360 / 29.530_588_85,
  maxLeadDeg: 12,
};

function createEventDayGetter(
  estimateTimeMs: (cumulativeDeg: number) => number,
  getTimeMs: (cumulativeDeg: number) => number,
): (cumulativeDeg: number) => number {
  return memoizeBounded(CACHE_SIZE, (cumulativeDeg: number) => {
    const estimateMs = estimateTimeMs(cumulativeDeg);
    const earliestDay = getJapanEpochDay(estimateMs - MIDNIGHT_MARGIN_MS);
    const latestDay = getJapanEpochDay(estimateMs + MIDNIGHT_MARGIN_MS);
    return earliestDay === latestDay ? earliestDay : getJapanEpochDay(getTimeMs(cumulativeDeg));
  });
}

/** The epoch day on which the Sun reaches a cumulative longitude. */
export const getSunLongitudeDay = createEventDayGetter(estimateSunLongitudeTimeMs, getSunLongitudeTimeMs);

/** The epoch day on which the Moon reaches a cumulative elongation. */
export const getElongationDay = createEventDayGetter(estimateElongationTimeMs, getElongationTimeMs);

function findLastStepDeg(
  motion: MeanMotion,
  getEventDay: (cumulativeDeg: number) => number,
  epochDay: number,
  stepDeg: number,
): number {
  const upperBoundDeg = motion.epochDeg + epochDay * motion.degPerDay + motion.maxLeadDeg;
  let cumulativeDeg = Math.floor(upperBoundDeg / stepDeg) * stepDeg;
  while (getEventDay(cumulativeDeg) > epochDay) {
    cumulativeDeg -= stepDeg;
  }
  return cumulativeDeg;
}

/** The last multiple of `stepDeg` that the Sun's cumulative longitude reaches on or before `epochDay`. */
export function findLastSunLongitudeDeg(epochDay: number, stepDeg: number): number {
  return findLastStepDeg(SUN_MOTION, getSunLongitudeDay, epochDay, stepDeg);
}

/** The last multiple of `stepDeg` that the Moon's cumulative elongation reaches on or before `epochDay`. */
export function findLastElongationDeg(epochDay: number, stepDeg: number): number {
  return findLastStepDeg(ELONGATION_MOTION, getElongationDay, epochDay, stepDeg);
}
