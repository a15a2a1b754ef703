import { getCyclicItem } from '../cycle';
import { BRANCHES, type Branch, type Stem } from '../sexagenary';
import { getElementOffset, getStemElement, isYangStem } from './elements';
import { MAIN_STARS, SUBORDINATE_STARS, type MainStar, type SubordinateStar } from './identifiers';

/** The branch at which each stem has 天貴. */
// prettier-ignore
const START_BRANCHES: Record<Stem, Branch> = {
  甲: '亥', 乙: '午', 丙: '寅', 丁: '酉', 戊: '寅', 己: '酉', 庚: '巳', 辛: '子', 壬: '申', 癸: '卯',
};

// prettier-ignore
export const ENERGY_POINTS: Record<SubordinateStar, number> = {
  天貴: 9, 天恍: 7, 天南: 10, 天禄: 11, 天将: 12, 天堂: 8, 天胡: 4, 天極: 2, 天庫: 5, 天馳: 1, 天報: 3, 天印: 6,
};

/** 壬 seen from 庚 is one element ahead with the same polarity: 鳳閣. */
export function getMainStar(dayStem: Stem, otherStem: Stem): MainStar {
  const elementOffset = getElementOffset(getStemElement(dayStem), getStemElement(otherStem));
  const polarityOffset = isYangStem(dayStem) === isYangStem(otherStem) ? 0 : 1;
  return getCyclicItem(MAIN_STARS, 2 * elementOffset + polarityOffset);
}

/** Counts from the stem's start branch, forward for yang and backward for yin: 庚 at 子 is 天極. */
export function getSubordinateStar(stem: Stem, branch: Branch): SubordinateStar {
  const branchOffset = BRANCHES.indexOf(branch) - BRANCHES.indexOf(START_BRANCHES[stem]);
  return getCyclicItem(SUBORDINATE_STARS, isYangStem(stem) ? branchOffset : -branchOffset);
}
