import {
  addMonths,
  assertSupportedDate,
  getDateParts,
  type IsoDate,
  isSupportedDate,
  type YearMonth,
} from '../time';
import { type ArticleOccurrence, getArticleOccurrences, getOccurrenceStatus } from './occurrences';

export interface ArticleMonth extends YearMonth {
  /** In date order. */
  occurrences: ArticleOccurrence[];
}

function getArticleMonth({ year, month }: YearMonth): ArticleMonth {
  const occurrences = getArticleOccurrences(year).filter(({ date }) => getDateParts(date).month === month);
  return { year, month, occurrences };
}

/** The twelve months of `year`. A period is listed in the month of its first date. */
export function getArticleMonthsOfYear(year: number): ArticleMonth[] {
  return Array.from({ length: 12 }, (_, index) => getArticleMonth({ year, month: index + 1 }));
}

/**
 * The month of `today` and the next one, which December 2200 lacks. The first includes its past occurrences,
 * and any period from an earlier month that is still under way.
 */
export function getCurrentArticleMonths(today: IsoDate): ArticleMonth[] {
  assertSupportedDate(today);
  const { year, month } = getDateParts(today);
  const occurrences = getArticleOccurrences(year).filter(
    (occurrence) =>
      getDateParts(occurrence.date).month === month || getOccurrenceStatus(occurrence, today) === 'underWay',
  );
  const currentMonth = { year, month, occurrences };
  const nextMonthDate = addMonths(today, 1);
  return isSupportedDate(nextMonthDate)
    ? [currentMonth, getArticleMonth(getDateParts(nextMonthDate))]
    : [currentMonth];
}

/** The first occurrence that starts on or after `today`. Ōmisoka ends each year, so it is in the same year. */
export function getNextOccurrence(today: IsoDate): ArticleOccurrence {
  assertSupportedDate(today);
  const occurrence = getArticleOccurrences(getDateParts(today).year).find(({ date }) => date >= today);
  if (occurrence === undefined) {
    throw new RangeError(`no article starts between today "${today}" and the end of its year`);
  }
  return occurrence;
}
