// Each function states, in ruby markup, the rule that put a value on a day. It formats its arguments only.

import type {
  Choku,
  DateRange,
  DayFlag,
  DoyoPeriod,
  EraYear,
  HourPillar,
  LunarDate,
  Mansion,
  MicroseasonEvent,
  MinorFlag,
  MonthName,
  NineStar,
  RetrogradePeriod,
  Rokuyo,
  Season,
  SolarTerm,
  SolarTermEvent,
  TenchusatsuStatus,
  VoidPeriod,
  ZassetsuEvent,
} from '@/domain/almanac';
import type { Branch, Pillar } from '@/domain/sexagenary';
import type { IsoDate } from '@/domain/time';

export interface SolarMonthSpan extends DateRange {
  /** 1 (from risshun) to 12. */
  solarMonth: number;
  startTerm: SolarTerm;
  nextTerm: SolarTerm;
}

/** The solar term from whose date a zassetsu is counted. */
export interface ZassetsuBase {
  term: SolarTerm;
  date: IsoDate;
}

export interface FlagMatch {
  flag: DayFlag | MinorFlag;
  dayPillar: Pillar;
  /** Whether the day carries `flag`. */
  isMatch: boolean;
}

export interface DayPillars {
  yearPillar: Pillar;
  monthPillar: Pillar;
  dayPillar: Pillar;
}

export interface CalendarRules {
  /** For a category that has no value on the day. */
  describeAbsence(category: 'era' | 'holiday' | 'zassetsu' | 'doyo' | 'hassen'): string;
  describeSolarTerm(term: SolarTermEvent & DateRange): string;
  /** @param ordinal 1 to 3, within `term`. */
  describeMicroseason(microseason: MicroseasonEvent & DateRange, term: SolarTerm, ordinal: number): string;
  describeLunarDate(lunarDate: LunarDate, newMoonDate: IsoDate, monthName: MonthName): string;
  describeMonthName(month: number, monthName: MonthName): string;
  describeEra(eraYear: EraYear, eraStartDate: IsoDate, gregorianYear: number): string;
  describeZassetsuAtLongitude(longitudeDeg: number, instant: Date): string;
  describeZassetsuOnEve(event: ZassetsuEvent, base: ZassetsuBase): string;
  describeZassetsuAround(event: ZassetsuEvent, base: ZassetsuBase, sideDayCount: number): string;
  /** @param ordinal Counts the date of `base` as 1. */
  describeZassetsuAfter(event: ZassetsuEvent, base: ZassetsuBase, ordinal: number): string;
  describeFixedHoliday(date: IsoDate): string;
  describeMondayHoliday(date: IsoDate, nthMonday: number): string;
  describeEquinoxHoliday(date: IsoDate, longitudeDeg: number): string;
  describeSubstituteHoliday(sundayDate: IsoDate): string;
  describeCitizensHoliday(previousDate: IsoDate, nextDate: IsoDate): string;
}

export interface CycleRules {
  describeYearPillar(pillar: Pillar, risshunDate: IsoDate): string;
  describeMonthPillar(pillars: DayPillars, month: SolarMonthSpan): string;
  /** @param ordinal 1 (甲子) to 60. */
  describeDayPillar(pillar: Pillar, ordinal: number, cycleStartDate: IsoDate): string;
  describeHourPillar(hourPillar: HourPillar, dayPillar: Pillar, firstHourPillar: Pillar): string;
  describeChoku(choku: Choku, ordinal: number, month: SolarMonthSpan, pillars: DayPillars): string;
  describeMansion(mansion: Mansion, ordinal: number): string;
  describeYearStar(star: NineStar, previousStar: NineStar, risshunDate: IsoDate): string;
  describeMonthStar(
    star: NineStar,
    yearStar: NineStar,
    firstMonthStar: NineStar,
    month: SolarMonthSpan,
  ): string;
  /** @param previousStar Of the day before; `null` on the first supported date. */
  describeDayStar(star: NineStar, previousStar: NineStar | null): string;
  describeTenchusatsu(status: TenchusatsuStatus, birthPillar: Pillar, pillars: DayPillars): string;
  describeMissingBirthDate(): string;
}

export interface SelectedDayRules {
  describeRokuyo(rokuyo: Rokuyo, lunarDate: LunarDate, remainder: number): string;
  describeFlagByBranch(match: FlagMatch, branches: readonly Branch[]): string;
  describeFlagByPillar(match: FlagMatch, pillars: readonly Pillar[]): string;
  describeFlagBySolarMonth(match: FlagMatch, month: SolarMonthSpan, branches: readonly Branch[]): string;
  describeFlagBySeason(match: FlagMatch, season: Season, pillar: Pillar): string;
  describeFlagByLunarDay(match: FlagMatch, lunarDate: LunarDate, lunarDays: readonly number[]): string;
  describeFlagByMansion(match: FlagMatch, mansion: Mansion): string;
  describeDoyo(period: DoyoPeriod, nextTerm: SolarTerm): string;
  describeDoyoMabi(season: Season, branches: readonly Branch[], dayPillar: Pillar, isMatch: boolean): string;
  describeHassen(period: DateRange, firstPillar: Pillar, lastPillar: Pillar, dayPillar: Pillar): string;
  describeHassenMabi(pillars: readonly Pillar[], dayPillar: Pillar, isMatch: boolean): string;
}

export interface SkyRules {
  describePrincipalPhase(phaseDeg: number, instant: Date): string;
  describeIntermediatePhase(phaseDeg: number): string;
  describeMoonAge(ageDays: number, newMoonInstant: Date): string;
  describeVoidPeriods(periods: readonly VoidPeriod[]): string;
  describeMercury(retrogradePeriod: RetrogradePeriod | null): string;
  /** @param instant `null` without a home. */
  describeSunEvent(event: 'sunrise' | 'sunset', instant: Date | null): string;
}
