import { getCyclicItem } from '../cycle';
import { ROKUYO, type Rokuyo } from './ids';

/** From `startHour` up to `endHour`, on a 24-hour clock. */
export interface HourRange {
  startHour: number;
  endHour: number;
}

/** The hours that custom holds to be good on each rokuyō. */
export const ROKUYO_GOOD_HOURS: Record<Rokuyo, readonly HourRange[]> = {
  taian: [{ startHour: 0, endHour: 24 }],
  shakko: [{ startHour: 11, endHour: 13 }],
  sensho: [{ startHour: 0, endHour: 12 }],
  tomobiki: [
    { startHour: 0, endHour: 11 },
    { startHour: 13, endHour: 24 },
  ],
  senbu: [{ startHour: 12, endHour: 24 }],
  butsumetsu: [],
};

/** A leap month uses its number. Lunar 1/1 is senshō. */
export function getRokuyo(lunarMonth: number, lunarDay: number): Rokuyo {
  return getCyclicItem(ROKUYO, lunarMonth + lunarDay);
}
