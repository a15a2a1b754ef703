// Custom, not fact: what each mark is commonly said to suit.
import type { DayMark, Purpose } from './ids';

export interface PurposeRule {
  favoured: readonly DayMark[];
  cautions: readonly DayMark[];
  exclusions: readonly DayMark[];
}

const COMMON_RULE: PurposeRule = {
  favoured: ['tenshanichi', 'taian', 'ichiryu'],
  cautions: ['jushi', 'jisshi'],
  exclusions: ['fujoju'],
};

// prettier-ignore
const PURPOSE_RULES: Record<Purpose, PurposeRule> = {
  wedding:  { favoured: ['tomobiki', 'boso', 'tenon'],            cautions: ['shakko', 'tigerDay'],               exclusions: ['butsumetsu'] },
  moving:   { favoured: ['daimyo'],                               cautions: ['butsumetsu', 'shakko', 'sanrinbo'], exclusions: [] },
  business: { favoured: ['kinoeNe', 'tigerDay'],                  cautions: ['butsumetsu'],                       exclusions: [] },
  wallet:   { favoured: ['tigerDay', 'snakeDay', 'tsuchinotoMi'], cautions: ['butsumetsu'],                       exclusions: [] },
  building: { favoured: ['tomobiki', 'buildingChoku'],            cautions: ['butsumetsu', 'shakko'],             exclusions: ['sanrinbo', 'doyo'] },
  travel:   { favoured: ['tigerDay', 'daimyo', 'tomobiki'],       cautions: ['butsumetsu', 'shakko'],             exclusions: [] },
  shrine:   { favoured: ['kamiyoshi', 'kishuku'],                 cautions: [],                                   exclusions: [] },
};

const MAJOR_MARK_SCORES: Partial<Record<DayMark, number>> = { tenshanichi: 6, taian: 4, ichiryu: 2 };

export const CAUTION_SCORE = -1;
export const MIN_RANKED_SCORE = 2;

/** The rule of `purpose`, joined with the rule that every purpose shares. */
export function getPurposeRule(purpose: Purpose): PurposeRule {
  const { favoured, cautions, exclusions } = PURPOSE_RULES[purpose];
  return {
    favoured: [...COMMON_RULE.favoured, ...favoured],
    cautions: [...cautions, ...COMMON_RULE.cautions],
    exclusions: [...COMMON_RULE.exclusions, ...exclusions],
  };
}

export function getFavouredMarkScore(mark: DayMark): number {
  return MAJOR_MARK_SCORES[mark] ?? 1;
}

export function getScore(reasons: readonly DayMark[], cautions: readonly DayMark[]): number {
  return reasons.reduce((sum, mark) => sum + getFavouredMarkScore(mark), cautions.length * CAUTION_SCORE);
}
