import { findLastSunLongitudeDeg } from '../astronomy';
import { getCyclicItem } from '../cycle';
import { type Branch, BRANCHES, getDayPillarIndex, getPillar, type Pillar } from '../sexagenary';
import { getLunarDateOfEpochDay, type LunarDate } from './lunarCalendar';
import { getSolarYearMonthAt, SOLAR_TERM_WIDTH_DEG, type SolarYearMonth } from './solarMonth';

/** A day's position in the solar, lunar and sexagenary cycles: the input of every selected-day rule. */
export interface DayPosition extends SolarYearMonth, LunarDate {
  epochDay: number;
  /** The Sun's cumulative longitude at the last solar term on or before the day. */
  termDeg: number;
  dayPillar: Pillar;
  dayBranch: Branch;
}

export function getDayPosition(epochDay: number): DayPosition {
  const termDeg = findLastSunLongitudeDeg(epochDay, SOLAR_TERM_WIDTH_DEG);
  const { solarYear, solarMonth } = getSolarYearMonthAt(termDeg);
  const { lunarYear, lunarMonth, lunarDay, isLeapMonth } = getLunarDateOfEpochDay(epochDay);
  const pillarIndex = getDayPillarIndex(epochDay);
  return {
    epochDay,
    termDeg,
    solarYear,
    solarMonth,
    lunarYear,
    lunarMonth,
    lunarDay,
    isLeapMonth,
    dayPillar: getPillar(pillarIndex),
    dayBranch: getCyclicItem(BRANCHES, pillarIndex),
  };
}
