import { convertToCumulativeSunDeg, findLastSunLongitudeDeg, getSunLongitudeTimeMs } from '../astronomy';
import { getCyclicItem, getModulo } from '../cycle';
import { assertSupportedYear, getSupportedEpochDay, type IsoDate } from '../time';
import { type Microseason, MICROSEASON_COUNT, SOLAR_TERMS, type SolarTerm } from './ids';
import {
  type DateRange,
  getDateRangeBetween,
  RISSHUN_LONGITUDE_DEG,
  SOLAR_TERM_WIDTH_DEG,
} from './solarMonth';

const SHOKAN_LONGITUDE_DEG = 285;
const MICROSEASON_WIDTH_DEG = 5;

export interface SolarTermEvent {
  id: SolarTerm;
  longitudeDeg: number;
  instant: Date;
}

export interface MicroseasonEvent {
  index: Microseason;
  longitudeDeg: number;
  instant: Date;
}

/** The term that starts at the Sun's cumulative longitude `cumulativeDeg`, a multiple of 15°. */
export function getSolarTermAt(cumulativeDeg: number): SolarTerm {
  return getCyclicItem(SOLAR_TERMS, (cumulativeDeg - RISSHUN_LONGITUDE_DEG) / SOLAR_TERM_WIDTH_DEG);
}

function getSunEvent(cumulativeDeg: number) {
  return {
    longitudeDeg: getModulo(cumulativeDeg, 360),
    instant: new Date(getSunLongitudeTimeMs(cumulativeDeg)),
  };
}

function getSolarTermEvent(cumulativeDeg: number): SolarTermEvent {
  return { id: getSolarTermAt(cumulativeDeg), ...getSunEvent(cumulativeDeg) };
}

/** The 24 terms of the Gregorian `year`, from shōkan to tōji. */
export function getSolarTerms(year: number): SolarTermEvent[] {
  assertSupportedYear(year);
  const firstDeg = convertToCumulativeSunDeg(year, SHOKAN_LONGITUDE_DEG);
  return SOLAR_TERMS.map((_, index) => getSolarTermEvent(firstDeg + index * SOLAR_TERM_WIDTH_DEG));
}

/** The term whose period holds `date`; `instant` is its start. */
export function getCurrentSolarTerm(date: IsoDate): SolarTermEvent & DateRange {
  const startDeg = findLastSunLongitudeDeg(getSupportedEpochDay(date), SOLAR_TERM_WIDTH_DEG);
  return {
    ...getSolarTermEvent(startDeg),
    ...getDateRangeBetween(startDeg, startDeg + SOLAR_TERM_WIDTH_DEG),
  };
}

/** The microseason whose period holds `date`; `instant` is its start. */
export function getCurrentMicroseason(date: IsoDate): MicroseasonEvent & DateRange {
  const startDeg = findLastSunLongitudeDeg(getSupportedEpochDay(date), MICROSEASON_WIDTH_DEG);
  return {
    index: getModulo((startDeg - RISSHUN_LONGITUDE_DEG) / MICROSEASON_WIDTH_DEG, MICROSEASON_COUNT),
    ...getSunEvent(startDeg),
    ...getDateRangeBetween(startDeg, startDeg + MICROSEASON_WIDTH_DEG),
  };
}
