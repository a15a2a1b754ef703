export * from './charts';
export * from './dailyThemes';
export {
  type ElementRelation,
  getBranchElement,
  getMissingElements,
  getStemElement,
  getStrongElements,
} from './elements';
export {
  type DatePillars,
  type FourPillars,
  type FourPillarsChart,
  getFourPillarsChart,
} from './fourPillars';
export * from './identifiers';
export * from './inputs';
export * from './instincts';
export * from './nameAnalysis';
export * from './numerology';
export * from './sanmeigaku';
export { getMainStar } from './sanmeigakuStars';
export * from './signs';
export type { StrokeTable } from './strokes';
export * from './values';
export * from './ziwei';
export * from './ziweiPlacement';
export { type Bureau, TRANSFORMED_STARS } from './ziweiTables';
