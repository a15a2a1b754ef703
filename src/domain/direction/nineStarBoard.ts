import {
  getMonthStar,
  getSolarMonthBranch,
  getYearStar,
  NINE_STARS,
  type NineStar,
  type SolarYearMonth,
} from '../almanac';
import { getCyclicItem, getModulo } from '../cycle';
import { BRANCHES, getBranch, getYearPillar, type Branch } from '../sexagenary';
import { getDirectionIndex } from './directionSystem';

/** 五黄殺, 暗剣殺, 歳破, 月破, 本命殺, 本命的殺 and 相剋. */
export const AFFLICTIONS = [
  'goosatsu',
  'ankensatsu',
  'saiha',
  'geppa',
  'honmeisatsu',
  'honmeitekisatsu',
  'elementConflict',
] as const;

export type Affliction = (typeof AFFLICTIONS)[number];
export type BoardPeriod = 'year' | 'month';

export interface NineStarBoard {
  period: BoardPeriod;
  centerStar: NineStar;
  /** The branch of the year or the month. */
  branch: Branch;
}

/** Clockwise from north, the stars of the board whose centre is 5. */
const BASE_STARS: readonly NineStar[] = [1, 8, 3, 4, 9, 2, 7, 6];
const FIVE_YELLOW_STAR = 5;
const BRANCH_WIDTH_DEG = 30;

/** Each element generates the next, and water generates wood. */
const GENERATING_CYCLE = ['wood', 'fire', 'earth', 'metal', 'water'] as const;

// prettier-ignore
const ELEMENT_BY_STAR: Record<NineStar, (typeof GENERATING_CYCLE)[number]> = {
  1: 'water', 2: 'earth', 3: 'wood', 4: 'wood', 5: 'earth', 6: 'metal', 7: 'metal', 8: 'earth', 9: 'fire',
};

export function getYearBoard(solarYear: number): NineStarBoard {
  return { period: 'year', centerStar: getYearStar(solarYear), branch: getBranch(getYearPillar(solarYear)) };
}

export function getMonthBoard({ solarYear, solarMonth }: SolarYearMonth): NineStarBoard {
  return {
    period: 'month',
    centerStar: getMonthStar(solarYear, solarMonth),
    branch: getSolarMonthBranch(solarMonth),
  };
}

/** @param directionIndex 0 (north) to 7, clockwise; other integers wrap. */
export function getSectorStar({ centerStar }: NineStarBoard, directionIndex: number): NineStar {
  return getCyclicItem(NINE_STARS, centerStar + getCyclicItem(BASE_STARS, directionIndex) - 6);
}

/** Whether the elements differ and neither generates the other: water and fire, for example. */
function hasElementConflict(firstStar: NineStar, secondStar: NineStar): boolean {
  const firstIndex = GENERATING_CYCLE.indexOf(ELEMENT_BY_STAR[firstStar]);
  const secondIndex = GENERATING_CYCLE.indexOf(ELEMENT_BY_STAR[secondStar]);
  const stepCount = getModulo(secondIndex - firstIndex, GENERATING_CYCLE.length);
  return stepCount === 2 || stepCount === 3;
}

/**
 * What speaks against a sector on one board, in the order of `AFFLICTIONS`.
 * @param personalStar `null` gives only the afflictions that hold for everyone.
 */
export function getAfflictions(
  board: NineStarBoard,
  directionIndex: number,
  personalStar: NineStar | null,
): Affliction[] {
  const star = getSectorStar(board, directionIndex);
  const oppositeStar = getSectorStar(board, directionIndex + BASE_STARS.length / 2);
  const branchBearingDeg = BRANCHES.indexOf(board.branch) * BRANCH_WIDTH_DEG;
  const isOppositeBranch = getDirectionIndex('nineStar', branchBearingDeg + 180) === directionIndex;

  const isPresent: Record<Affliction, boolean> = {
    goosatsu: star === FIVE_YELLOW_STAR,
    ankensatsu: oppositeStar === FIVE_YELLOW_STAR,
    saiha: isOppositeBranch && board.period === 'year',
    geppa: isOppositeBranch && board.period === 'month',
    honmeisatsu: star === personalStar,
    honmeitekisatsu: oppositeStar === personalStar,
    elementConflict: personalStar !== null && hasElementConflict(star, personalStar),
  };
  return AFFLICTIONS.filter((affliction) => isPresent[affliction]);
}
