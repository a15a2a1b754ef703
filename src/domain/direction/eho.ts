import { getSolarMonthRange, getSolarYearMonth, type DateRange } from '../almanac';
import { getStem, getYearPillar, type Stem } from '../sexagenary';
import { assertSupportedYear, getDateParts, MIN_YEAR, type IsoDate } from '../time';
import { clampToSupportedDates } from './dateRange';

export const EHO_BEARINGS_DEG = [75, 165, 255, 345] as const;

export type EhoBearingDeg = (typeof EHO_BEARINGS_DEG)[number];

/** The supported dates before the first risshun belong to the previous year. */
const MIN_EHO_YEAR = MIN_YEAR - 1;

// prettier-ignore
const EHO_BEARING_DEG_BY_STEM: Record<Stem, EhoBearingDeg> = {
  甲: 75, 己: 75,
  乙: 255, 庚: 255,
  丙: 165, 辛: 165, 戊: 165, 癸: 165,
  丁: 345, 壬: 345,
};

function assertEhoYear(year: number): void {
  if (year !== MIN_EHO_YEAR) assertSupportedYear(year);
}

/** The year starts on the date of risshun: 2025-02-02 is in 2024. */
export function getEhoYear(date: IsoDate): number {
  return getSolarYearMonth(date).solarYear;
}

/** By the year's stem: 2025 (乙) is 255°. */
export function getEhoBearingDeg(year: number): EhoBearingDeg {
  assertEhoYear(year);
  return EHO_BEARING_DEG_BY_STEM[getStem(getYearPillar(year))];
}

/** From risshun through the next Setsubun, cut to the supported dates. */
export function getEhoDateRange(year: number): DateRange {
  assertEhoYear(year);
  return clampToSupportedDates({
    startDate: getSolarMonthRange({ solarYear: year, solarMonth: 1 }).startDate,
    endDate: getSolarMonthRange({ solarYear: year, solarMonth: 12 }).endDate,
  });
}

/** From 1 January until risshun, the new year, whose ehō New Year visits and Setsubun use; otherwise `null`. */
export function getUpcomingEhoYear(date: IsoDate): number | null {
  const { year } = getDateParts(date);
  return getEhoYear(date) < year ? year : null;
}
