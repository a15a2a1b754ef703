import { convertToCumulativeSunDeg, getSunLongitudeDay, getSunLongitudeInstant } from '../astronomy';
import {
  assertSupportedDate,
  assertSupportedYear,
  getDateOfEpochDay,
  getDateParts,
  type IsoDate,
} from '../time';
import { ZASSETSU, type Zassetsu } from './ids';
import { type DateRange, RISSHUN_LONGITUDE_DEG } from './solarMonth';

/** Higan lasts seven days; the others start and end on one date. */
export interface ZassetsuEvent extends DateRange {
  id: Zassetsu;
  /** Set for nyūbai and hangeshō, which a solar longitude defines directly. */
  instant: Date | null;
}

/** Starts `dayOffset` days after the date on which the Sun reaches `longitudeDeg`. */
export interface ZassetsuRule {
  longitudeDeg: number;
  dayOffset: number;
  dayCount: number;
}

/** The 88th and the 210th day count risshun as day 1. */
export const ZASSETSU_RULES: Record<Zassetsu, ZassetsuRule> = {
  setsubun: { longitudeDeg: RISSHUN_LONGITUDE_DEG, dayOffset: -1, dayCount: 1 },
  springHigan: { longitudeDeg: 0, dayOffset: -3, dayCount: 7 },
  hachijuhachiya: { longitudeDeg: RISSHUN_LONGITUDE_DEG, dayOffset: 87, dayCount: 1 },
  nyubai: { longitudeDeg: 80, dayOffset: 0, dayCount: 1 },
  hangesho: { longitudeDeg: 100, dayOffset: 0, dayCount: 1 },
  nihyakutoka: { longitudeDeg: RISSHUN_LONGITUDE_DEG, dayOffset: 209, dayCount: 1 },
  autumnHigan: { longitudeDeg: 180, dayOffset: -3, dayCount: 7 },
};

export function getZassetsuEvent(year: number, id: Zassetsu): ZassetsuEvent {
  assertSupportedYear(year);
  const { longitudeDeg, dayOffset, dayCount } = ZASSETSU_RULES[id];
  const startDay = getSunLongitudeDay(convertToCumulativeSunDeg(year, longitudeDeg)) + dayOffset;
  return {
    id,
    startDate: getDateOfEpochDay(startDay),
    endDate: getDateOfEpochDay(startDay + dayCount - 1),
    instant: dayOffset === 0 ? getSunLongitudeInstant(year, longitudeDeg) : null,
  };
}

/** In date order. */
export function getZassetsu(year: number): ZassetsuEvent[] {
  return ZASSETSU.map((id) => getZassetsuEvent(year, id));
}

/** The zassetsu that holds `date`, if any; no two overlap. */
export function findZassetsu(date: IsoDate): ZassetsuEvent | null {
  assertSupportedDate(date);
  const events = getZassetsu(getDateParts(date).year);
  return events.find(({ startDate, endDate }) => startDate <= date && date <= endDate) ?? null;
}
