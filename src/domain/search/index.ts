export { BUILDING_CHOKU } from './dayMarks';
export * from './ids';
export * from './monthHighlights';
export * from './periodTexts';
export {
  CAUTION_SCORE,
  getFavouredMarkScore,
  getPurposeRule,
  MIN_RANKED_SCORE,
  type PurposeRule,
} from './purposeRules';
export * from './quickPeriods';
export * from './searchFilters';
export * from './searchLuckyDays';
export * from './searchParameters';
export * from './searchPeriod';
