import { getDateParts, type IsoDate, isSupportedYear } from '../time';
import type { ArticleId } from './catalog';
import { type ArticleOccurrence, getOccurrencesOfArticle, getOccurrenceStatus } from './occurrences';

export interface ArticleSchedule {
  /** The first occurrence of the selected year that has not ended, otherwise its last. */
  featuredOccurrence: ArticleOccurrence;
  /** Two consecutive years, one of them the selected year; only one from 2200. */
  years: { year: number; occurrences: ArticleOccurrence[] }[];
}

function findFeaturedOccurrence(articleId: ArticleId, year: number, today: IsoDate): ArticleOccurrence {
  return getOccurrencesOfArticle(articleId, year).reduce((featured, occurrence) =>
    getOccurrenceStatus(featured, today) === 'past' ? occurrence : featured,
  );
}

/** The year of the article's current or next occurrence; 2200 once its last one has ended. */
export function getUpcomingArticleYear(articleId: ArticleId, today: IsoDate): number {
  const { year } = getDateParts(today);
  const hasEnded = getOccurrenceStatus(findFeaturedOccurrence(articleId, year, today), today) === 'past';
  return hasEnded && isSupportedYear(year + 1) ? year + 1 : year;
}

/** Lists this year and next if `selectedYear` is either, otherwise `selectedYear` and the one after it. */
export function getArticleSchedule(
  articleId: ArticleId,
  selectedYear: number,
  today: IsoDate,
): ArticleSchedule {
  const currentYear = getDateParts(today).year;
  const firstYear = selectedYear === currentYear + 1 ? currentYear : selectedYear;
  return {
    featuredOccurrence: findFeaturedOccurrence(articleId, selectedYear, today),
    years: [firstYear, firstYear + 1]
      .filter(isSupportedYear)
      .map((year) => ({ year, occurrences: getOccurrencesOfArticle(articleId, year) })),
  };
}
