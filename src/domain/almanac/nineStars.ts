import { findLastSunLongitudeDeg, getSunLongitudeDay } from '../astronomy';
import { getCyclicItem, getModulo } from '../cycle';
import { getDayPillarIndex } from '../sexagenary';
import { getSupportedEpochDay, type IsoDate } from '../time';
import { NINE_STARS, type NineStar } from './ids';

/** The star of solar month 1, for year stars 1, 2 and 3; the sequence then repeats. */
const FIRST_MONTH_STARS: readonly NineStar[] = [8, 2, 5];

const SUMMER_SOLSTICE_DEG = 90;
const WINTER_SOLSTICE_DEG = 270;
const HALF_YEAR_DEG = 180;
/** Switch days are 180 days apart, or 240 about once in eleven years. */
const LEAP_INTERVAL_DAYS = 240;
const LEAP_REVERSAL_DAYS = 30;

/** Wraps any integer into 1 to 9: 0 is 9 and 10 is 1. */
function wrapStar(value: number): NineStar {
  return getCyclicItem(NINE_STARS, value - 1);
}

/** Also a person's 本命星. The year starts at risshun; 2025 is 2. */
export function getYearStar(solarYear: number): NineStar {
  return wrapStar(11 - solarYear);
}

/** @param solarMonth 1 (from risshun) to 12. The star falls by one each month. */
export function getMonthStar(solarYear: number, solarMonth: number): NineStar {
  return wrapStar(getCyclicItem(FIRST_MONTH_STARS, getYearStar(solarYear) - 1) - (solarMonth - 1));
}

/** The 甲子 day nearest to a solstice; the next one when both are 30 days away. */
function getSwitchDay(solsticeDeg: number): number {
  const solsticeDay = getSunLongitudeDay(solsticeDeg);
  const pillarIndex = getDayPillarIndex(solsticeDay);
  return solsticeDay - pillarIndex + (pillarIndex < 30 ? 0 : 60);
}

/**
 * The day on which the count turns for a solstice. After a leap interval that is the 甲午 30 days before the
 * switch day, so the count starts at 7 in winter and at 3 in summer.
 */
function getReversalDay(solsticeDeg: number): number {
  const switchDay = getSwitchDay(solsticeDeg);
  const isLeap = switchDay - getSwitchDay(solsticeDeg - HALF_YEAR_DEG) === LEAP_INTERVAL_DAYS;
  return isLeap ? switchDay - LEAP_REVERSAL_DAYS : switchDay;
}

/** Counts up from 1 on the winter solstice's switch day, and down from 9 on the summer solstice's. */
export function getDayStar(date: IsoDate): NineStar {
  const epochDay = getSupportedEpochDay(date);
  // Start from the solstice after the last equinox, since a reversal can precede its solstice.
  let solsticeDeg = findLastSunLongitudeDeg(epochDay, HALF_YEAR_DEG) + SUMMER_SOLSTICE_DEG;
  if (epochDay < getReversalDay(solsticeDeg)) {
    solsticeDeg -= HALF_YEAR_DEG;
  }
  const dayOffset = epochDay - getSwitchDay(solsticeDeg);
  return wrapStar(getModulo(solsticeDeg, 360) === WINTER_SOLSTICE_DEG ? 1 + dayOffset : 9 - dayOffset);
}
