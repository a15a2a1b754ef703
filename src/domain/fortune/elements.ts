import { getCyclicItem, getModulo } from '../cycle';
import { STEMS, type Branch, type Stem } from '../sexagenary';
import { FIVE_ELEMENTS, type ElementCounts, type FiveElement } from './identifiers';

export type ElementRelation = 'equal' | 'generating' | 'controlling';

// prettier-ignore
const BRANCH_ELEMENTS: Record<Branch, FiveElement> = {
  子: '水', 丑: '土', 寅: '木', 卯: '木', 辰: '土', 巳: '火', 午: '火', 未: '土', 申: '金', 酉: '金', 戌: '土', 亥: '水',
};

export function getStemElement(stem: Stem): FiveElement {
  return getCyclicItem(FIVE_ELEMENTS, Math.floor(STEMS.indexOf(stem) / 2));
}

export function getBranchElement(branch: Branch): FiveElement {
  return BRANCH_ELEMENTS[branch];
}

export function isYangStem(stem: Stem): boolean {
  return STEMS.indexOf(stem) % 2 === 0;
}

/** Steps along the generating cycle, 0 to 4: 木 to 土 is 2. */
export function getElementOffset(from: FiveElement, to: FiveElement): number {
  return getModulo(FIVE_ELEMENTS.indexOf(to) - FIVE_ELEMENTS.indexOf(from), FIVE_ELEMENTS.length);
}

/** The order of the arguments does not matter. */
export function getElementRelation(first: FiveElement, second: FiveElement): ElementRelation {
  const offset = getElementOffset(first, second);
  if (offset === 0) return 'equal';
  return offset === 1 || offset === 4 ? 'generating' : 'controlling';
}

export function createElementCounts(): ElementCounts {
  return { 木: 0, 火: 0, 土: 0, 金: 0, 水: 0 };
}

/** The one or two most frequent elements; none when three or more share the lead. */
export function getStrongElements(counts: ElementCounts): FiveElement[] {
  const maxCount = Math.max(...Object.values(counts));
  const leadingElements = FIVE_ELEMENTS.filter((element) => counts[element] === maxCount);
  return leadingElements.length <= 2 ? leadingElements : [];
}

export function getMissingElements(counts: ElementCounts): FiveElement[] {
  return FIVE_ELEMENTS.filter((element) => counts[element] === 0);
}
