import { getCyclicItem, getModulo } from '../cycle';
import {
  BRANCHES,
  getBranch,
  getMonthPillar,
  getStem,
  getYearPillar,
  STEMS,
  type Branch,
  type Pillar,
} from '../sexagenary';
import {
  AUSPICIOUS_STARS,
  MAJOR_STARS,
  MALEFIC_STARS,
  PALACE_NAMES,
  type AuspiciousStar,
  type MajorStar,
  type MaleficStar,
  type PalaceName,
  type TransformedStars,
} from './identifiers';
import {
  BUREAUS,
  HOUR_STAR_START_BRANCHES,
  TRANSFORMED_STARS,
  YEAR_STEM_STAR_BRANCHES,
  type Bureau,
} from './ziweiTables';

export interface LunarBirth {
  lunarYear: number;
  lunarMonth: number;
  lunarDay: number;
  isLeapMonth: boolean;
  hourBranch: Branch;
}

export interface Palace {
  name: PalaceName;
  pillar: Pillar;
  majorStars: MajorStar[];
  auspiciousStars: AuspiciousStar[];
  maleficStars: MaleficStar[];
}

export interface ZiweiPlacement {
  yearPillar: Pillar;
  transformedStars: TransformedStars;
  /** In branch order, from 子. */
  palaces: Palace[];
  lifePalace: Palace;
  bodyPalace: Palace;
  bureau: Bureau;
}

const LAST_LEAP_DAY_OF_OWN_MONTH = 15;

/** A palace has the pillar of the year's month with the same branch. */
function getPalacePillar(lunarYear: number, branchIndex: number): Pillar {
  return getMonthPillar(lunarYear, getModulo(branchIndex - 2, 12) + 1);
}

function getBureau(lifePillar: Pillar): Bureau {
  const stemPairIndex = Math.floor(STEMS.indexOf(getStem(lifePillar)) / 2);
  const branchPairIndex = Math.floor((BRANCHES.indexOf(getBranch(lifePillar)) % 6) / 2);
  return getCyclicItem(BUREAUS, stemPairIndex + branchPairIndex);
}

/** Day 14 in 水二局 puts 紫微 at 申. Here and below, a branch index may lie outside 0 to 11. */
function getMajorStarIndexes(lunarDay: number, bureau: Bureau): Record<MajorStar, number> {
  const quotient = Math.ceil(lunarDay / bureau.number);
  const remainder = quotient * bureau.number - lunarDay;
  const ziweiIndex = 1 + quotient + (remainder % 2 === 0 ? remainder : -remainder);
  const tianfuIndex = 4 - ziweiIndex;
  return {
    紫微: ziweiIndex,
    天機: ziweiIndex - 1,
    太陽: ziweiIndex - 3,
    武曲: ziweiIndex - 4,
    天同: ziweiIndex - 5,
    廉貞: ziweiIndex - 8,
    天府: tianfuIndex,
    太陰: tianfuIndex + 1,
    貪狼: tianfuIndex + 2,
    巨門: tianfuIndex + 3,
    天相: tianfuIndex + 4,
    天梁: tianfuIndex + 5,
    七殺: tianfuIndex + 6,
    破軍: tianfuIndex + 10,
  };
}

function getMinorStarIndexes(
  yearPillar: Pillar,
  month: number,
  hourIndex: number,
): Record<AuspiciousStar | MaleficStar, number> {
  const yearStemBranches = YEAR_STEM_STAR_BRANCHES[getStem(yearPillar)];
  const startBranches = getCyclicItem(HOUR_STAR_START_BRANCHES, BRANCHES.indexOf(getBranch(yearPillar)));
  const lucunIndex = BRANCHES.indexOf(yearStemBranches.禄存);
  return {
    左輔: 3 + month,
    右弼: 11 - month,
    文昌: 10 - hourIndex,
    文曲: 4 + hourIndex,
    天魁: BRANCHES.indexOf(yearStemBranches.天魁),
    天鉞: BRANCHES.indexOf(yearStemBranches.天鉞),
    禄存: lucunIndex,
    擎羊: lucunIndex + 1,
    陀羅: lucunIndex - 1,
    火星: BRANCHES.indexOf(startBranches.火星) + hourIndex,
    鈴星: BRANCHES.indexOf(startBranches.鈴星) + hourIndex,
    地空: 11 - hourIndex,
    地劫: 11 + hourIndex,
  };
}

export function placeZiweiStars({
  lunarYear,
  lunarMonth,
  lunarDay,
  isLeapMonth,
  hourBranch,
}: LunarBirth): ZiweiPlacement {
  const month = isLeapMonth && lunarDay > LAST_LEAP_DAY_OF_OWN_MONTH ? lunarMonth + 1 : lunarMonth;
  const hourIndex = BRANCHES.indexOf(hourBranch);
  const lifeIndex = 1 + month - hourIndex;
  const yearPillar = getYearPillar(lunarYear);
  const bureau = getBureau(getPalacePillar(lunarYear, lifeIndex));

  const palaces = BRANCHES.map((_, branchIndex): Palace => ({
    name: getCyclicItem(PALACE_NAMES, lifeIndex - branchIndex),
    pillar: getPalacePillar(lunarYear, branchIndex),
    majorStars: [],
    auspiciousStars: [],
    maleficStars: [],
  }));
  const majorIndexes = getMajorStarIndexes(lunarDay, bureau);
  const minorIndexes = getMinorStarIndexes(yearPillar, month, hourIndex);
  MAJOR_STARS.forEach((star) => getCyclicItem(palaces, majorIndexes[star]).majorStars.push(star));
  AUSPICIOUS_STARS.forEach((star) => getCyclicItem(palaces, minorIndexes[star]).auspiciousStars.push(star));
  MALEFIC_STARS.forEach((star) => getCyclicItem(palaces, minorIndexes[star]).maleficStars.push(star));

  return {
    yearPillar,
    transformedStars: TRANSFORMED_STARS[getStem(yearPillar)],
    palaces,
    lifePalace: getCyclicItem(palaces, lifeIndex),
    bodyPalace: getCyclicItem(palaces, 1 + month + hourIndex),
    bureau,
  };
}

export function getPalaceAt({ palaces }: ZiweiPlacement, branch: Branch): Palace {
  return getCyclicItem(palaces, BRANCHES.indexOf(branch));
}

export function getOppositePalace({ palaces }: ZiweiPlacement, palace: Palace): Palace {
  return getCyclicItem(palaces, BRANCHES.indexOf(getBranch(palace.pillar)) + 6);
}
