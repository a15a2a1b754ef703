import { getCyclicItem } from '../cycle';
import { type Branch, getBranch, getDayPillarIndex, type Pillar } from '../sexagenary';
import { getSupportedEpochDay, type IsoDate } from '../time';
import { getCalendarDay } from './calendarDay';

export type TenchusatsuBranches = readonly [Branch, Branch];

export interface TenchusatsuStatus {
  branches: TenchusatsuBranches;
  /** Of the solar year, which starts at risshun. */
  isYear: boolean;
  /** Of the solar month. */
  isMonth: boolean;
  isDay: boolean;
}

/** The two branches that each group of ten pillars lacks, from the group that starts with 甲子. */
const MISSING_BRANCHES: readonly TenchusatsuBranches[] = [
  ['戌', '亥'],
  ['申', '酉'],
  ['午', '未'],
  ['辰', '巳'],
  ['寅', '卯'],
  ['子', '丑'],
];

export function getTenchusatsuBranches(birthDate: IsoDate): TenchusatsuBranches {
  return getCyclicItem(MISSING_BRANCHES, Math.floor(getDayPillarIndex(getSupportedEpochDay(birthDate)) / 10));
}

/** Whether the year, month and day of `date` are in the tenchūsatsu of a person born on `birthDate`. */
export function getTenchusatsuStatus(birthDate: IsoDate, date: IsoDate): TenchusatsuStatus {
  const branches = getTenchusatsuBranches(birthDate);
  const { yearPillar, monthPillar, dayPillar } = getCalendarDay(date);
  const hasBranch = (pillar: Pillar) => branches.includes(getBranch(pillar));
  return {
    branches,
    isYear: hasBranch(yearPillar),
    isMonth: hasBranch(monthPillar),
    isDay: hasBranch(dayPillar),
  };
}
