import { memoizeBounded } from '../boundedCache';
import { assertSupportedDate, assertSupportedYear, getDateParts, type IsoDate } from '../time';
import { ARTICLE_DATE_RULES, ARTICLE_IDS, type ArticleId } from './catalog';
import { resolveDateRule } from './dateRule';

export interface ArticleOccurrence {
  articleId: ArticleId;
  date: IsoDate;
  /** Inclusive, and in the same year as `date`. Only a period has one. */
  endDate?: IsoDate;
}

/** A period is `today` on its first date and `underWay` on the others. */
export type OccurrenceStatus = 'past' | 'underWay' | 'today' | 'upcoming';

const CACHED_YEAR_COUNT = 4;

function compareOccurrences(first: ArticleOccurrence, second: ArticleOccurrence): number {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return ARTICLE_IDS.indexOf(first.articleId) - ARTICLE_IDS.indexOf(second.articleId);
}

/** One article's occurrences in `year`, in date order; there is always at least one. */
export function getOccurrencesOfArticle(articleId: ArticleId, year: number): ArticleOccurrence[] {
  assertSupportedYear(year);
  return ARTICLE_DATE_RULES[articleId]
    .flatMap((rule) => resolveDateRule(rule, year))
    .map(({ startDate: date, endDate }) =>
      endDate === date ? { articleId, date } : { articleId, date, endDate },
    );
}

/** Every article's occurrences in `year`, in date order. */
export const getArticleOccurrences = memoizeBounded(
  CACHED_YEAR_COUNT,
  (year: number): readonly ArticleOccurrence[] =>
    ARTICLE_IDS.flatMap((articleId) => getOccurrencesOfArticle(articleId, year)).sort(compareOccurrences),
);

export function getOccurrenceStatus(
  { date, endDate = date }: ArticleOccurrence,
  today: IsoDate,
): OccurrenceStatus {
  if (date === today) return 'today';
  if (date > today) return 'upcoming';
  return endDate < today ? 'past' : 'underWay';
}

/** The occurrences that start on `date`, then the periods that are under way on it. */
export function getOccurrencesOnDate(date: IsoDate): ArticleOccurrence[] {
  assertSupportedDate(date);
  const occurrences = getArticleOccurrences(getDateParts(date).year);
  return [
    ...occurrences.filter((occurrence) => getOccurrenceStatus(occurrence, date) === 'today'),
    ...occurrences.filter((occurrence) => getOccurrenceStatus(occurrence, date) === 'underWay'),
  ];
}
