import { getModulo } from '../cycle';
import { BRANCHES, getDayPillar, getHourPillar, type Pillar } from '../sexagenary';
import { assertSupportedDate, type IsoDate } from '../time';
import type { HourRange } from './rokuyo';

export interface HourPillar extends HourRange {
  pillar: Pillar;
}

/** The twelve double hours. The first, 子, runs from 23:00 on the day before to 01:00. */
export function getHourPillars(date: IsoDate): HourPillar[] {
  assertSupportedDate(date);
  const dayPillar = getDayPillar(date);
  return BRANCHES.map((_, index) => {
    const middleHour = index * 2;
    return {
      pillar: getHourPillar(dayPillar, middleHour),
      startHour: getModulo(middleHour - 1, 24),
      endHour: middleHour + 1,
    };
  });
}
