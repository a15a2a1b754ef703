// The Sun, the Moon and ΔT, from the only file that imports tyme4ts. Its calendar classes use UTC+8, so only
// its series are taken. Times are Unix times. Angles are cumulative: they keep growing past 360°, so that one
// value names one instant.
import { ShouXingUtil } from 'tyme4ts';

import { MS_PER_DAY, MS_PER_SECOND } from '../time';

export const J2000_MS = Date.UTC(2000, 0, 1, 12);

const DAYS_PER_CENTURY = 36_525;
const RADIANS_PER_DEG = Math.PI / 180;
const ALL_TERMS = -1;
/** The Moon's light-time correction, which `mLon` leaves out. */
const MOON_ABERRATION_RADIANS = -3.4e-6;

/** Dynamical time minus universal time. */
export function getDeltaTSeconds(timeMs: number): number {
  return (ShouXingUtil.dtT((timeMs - J2000_MS) / MS_PER_DAY) * MS_PER_DAY) / MS_PER_SECOND;
}

function convertToDynamicalCenturies(timeMs: number): number {
  const days = (timeMs - J2000_MS) / MS_PER_DAY;
  return (days + ShouXingUtil.dtT(days)) / DAYS_PER_CENTURY;
}

function convertToTimeMs(dynamicalCenturies: number): number {
  const days = dynamicalCenturies * DAYS_PER_CENTURY;
  return J2000_MS + (days - ShouXingUtil.dtT(days)) * MS_PER_DAY;
}

/** Apparent geocentric longitude; 0° is the March equinox of 1999. */
export function getCumulativeSunLongitudeDeg(timeMs: number): number {
  return ShouXingUtil.saLon(convertToDynamicalCenturies(timeMs), ALL_TERMS) / RADIANS_PER_DEG;
}

/** Apparent geocentric longitude; 0° is the Moon's last passage of the equinox in 1999. */
export function getCumulativeMoonLongitudeDeg(timeMs: number): number {
  const centuries = convertToDynamicalCenturies(timeMs);
  const radians =
    ShouXingUtil.mLon(centuries, ALL_TERMS) + ShouXingUtil.nutationLon2(centuries) + MOON_ABERRATION_RADIANS;
  return radians / RADIANS_PER_DEG;
}

/** The inverse of `getCumulativeSunLongitudeDeg`, to a few seconds. */
export function getSunLongitudeTimeMs(cumulativeDeg: number): number {
  return convertToTimeMs(ShouXingUtil.saLonT(cumulativeDeg * RADIANS_PER_DEG));
}

/** `getSunLongitudeTimeMs` from the short series: some ten times faster, and off by minutes. */
export function estimateSunLongitudeTimeMs(cumulativeDeg: number): number {
  return convertToTimeMs(ShouXingUtil.saLonT2(cumulativeDeg * RADIANS_PER_DEG));
}

/** When the Moon is `cumulativeDeg` east of the Sun, to a few seconds; 0° is the new moon of 2000-01-07. */
export function getElongationTimeMs(cumulativeDeg: number): number {
  return convertToTimeMs(ShouXingUtil.msaLonT(cumulativeDeg * RADIANS_PER_DEG));
}

/** `getElongationTimeMs` from the short series: some ten times faster, and off by minutes. */
export function estimateElongationTimeMs(cumulativeDeg: number): number {
  return convertToTimeMs(ShouXingUtil.msaLonT2(cumulativeDeg * RADIANS_PER_DEG));
}
