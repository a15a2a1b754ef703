import { getDayPillarIndex, type Pillar } from '../sexagenary';
import { addDays, getSupportedEpochDay, type IsoDate } from '../time';
import type { DayPosition } from './dayPosition';
import type { DateRange } from './solarMonth';

/** Hassen runs from 壬子 to 癸亥, the last twelve pillars of the cycle. */
const FIRST_PILLAR_INDEX = 48;
const DAY_COUNT = 12;

/** The exempt days (間日). */
export const HASSEN_MABI_PILLARS: readonly Pillar[] = ['癸丑', '丙辰', '戊午', '壬戌'];

export function isHassen({ epochDay }: DayPosition): boolean {
  return getDayPillarIndex(epochDay) >= FIRST_PILLAR_INDEX;
}

export function isHassenMabi({ dayPillar }: DayPosition): boolean {
  return HASSEN_MABI_PILLARS.includes(dayPillar);
}

/** The period that holds `date`, if any. */
export function findHassenPeriod(date: IsoDate): DateRange | null {
  const elapsedDayCount = getDayPillarIndex(getSupportedEpochDay(date)) - FIRST_PILLAR_INDEX;
  if (elapsedDayCount < 0) {
    return null;
  }
  const startDate = addDays(date, -elapsedDayCount);
  return { startDate, endDate: addDays(startDate, DAY_COUNT - 1) };
}
