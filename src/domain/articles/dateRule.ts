import {
  type DateRange,
  getDateOfLunarDay,
  getDoyoPeriods,
  getZassetsuEvent,
  type Season,
  type Zassetsu,
} from '../almanac';
import { getSunLongitudeInstant } from '../astronomy';
import { getModulo } from '../cycle';
import { type Branch, BRANCHES, getBranch, getDayPillar, getStem, type Stem, STEMS } from '../sexagenary';
import { addDays, formatIsoDate, getJapanDate, getJapanInstant, type IsoDate } from '../time';

/** Months 11 and 12 straddle 1 January, so a day of theirs can occur twice in a Gregorian year, or never. */
type LunarMonth = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10;

export type DateRule =
  | { kind: 'fixed'; month: number; day: number; dayCount?: number }
  | { kind: 'solarLongitude'; longitudeDeg: number }
  | { kind: 'zassetsu'; zassetsu: Zassetsu }
  | { kind: 'doyo'; season: Season }
  /** Never in a leap month. */
  | { kind: 'lunar'; month: LunarMonth; day: number }
  | { kind: 'firstBranchDay'; branch: Branch; from: DateRule }
  | { kind: 'everyBranchDay'; branch: Branch; within: DateRule }
  | { kind: 'nearestStemDay'; stem: Stem; longitudeDeg: number };

const NOON = { hour: 12, minute: 0 };

function createDateRange(startDate: IsoDate, dayCount = 1): DateRange {
  return { startDate, endDate: dayCount === 1 ? startDate : addDays(startDate, dayCount - 1) };
}

/** The first day of `branch` on or after `startDate`. */
function findFirstBranchDate(branch: Branch, startDate: IsoDate): IsoDate {
  const startIndex = BRANCHES.indexOf(getBranch(getDayPillar(startDate)));
  return addDays(startDate, getModulo(BRANCHES.indexOf(branch) - startIndex, BRANCHES.length));
}

function findBranchDates(branch: Branch, { startDate, endDate }: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  for (
    let date = findFirstBranchDate(branch, startDate);
    date <= endDate;
    date = addDays(date, BRANCHES.length)
  ) {
    dates.push(date);
  }
  return dates;
}

/** When two days of `stem` are each five days away, an `instant` before noon selects the earlier one. */
function findNearestStemDate(stem: Stem, instant: Date): IsoDate {
  const date = getJapanDate(instant);
  const daysUntilNext = getModulo(
    STEMS.indexOf(stem) - STEMS.indexOf(getStem(getDayPillar(date))),
    STEMS.length,
  );
  const daysSincePrevious = STEMS.length - daysUntilNext;
  const isPreviousNearer =
    daysSincePrevious === daysUntilNext
      ? instant < getJapanInstant(date, NOON)
      : daysSincePrevious < daysUntilNext;
  return addDays(date, isPreviousNearer ? -daysSincePrevious : daysUntilNext);
}

/** The dates that `rule` gives in the Gregorian `year`, in order. A single day starts and ends on one date. */
export function resolveDateRule(rule: DateRule, year: number): DateRange[] {
  switch (rule.kind) {
    case 'fixed':
      return [createDateRange(formatIsoDate({ year, month: rule.month, day: rule.day }), rule.dayCount)];
    case 'solarLongitude':
      return [createDateRange(getJapanDate(getSunLongitudeInstant(year, rule.longitudeDeg)))];
    case 'zassetsu':
      return [getZassetsuEvent(year, rule.zassetsu)];
    case 'doyo':
      return getDoyoPeriods(year).filter(({ season }) => season === rule.season);
    case 'lunar':
      return [createDateRange(getDateOfLunarDay(year, rule.month, rule.day))];
    case 'firstBranchDay':
      return resolveDateRule(rule.from, year).map(({ startDate }) =>
        createDateRange(findFirstBranchDate(rule.branch, startDate)),
      );
    case 'everyBranchDay':
      return resolveDateRule(rule.within, year)
        .flatMap((period) => findBranchDates(rule.branch, period))
        .map((date) => createDateRange(date));
    case 'nearestStemDay':
      return [
        createDateRange(findNearestStemDate(rule.stem, getSunLongitudeInstant(year, rule.longitudeDeg))),
      ];
  }
}
