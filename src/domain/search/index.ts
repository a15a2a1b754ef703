export { BUILDING_CHOKU } from './dayMarks';
export * from './ids';
export * from './monthHighlights';
export { getPurposeRule, type PurposeRule } from './purposeRules';
export * from './searchLuckyDays';
