import type { Branch, Stem } from '../sexagenary';

interface HiddenStems {
  /** Each stem with the last day count at which it applies. */
  early: readonly (readonly [Stem, number])[];
  principal: Stem;
}

/** 二十八元. */
// prettier-ignore
const HIDDEN_STEMS: Record<Branch, HiddenStems> = {
  子: { early: [], principal: '癸' },
  丑: { early: [['癸', 9], ['辛', 12]], principal: '己' },
  寅: { early: [['戊', 7], ['丙', 14]], principal: '甲' },
  卯: { early: [], principal: '乙' },
  辰: { early: [['乙', 9], ['癸', 12]], principal: '戊' },
  巳: { early: [['戊', 5], ['庚', 14]], principal: '丙' },
  午: { early: [['己', 19]], principal: '丁' },
  未: { early: [['丁', 9], ['乙', 12]], principal: '己' },
  申: { early: [['戊', 10], ['壬', 13]], principal: '庚' },
  酉: { early: [], principal: '辛' },
  戌: { early: [['辛', 9], ['丁', 12]], principal: '戊' },
  亥: { early: [['甲', 12]], principal: '壬' },
};

/** @param dayCount Days since the date of the month's sectional term; 0 on that date. */
export function getHiddenStem(branch: Branch, dayCount: number): Stem {
  const { early, principal } = HIDDEN_STEMS[branch];
  return early.find(([, lastDayCount]) => dayCount <= lastDayCount)?.[0] ?? principal;
}

export function getAllHiddenStems(branch: Branch): Stem[] {
  const { early, principal } = HIDDEN_STEMS[branch];
  return [...early.map(([stem]) => stem), principal];
}
