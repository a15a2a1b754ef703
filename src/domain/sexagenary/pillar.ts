import { getCyclicItem, getModulo } from '../cycle';
import { getEpochDay, type IsoDate } from '../time';

export const STEMS = ['甲', '乙', '丙', '丁', '戊', '己', '庚', '辛', '壬', '癸'] as const;
export const BRANCHES = ['子', '丑', '寅', '卯', '辰', '巳', '午', '未', '申', '酉', '戌', '亥'] as const;

export type Stem = (typeof STEMS)[number];
export type Branch = (typeof BRANCHES)[number];
export type Pillar = `${Stem}${Branch}`;

/** The sixty pillars, from 甲子 at index 0. */
export const PILLARS: readonly Pillar[] = Array.from(
  { length: 60 },
  (_, index): Pillar => `${getCyclicItem(STEMS, index)}${getCyclicItem(BRANCHES, index)}`,
);

const EPOCH_PILLAR_INDEX = 17;

export function getPillar(index: number): Pillar {
  return getCyclicItem(PILLARS, index);
}

export function getPillarIndex(pillar: Pillar): number {
  return PILLARS.indexOf(pillar);
}

export function getStem(pillar: Pillar): Stem {
  return getCyclicItem(STEMS, getPillarIndex(pillar));
}

export function getBranch(pillar: Pillar): Branch {
  return getCyclicItem(BRANCHES, getPillarIndex(pillar));
}

export function getDayPillarIndex(epochDay: number): number {
  return getModulo(epochDay + EPOCH_PILLAR_INDEX, 60);
}

/** 2024-01-01 is 甲子. */
export function getDayPillar(date: IsoDate): Pillar {
  return getPillar(getDayPillarIndex(getEpochDay(date)));
}

/** The caller decides where `year` starts: at risshun, or at the lunar new year. 1984 is 甲子. */
export function getYearPillar(year: number): Pillar {
  return getPillar(year - 4);
}

/** @param solarMonth 1 (寅, from risshun) to 12. The first month of 1984 is 丙寅. */
export function getMonthPillar(solarYear: number, solarMonth: number): Pillar {
  return getPillar((solarYear - 4) * 12 + solarMonth + 1);
}

/**
 * @param hour 0 to 23. From 23:00 the 子 hour takes its stem from the next day:
 * 23:30 on a 戊午 day is 甲子.
 */
export function getHourPillar(dayPillar: Pillar, hour: number): Pillar {
  return getPillar(getPillarIndex(dayPillar) * 12 + Math.floor((hour + 1) / 2));
}
