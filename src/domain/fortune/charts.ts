import type { Person } from '../profile';
import { getDayPillar, type Pillar } from '../sexagenary';
import { assertSupportedDate, getJapanInstant, type IsoDate } from '../time';
import { getFourPillarsChart, type FourPillarsChart } from './fourPillars';
import type { LifePathNumber, ZodiacSign } from './identifiers';
import { getNameChart, type NameChart } from './nameAnalysis';
import { getLifePathNumber, getPersonalNumbers, type PersonalNumbers } from './numerology';
import { getSanmeigakuChart, type SanmeigakuChart } from './sanmeigaku';
import { getSignAt, getSignChart, type SignChart } from './signs';
import type { StrokeTable } from './strokes';
import { getZiweiChart, type ZiweiChart } from './ziwei';

export type FortuneSubject = Pick<Person, 'birthTime' | 'familyName' | 'givenName'> & { birthDate: IsoDate };

/** The combined reading draws on `sanmeigaku`, `ziwei` and the element counts of `fourPillars`. */
export interface FortuneCharts {
  sun: SignChart;
  moon: SignChart;
  fourPillars: FourPillarsChart;
  numerology: { lifePathNumber: LifePathNumber };
  sanmeigaku: SanmeigakuChart;
  nameAnalysis: NameChart;
  ziwei: ZiweiChart;
}

export interface TodayValues {
  pillar: Pillar;
  /** At noon in Japan, so that it is stable within the date. */
  moonSign: ZodiacSign;
  personalNumbers: PersonalNumbers;
}

export function getFortuneCharts(
  { birthDate, birthTime, familyName, givenName }: FortuneSubject,
  strokeTable: StrokeTable,
): FortuneCharts {
  return {
    sun: getSignChart('sun', birthDate, birthTime),
    moon: getSignChart('moon', birthDate, birthTime),
    fourPillars: getFourPillarsChart(birthDate, birthTime),
    numerology: { lifePathNumber: getLifePathNumber(birthDate) },
    sanmeigaku: getSanmeigakuChart(birthDate),
    nameAnalysis: getNameChart(familyName, givenName, strokeTable),
    ziwei: getZiweiChart(birthDate, birthTime),
  };
}

export function getTodayValues(birthDate: IsoDate, date: IsoDate): TodayValues {
  assertSupportedDate(date);
  return {
    pillar: getDayPillar(date),
    moonSign: getSignAt('moon', getJapanInstant(date, { hour: 12, minute: 0 })),
    personalNumbers: getPersonalNumbers(birthDate, date),
  };
}
