// The Tenpō calendar. A lunation is a month's serial number; 0 starts with the new moon of 2000-01-07.
import {
  convertToCumulativeSunDeg,
  findLastElongationDeg,
  findLastSunLongitudeDeg,
  getElongationDay,
  getSunLongitudeDay,
  SUN_ORIGIN_YEAR,
} from '../astronomy';
import { memoizeBounded } from '../boundedCache';
import { getModulo } from '../cycle';
import { assertSupportedYear, getDateOfEpochDay, getSupportedEpochDay, type IsoDate } from '../time';

/** From this date Japan has used the Gregorian calendar. Earlier lunar dates are computed, not as issued. */
export const GREGORIAN_ADOPTION_DATE: IsoDate = '1873-01-01';

export interface LunarDate {
  lunarYear: number;
  lunarMonth: number;
  lunarDay: number;
  isLeapMonth: boolean;
}

/** The months from one month 11 up to the next. */
interface SolsticeYear {
  firstLunation: number;
  leapLunation: number | null;
}

const WINTER_SOLSTICE_DEG = 270;
const PRINCIPAL_TERM_STEP_DEG = 30;
/** The spring equinox, the summer solstice and the autumn equinox, in principal terms after month 11's. */
const ANCHOR_TERM_OFFSETS = [3, 6, 9];
const CACHE_SIZE = 16;

function getLunationStartDay(lunation: number): number {
  return getElongationDay(lunation * 360);
}

function findLunation(epochDay: number): number {
  return findLastElongationDeg(epochDay, 360) / 360;
}

/** By date, never by instant: a term on the date of a new moon belongs to the new month. */
function findLunationOfTerm(cumulativeDeg: number): number {
  return findLunation(getSunLongitudeDay(cumulativeDeg));
}

function countRegularMonthsBefore(lunation: number, { firstLunation, leapLunation }: SolsticeYear): number {
  return lunation - firstLunation - (leapLunation !== null && lunation >= leapLunation ? 1 : 0);
}

/**
 * The first month without a principal term that leaves the equinoxes in months 2 and 8 and the summer solstice
 * in month 5, as in 1852; if none does, the first month without a principal term.
 */
function findLeapLunation(solsticeDeg: number, firstLunation: number): number | null {
  const termLunations = Array.from({ length: 12 }, (_, offset) =>
    findLunationOfTerm(solsticeDeg + offset * PRINCIPAL_TERM_STEP_DEG),
  );
  const candidates = Array.from({ length: 13 }, (_, offset) => firstLunation + offset).filter(
    (lunation) => !termLunations.includes(lunation),
  );
  const anchoredCandidate = candidates.find((leapLunation) =>
    termLunations.every(
      (lunation, offset) =>
        !ANCHOR_TERM_OFFSETS.includes(offset) ||
        countRegularMonthsBefore(lunation, { firstLunation, leapLunation }) === offset,
    ),
  );
  return anchoredCandidate ?? candidates[0] ?? null;
}

/** Starts with the month that holds the winter solstice of the Gregorian `year`. */
const getSolsticeYear = memoizeBounded(CACHE_SIZE, (year: number): SolsticeYear => {
  const solsticeDeg = convertToCumulativeSunDeg(year, WINTER_SOLSTICE_DEG);
  const firstLunation = findLunationOfTerm(solsticeDeg);
  const monthCount = findLunationOfTerm(solsticeDeg + 360) - firstLunation;
  return {
    firstLunation,
    leapLunation: monthCount === 13 ? findLeapLunation(solsticeDeg, firstLunation) : null,
  };
});

const getLunarMonth = memoizeBounded(CACHE_SIZE, (lunation: number) => {
  const lastTermDeg = findLastSunLongitudeDeg(getLunationStartDay(lunation + 1) - 1, PRINCIPAL_TERM_STEP_DEG);
  const year = SUN_ORIGIN_YEAR + Math.floor((lastTermDeg - WINTER_SOLSTICE_DEG) / 360);
  const solsticeYear = getSolsticeYear(year);
  const monthOffset = countRegularMonthsBefore(lunation, solsticeYear);
  return {
    lunarYear: monthOffset < 2 ? year : year + 1,
    lunarMonth: getModulo(monthOffset + 10, 12) + 1,
    isLeapMonth: lunation === solsticeYear.leapLunation,
    startDay: getLunationStartDay(lunation),
  };
});

export function getLunarDateOfEpochDay(epochDay: number): LunarDate {
  const { lunarYear, lunarMonth, isLeapMonth, startDay } = getLunarMonth(findLunation(epochDay));
  return { lunarYear, lunarMonth, lunarDay: epochDay - startDay + 1, isLeapMonth };
}

export function getLunarDate(date: IsoDate): LunarDate {
  return getLunarDateOfEpochDay(getSupportedEpochDay(date));
}

/**
 * The Gregorian date of a day in a month that is not leap: 2025, 8, 15 gives 2025-10-06. The last months of
 * 2200 extend beyond the supported dates. Throws a `RangeError` for a day that the month does not have.
 */
export function getDateOfLunarDay(lunarYear: number, lunarMonth: number, lunarDay: number): IsoDate {
  assertSupportedYear(lunarYear);
  const { firstLunation, leapLunation } = getSolsticeYear(lunarMonth >= 11 ? lunarYear : lunarYear - 1);
  const regularLunation = firstLunation + getModulo(lunarMonth - 11, 12);
  const isAfterLeap = leapLunation !== null && regularLunation >= leapLunation;
  const epochDay = getLunationStartDay(regularLunation + (isAfterLeap ? 1 : 0)) + lunarDay - 1;

  const lunarDate = getLunarDateOfEpochDay(epochDay);
  if (lunarDate.lunarMonth !== lunarMonth || lunarDate.lunarDay !== lunarDay) {
    throw new RangeError(`lunarYear ${lunarYear} has no lunarDay ${lunarDay} in lunarMonth ${lunarMonth}`);
  }
  return getDateOfEpochDay(epochDay);
}
