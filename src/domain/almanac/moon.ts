import {
  findLastElongationDeg,
  getElongationDay,
  getElongationTimeMs,
  getMoonLongitudeDeg,
  getSunLongitudeDeg,
} from '../astronomy';
import { getCyclicItem, getModulo } from '../cycle';
import {
  assertSupportedDate,
  getJapanInstant,
  getSupportedEpochDay,
  type IsoDate,
  MS_PER_DAY,
} from '../time';
import { MOON_PHASES, type MoonPhase } from './ids';

export interface Moon {
  phase: MoonPhase;
  /** The instant of the new moon, quarter or full moon, on the date that holds one. */
  phaseInstant: Date | null;
  /** The Moon's longitude minus the Sun's at 12:00, in [0, 360): 0 is new and 180 is full. */
  phaseDeg: number;
  /** Days from the last new moon to 12:00. It is about 29 on a date whose new moon is after noon. */
  ageDays: number;
}

const NOON = { hour: 12, minute: 0 };
const QUARTER_DEG = 90;

/** `Moon.phaseDeg` alone. */
export function getMoonPhaseDeg(date: IsoDate): number {
  assertSupportedDate(date);
  const noon = getJapanInstant(date, NOON);
  return getModulo(getMoonLongitudeDeg(noon) - getSunLongitudeDeg(noon), 360);
}

function getMoonAgeDays(date: IsoDate, epochDay: number): number {
  const noonMs = getJapanInstant(date, NOON).getTime();
  const newMoonDeg = findLastElongationDeg(epochDay, 360);
  const newMoonMs = getElongationTimeMs(newMoonDeg);
  return (noonMs - (newMoonMs <= noonMs ? newMoonMs : getElongationTimeMs(newMoonDeg - 360))) / MS_PER_DAY;
}

export function getMoon(date: IsoDate): Moon {
  const epochDay = getSupportedEpochDay(date);
  const lastQuarterDeg = findLastElongationDeg(epochDay, QUARTER_DEG);
  const isPrincipalPhase = getElongationDay(lastQuarterDeg) === epochDay;
  return {
    phase: getCyclicItem(MOON_PHASES, (lastQuarterDeg / QUARTER_DEG) * 2 + (isPrincipalPhase ? 0 : 1)),
    phaseInstant: isPrincipalPhase ? new Date(getElongationTimeMs(lastQuarterDeg)) : null,
    phaseDeg: getMoonPhaseDeg(date),
    ageDays: getMoonAgeDays(date, epochDay),
  };
}
