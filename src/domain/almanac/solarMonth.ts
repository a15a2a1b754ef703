import { findLastSunLongitudeDeg, getSunLongitudeDay, SUN_ORIGIN_YEAR } from '../astronomy';
import { getCyclicItem, getModulo } from '../cycle';
import { type Branch, BRANCHES } from '../sexagenary';
import { getDateOfEpochDay, getSupportedEpochDay, type IsoDate } from '../time';
import { type Season, SEASONS } from './ids';

export const RISSHUN_LONGITUDE_DEG = 315;
export const SOLAR_TERM_WIDTH_DEG = 15;
export const SOLAR_MONTH_WIDTH_DEG = 30;

export interface SolarYearMonth {
  /** Changes on the date of risshun. */
  solarYear: number;
  /** 1 (寅, from risshun) to 12 (丑, from shōkan). */
  solarMonth: number;
}

export interface DateRange {
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate;
}

/** The solar month that holds the Sun's cumulative longitude `cumulativeDeg`. */
export function getSolarYearMonthAt(cumulativeDeg: number): SolarYearMonth {
  const monthCount = Math.floor((cumulativeDeg - RISSHUN_LONGITUDE_DEG) / SOLAR_MONTH_WIDTH_DEG);
  return {
    solarYear: SUN_ORIGIN_YEAR + 1 + Math.floor(monthCount / 12),
    solarMonth: getModulo(monthCount, 12) + 1,
  };
}

/** The Sun's cumulative longitude at the month's sectional term. */
export function getSolarMonthStartDeg({ solarYear, solarMonth }: SolarYearMonth): number {
  const monthCount = (solarYear - SUN_ORIGIN_YEAR - 1) * 12 + solarMonth - 1;
  return RISSHUN_LONGITUDE_DEG + monthCount * SOLAR_MONTH_WIDTH_DEG;
}

/** From the date on which the Sun reaches `startDeg` through the day before it reaches `endDeg`. */
export function getDateRangeBetween(startDeg: number, endDeg: number): DateRange {
  return {
    startDate: getDateOfEpochDay(getSunLongitudeDay(startDeg)),
    endDate: getDateOfEpochDay(getSunLongitudeDay(endDeg) - 1),
  };
}

/** The whole date of a sectional term belongs to the new month, even when the term is at 23:41. */
export function getSolarYearMonth(date: IsoDate): SolarYearMonth {
  return getSolarYearMonthAt(findLastSunLongitudeDeg(getSupportedEpochDay(date), SOLAR_TERM_WIDTH_DEG));
}

/** At either end of 1600–2200 the range extends beyond the supported dates. */
export function getSolarMonthRange(solarYearMonth: SolarYearMonth): DateRange {
  const startDeg = getSolarMonthStartDeg(solarYearMonth);
  return getDateRangeBetween(startDeg, startDeg + SOLAR_MONTH_WIDTH_DEG);
}

export function getSolarMonthBranch(solarMonth: number): Branch {
  return getCyclicItem(BRANCHES, solarMonth + 1);
}

/** Solar months 1 to 3 are spring. */
export function getSeason(solarMonth: number): Season {
  return getCyclicItem(SEASONS, Math.floor((solarMonth - 1) / 3));
}
