export { ARTICLE_IDS, type ArticleId } from './catalog';
export * from './listing';
export * from './occurrences';
export * from './schedule';
export * from './season';
