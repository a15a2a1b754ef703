import { getCyclicItem } from '../cycle';
import { getElementOffset, getElementRelation, getStrongElements, type ElementRelation } from './elements';
import {
  FIVE_ELEMENTS,
  MAIN_STARS,
  type FiveElement,
  type MainStar,
  type TransformableStar,
} from './identifiers';
import type { FortuneInputsByMethod } from './values';

/**
 * The combined reading compares its three systems on sanmeigaku's five instincts, each named by its
 * element: 木 principle, 火 expression, 土 care, 金 action, 水 inquiry.
 */
export interface InstinctComparison {
  sanmeigakuInstinct: FiveElement;
  ziweiStar: TransformableStar;
  ziweiInstinct: FiveElement;
  relation: ElementRelation;
  /** The instinct that generates or controls the other; with `relation` it identifies the pair. */
  sourceInstinct: FiveElement;
  /** Whose instinct is a strong element of the five-element balance. */
  balanceSupport: 'both' | 'sanmeigaku' | 'ziwei' | 'neither';
}

/** Classified by each star's traditional character, which can differ from the star's own element. */
// prettier-ignore
const ZIWEI_STAR_INSTINCTS: Record<TransformableStar, FiveElement> = {
  紫微: '木', 廉貞: '木', 天梁: '木',
  太陽: '火', 貪狼: '火', 文曲: '火',
  天同: '土', 天府: '土', 太陰: '土', 天相: '土', 左輔: '土', 右弼: '土',
  武曲: '金', 七殺: '金', 破軍: '金',
  天機: '水', 巨門: '水', 文昌: '水',
};

function getMainStarInstinct(star: MainStar): FiveElement {
  return getCyclicItem(FIVE_ELEMENTS, Math.floor(MAIN_STARS.indexOf(star) / 2));
}

function getBalanceSupport(
  supportsSanmeigaku: boolean,
  supportsZiwei: boolean,
): InstinctComparison['balanceSupport'] {
  if (supportsSanmeigaku) return supportsZiwei ? 'both' : 'sanmeigaku';
  return supportsZiwei ? 'ziwei' : 'neither';
}

/** Zi wei is represented by the life palace's first star, or without a birth time by the year's 化禄 star. */
export function compareInstincts(inputs: FortuneInputsByMethod['combined']): InstinctComparison {
  const ziweiStar =
    inputs.lifePalaceStars?.[0] ?? inputs.oppositePalaceStars?.[0] ?? inputs.transformedStars.化禄;
  const ziweiInstinct = ZIWEI_STAR_INSTINCTS[ziweiStar];
  const sanmeigakuInstinct = getMainStarInstinct(inputs.centerStar);
  const strongElements = getStrongElements(inputs.elementCounts);
  return {
    sanmeigakuInstinct,
    ziweiStar,
    ziweiInstinct,
    relation: getElementRelation(sanmeigakuInstinct, ziweiInstinct),
    sourceInstinct:
      getElementOffset(sanmeigakuInstinct, ziweiInstinct) <= 2 ? sanmeigakuInstinct : ziweiInstinct,
    balanceSupport: getBalanceSupport(
      strongElements.includes(sanmeigakuInstinct),
      strongElements.includes(ziweiInstinct),
    ),
  };
}
