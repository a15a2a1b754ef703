import { getDayPosition, getHoliday, getTenchusatsuBranches } from '../almanac';
import { assertSupportedDate, getDateOfEpochDay, getEpochDay, getWeekday, type IsoDate } from '../time';
import { createMarkRules, selectMarks } from './dayMarks';
import type { DayMark, Purpose } from './ids';
import { getPurposeRule, getScore, MIN_RANKED_SCORE } from './purposeRules';
import { getPeriodOfMonths } from './quickPeriods';
import type { DayType } from './searchFilters';

export const MAX_SEARCH_YEARS = 3;

const SUNDAY = 0;
const SATURDAY = 6;

export interface LuckyDayQuery {
  purpose: Purpose;
  startDate: IsoDate;
  /** Inclusive; at most `getLatestSearchEndDate(startDate)`. */
  endDate: IsoDate;
  /** Keeps only these days of the week, 0 (Sunday) to 6. Absent or empty keeps every day. */
  weekdays?: readonly number[];
  /** `daysOff` keeps Saturdays, Sundays and public holidays; `workdays` keeps the rest. */
  dayType?: DayType;
  /** Treats every caution as an exclusion. */
  excludesCautions?: boolean;
  /** Excludes the tenchūsatsu days of a person born on this date. */
  tenchusatsuBirthDate?: IsoDate | null;
}

export interface RankedDay {
  date: IsoDate;
  score: number;
  /** The favoured marks, highest score first. */
  reasons: DayMark[];
  cautions: DayMark[];
}

export interface ExcludedDay {
  date: IsoDate;
  exclusions: DayMark[];
}

export interface LuckyDayResult {
  /** Best first; the earlier first on a tie. */
  rankedDays: RankedDay[];
  /** Each tenshanichi that passes `weekdays` and `dayType` but is excluded by a mark, in date order. */
  excludedTenshanichi: ExcludedDay[];
}

/** The day before the third anniversary of `startDate`, or the last supported date. */
export function getLatestSearchEndDate(startDate: IsoDate): IsoDate {
  return getPeriodOfMonths(startDate, MAX_SEARCH_YEARS * 12).endDate;
}

function assertSearchPeriod({ startDate, endDate }: LuckyDayQuery): void {
  assertSupportedDate(startDate);
  assertSupportedDate(endDate);
  const latestEndDate = getLatestSearchEndDate(startDate);
  if (endDate < startDate || endDate > latestEndDate) {
    throw new RangeError(`endDate "${endDate}" is not from startDate "${startDate}" to ${latestEndDate}`);
  }
}

function isDayOff(date: IsoDate): boolean {
  const weekday = getWeekday(date);
  return weekday === SUNDAY || weekday === SATURDAY || getHoliday(date) !== null;
}

function matchesDayFilters(date: IsoDate, { weekdays = [], dayType = 'any' }: LuckyDayQuery): boolean {
  return (
    (weekdays.length === 0 || weekdays.includes(getWeekday(date))) &&
    (dayType === 'any' || isDayOff(date) === (dayType === 'daysOff'))
  );
}

export function searchLuckyDays(query: LuckyDayQuery): LuckyDayResult {
  assertSearchPeriod(query);
  const { purpose, startDate, endDate, excludesCautions, tenchusatsuBirthDate } = query;
  const rule = getPurposeRule(purpose);
  const markRules = createMarkRules(tenchusatsuBirthDate ? getTenchusatsuBranches(tenchusatsuBirthDate) : []);
  const excludingMarks: DayMark[] = [
    ...rule.exclusions,
    ...(excludesCautions ? rule.cautions : []),
    'tenchusatsu',
  ];

  const rankedDays: RankedDay[] = [];
  const excludedTenshanichi: ExcludedDay[] = [];
  const endDay = getEpochDay(endDate);
  for (let epochDay = getEpochDay(startDate); epochDay <= endDay; epochDay++) {
    const day = getDayPosition(epochDay);
    const reasons = selectMarks(rule.favoured, day, markRules);
    const cautions = selectMarks(rule.cautions, day, markRules);
    const score = getScore(reasons, cautions);
    if (score < MIN_RANKED_SCORE) {
      continue;
    }
    const date = getDateOfEpochDay(epochDay);
    if (!matchesDayFilters(date, query)) {
      continue;
    }
    const exclusions = selectMarks(excludingMarks, day, markRules);
    if (exclusions.length === 0) {
      rankedDays.push({ date, score, reasons, cautions });
    } else if (reasons.includes('tenshanichi')) {
      excludedTenshanichi.push({ date, exclusions });
    }
  }

  rankedDays.sort((first, second) => second.score - first.score || (first.date < second.date ? -1 : 1));
  return { rankedDays, excludedTenshanichi };
}
