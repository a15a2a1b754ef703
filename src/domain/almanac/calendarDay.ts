import { getSunLongitudeDay } from '../astronomy';
import { getCyclicItem } from '../cycle';
import { getMonthPillar, getYearPillar, type Pillar } from '../sexagenary';
import { getDateParts, getSupportedEpochDay, type IsoDate } from '../time';
import { getDayPosition } from './dayPosition';
import { isDoyo, isDoyoMabi } from './doyo';
import { isHassen, isHassenMabi } from './hassen';
import { DAY_FLAGS, type DayFlag, MONTH_NAMES, type MonthName, type Rokuyo, type SolarTerm } from './ids';
import type { LunarDate } from './lunarCalendar';
import { getRokuyo } from './rokuyo';
import { FLAG_RULES } from './selectedDays';
import { getSolarTermAt } from './solarTerms';

export interface CalendarDay extends LunarDate {
  date: IsoDate;
  /** Set only on the term's own date. */
  solarTerm: SolarTerm | null;
  rokuyo: Rokuyo;
  /** Of the Gregorian month. */
  monthName: MonthName;
  yearPillar: Pillar;
  monthPillar: Pillar;
  dayPillar: Pillar;
  flags: DayFlag[];
  isDoyo: boolean;
  isDoyoMabi: boolean;
  isHassen: boolean;
  isHassenMabi: boolean;
}

/** @param month 1 to 12, Gregorian or lunar. */
export function getMonthName(month: number): MonthName {
  return getCyclicItem(MONTH_NAMES, month - 1);
}

/** What a month cell needs; cheap enough to call while rendering. */
export function getCalendarDay(date: IsoDate): CalendarDay {
  const day = getDayPosition(getSupportedEpochDay(date));
  return {
    date,
    solarTerm: getSunLongitudeDay(day.termDeg) === day.epochDay ? getSolarTermAt(day.termDeg) : null,
    lunarYear: day.lunarYear,
    lunarMonth: day.lunarMonth,
    lunarDay: day.lunarDay,
    isLeapMonth: day.isLeapMonth,
    rokuyo: getRokuyo(day.lunarMonth, day.lunarDay),
    monthName: getMonthName(getDateParts(date).month),
    yearPillar: getYearPillar(day.solarYear),
    monthPillar: getMonthPillar(day.solarYear, day.solarMonth),
    dayPillar: day.dayPillar,
    flags: DAY_FLAGS.filter((flag) => FLAG_RULES[flag](day)),
    isDoyo: isDoyo(day),
    isDoyoMabi: isDoyoMabi(day),
    isHassen: isHassen(day),
    isHassenMabi: isHassenMabi(day),
  };
}
