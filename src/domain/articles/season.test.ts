import { MAX_YEAR, MIN_YEAR } from '../time';
import { ARTICLE_DATE_RULES, type ArticleId } from './catalog';
import { getArticleOccurrences, getOccurrencesOfArticle } from './occurrences';
import { getArticleSeason } from './season';

function getSeasons(articleId: ArticleId, year: number): string[] {
  return getOccurrencesOfArticle(articleId, year).map(getArticleSeason);
}

describe('getArticleSeason', () => {
  it.each<[ArticleId, string]>([
    ['setsubun', 'winter'],
    ['risshun', 'spring'],
    ['tango', 'summer'],
    ['obon', 'autumn'],
  ])('puts %s in %s', (articleId, expectedSeason) => {
    expect(getSeasons(articleId, 2026)).toEqual([expectedSeason]);
  });

  it('follows the date of an article that is kept twice a year', () => {
    expect(getSeasons('koromogae', 2025)).toEqual(['summer', 'autumn']);
  });

  it('gives each date rule one season in every year', () => {
    const articleSeasonPairs = new Set<string>();
    for (let year = MIN_YEAR; year <= MAX_YEAR; year += 1) {
      for (const occurrence of getArticleOccurrences(year)) {
        articleSeasonPairs.add(`${occurrence.articleId} ${getArticleSeason(occurrence)}`);
      }
    }
    expect(articleSeasonPairs.size).toBe(Object.values(ARTICLE_DATE_RULES).flat().length);
  });
});
