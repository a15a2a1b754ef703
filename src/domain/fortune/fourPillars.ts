import { getSolarYearMonth, type SolarYearMonth } from '../almanac';
import { getSolarYearMonthAt } from '../almanac/solarMonth';
import { getCumulativeSunLongitudeDeg } from '../astronomy/series';
import {
  getBranch,
  getDayPillar,
  getHourPillar,
  getMonthPillar,
  getStem,
  getYearPillar,
  type Pillar,
} from '../sexagenary';
import { getJapanDate, getJapanTime, type IsoDate, type TimeOfDay } from '../time';
import { getBirthInstant } from './birthTime';
import { createElementCounts, getBranchElement, getStemElement } from './elements';
import type { ElementCounts } from './identifiers';

export interface DatePillars {
  year: Pillar;
  month: Pillar;
  day: Pillar;
}

export interface FourPillars extends DatePillars {
  /** `null` without a birth time. */
  hour: Pillar | null;
}

export interface FourPillarsChart {
  pillars: FourPillars;
  /** Of the eight characters, or six without a birth time. */
  elementCounts: ElementCounts;
}

export function getDatePillars({ solarYear, solarMonth }: SolarYearMonth, date: IsoDate): DatePillars {
  return {
    year: getYearPillar(solarYear),
    month: getMonthPillar(solarYear, solarMonth),
    day: getDayPillar(date),
  };
}

function getPillarsAt(instant: Date): FourPillars {
  const solarYearMonth = getSolarYearMonthAt(getCumulativeSunLongitudeDeg(instant.getTime()));
  const pillars = getDatePillars(solarYearMonth, getJapanDate(instant));
  return { ...pillars, hour: getHourPillar(pillars.day, getJapanTime(instant).hour) };
}

function countElements({ year, month, day, hour }: FourPillars): ElementCounts {
  const counts = createElementCounts();
  for (const pillar of [year, month, day, hour]) {
    if (pillar === null) continue;
    counts[getStemElement(getStem(pillar))] += 1;
    counts[getBranchElement(getBranch(pillar))] += 1;
  }
  return counts;
}

/** With a time, the month changes at the instant of its sectional term; without one, on that date. */
export function getFourPillarsChart(birthDate: IsoDate, birthTime: TimeOfDay | null): FourPillarsChart {
  const pillars =
    birthTime === null
      ? { ...getDatePillars(getSolarYearMonth(birthDate), birthDate), hour: null }
      : getPillarsAt(getBirthInstant(birthDate, birthTime));
  return { pillars, elementCounts: countElements(pillars) };
}
