import { getMoonLongitudeTimeMs, SIGN_WIDTH_DEG } from '../astronomy/longitude';
import {
  getCumulativeMoonLongitudeDeg,
  getCumulativeSunLongitudeDeg,
  getSunLongitudeTimeMs,
} from '../astronomy/series';
import { getCyclicItem } from '../cycle';
import { getJapanTime, MS_PER_DAY, type IsoDate, type TimeOfDay } from '../time';
import { getBirthInstant, getDaylightSavingMs } from './birthTime';
import { ZODIAC_SIGNS, type ZodiacSign } from './identifiers';

export type SignChart =
  | { kind: 'known'; sign: ZodiacSign }
  /** There is no birth time, and the sign changes at `changeTime`, a clock time on the birth date. */
  | { kind: 'changing'; signBefore: ZodiacSign; signAfter: ZodiacSign; changeTime: TimeOfDay };

export type Luminary = 'sun' | 'moon';

interface Motion {
  getLongitudeDeg(timeMs: number): number;
  getTimeMs(longitudeDeg: number): number;
  maxDegPerDay: number;
}

/** Longitudes are cumulative. */
const MOTIONS: Record<Luminary, Motion> = {
  sun: {
    getLongitudeDeg: getCumulativeSunLongitudeDeg,
    getTimeMs: getSunLongitudeTimeMs,
    maxDegPerDay: 1.03,
  },
  moon: {
    getLongitudeDeg: getCumulativeMoonLongitudeDeg,
    getTimeMs: getMoonLongitudeTimeMs,
    maxDegPerDay: 15.5,
  },
};

function getSign(longitudeDeg: number): ZodiacSign {
  return getCyclicItem(ZODIAC_SIGNS, Math.floor(longitudeDeg / SIGN_WIDTH_DEG));
}

export function getSignAt(luminary: Luminary, instant: Date): ZodiacSign {
  return getSign(MOTIONS[luminary].getLongitudeDeg(instant.getTime()));
}

/** The tropical sign at birth: at noon on 2017-03-20 the Sun is still in Pisces. */
export function getSignChart(luminary: Luminary, birthDate: IsoDate, birthTime: TimeOfDay | null): SignChart {
  if (birthTime !== null) {
    return { kind: 'known', sign: getSignAt(luminary, getBirthInstant(birthDate, birthTime)) };
  }

  const motion = MOTIONS[luminary];
  const startMs = getBirthInstant(birthDate, { hour: 0, minute: 0 }).getTime();
  const startDeg = motion.getLongitudeDeg(startMs);
  const ingressDeg = (Math.floor(startDeg / SIGN_WIDTH_DEG) + 1) * SIGN_WIDTH_DEG;
  const ingressMs = ingressDeg - startDeg > motion.maxDegPerDay ? Infinity : motion.getTimeMs(ingressDeg);
  // The inverse is accurate to seconds, so an ingress at midnight can fall just before the date.
  if (ingressMs <= startMs) return { kind: 'known', sign: getSign(ingressDeg) };
  if (ingressMs >= startMs + MS_PER_DAY) return { kind: 'known', sign: getSign(startDeg) };
  return {
    kind: 'changing',
    signBefore: getSign(startDeg),
    signAfter: getSign(ingressDeg),
    changeTime: getJapanTime(new Date(ingressMs + getDaylightSavingMs(birthDate))),
  };
}
