import {
  getSunTimes,
  getVoidPeriods,
  isMercuryRetrograde,
  type SunTimes,
  type VoidPeriod,
} from '../astronomy';
import type { Coordinates } from '../geo';
import type { IsoDate } from '../time';
import { type CalendarDay, getCalendarDay } from './calendarDay';
import { getMoonPhaseDeg } from './moon';

export interface DayAlmanac extends CalendarDay, SunTimes {
  moonPhaseDeg: number;
  isMercuryRetrograde: boolean;
  voidPeriods: VoidPeriod[];
}

/** Includes the void search; for a first paint, call the parts singly and defer `getVoidPeriods`. */
export function getDayAlmanac(date: IsoDate, coordinates: Coordinates): DayAlmanac {
  return {
    ...getCalendarDay(date),
    ...getSunTimes(date, coordinates),
    moonPhaseDeg: getMoonPhaseDeg(date),
    isMercuryRetrograde: isMercuryRetrograde(date),
    voidPeriods: getVoidPeriods(date),
  };
}
