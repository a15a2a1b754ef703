import { convertToCumulativeSunDeg, getSunLongitudeDay, getSunLongitudeTimeMs } from '../astronomy';
import type { Branch } from '../sexagenary';
import { assertSupportedDate, assertSupportedYear, getDateParts, type IsoDate } from '../time';
import type { DayPosition } from './dayPosition';
import type { Season } from './ids';
import {
  type DateRange,
  getDateRangeBetween,
  getSeason,
  getSolarMonthStartDeg,
  SOLAR_MONTH_WIDTH_DEG,
} from './solarMonth';

export interface DoyoPeriod extends DateRange {
  /** The season that this doyō ends; the one in January is winter's. */
  season: Season;
  /** The solar longitude at which it starts. */
  longitudeDeg: number;
  instant: Date;
}

/** Doyō is the last 18° of each season. */
const DOYO_WIDTH_DEG = 18;

/** In the order of a Gregorian year. */
const DOYO_STARTS: readonly { season: Season; longitudeDeg: number }[] = [
  { season: 'winter', longitudeDeg: 297 },
  { season: 'spring', longitudeDeg: 27 },
  { season: 'summer', longitudeDeg: 117 },
  { season: 'autumn', longitudeDeg: 207 },
];

/** The day branches of the exempt days (間日). */
export const DOYO_MABI_BRANCHES: Record<Season, readonly Branch[]> = {
  spring: ['巳', '午', '酉'],
  summer: ['卯', '辰', '申'],
  autumn: ['未', '酉', '亥'],
  winter: ['寅', '卯', '巳'],
};

export function isDoyo(day: DayPosition): boolean {
  const isLastMonthOfSeason = day.solarMonth % 3 === 0;
  return (
    isLastMonthOfSeason &&
    day.epochDay >= getSunLongitudeDay(getSolarMonthStartDeg(day) + SOLAR_MONTH_WIDTH_DEG - DOYO_WIDTH_DEG)
  );
}

export function isDoyoMabi(day: DayPosition): boolean {
  return isDoyo(day) && DOYO_MABI_BRANCHES[getSeason(day.solarMonth)].includes(day.dayBranch);
}

/** The four periods of the Gregorian `year`, from January's. */
export function getDoyoPeriods(year: number): DoyoPeriod[] {
  assertSupportedYear(year);
  return DOYO_STARTS.map(({ season, longitudeDeg }) => {
    const startDeg = convertToCumulativeSunDeg(year, longitudeDeg);
    return {
      season,
      longitudeDeg,
      instant: new Date(getSunLongitudeTimeMs(startDeg)),
      ...getDateRangeBetween(startDeg, startDeg + DOYO_WIDTH_DEG),
    };
  });
}

/** The period that holds `date`, if any. */
export function findDoyoPeriod(date: IsoDate): DoyoPeriod | null {
  assertSupportedDate(date);
  const periods = getDoyoPeriods(getDateParts(date).year);
  return periods.find(({ startDate, endDate }) => startDate <= date && date <= endDate) ?? null;
}
