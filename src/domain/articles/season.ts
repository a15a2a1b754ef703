import { getSeason, getSolarYearMonth, type Season } from '../almanac';
import type { ArticleId } from './catalog';
import type { ArticleOccurrence } from './occurrences';

/** These fall on either side of a season's first day, so they take the season that haiku assigns them. */
const SEASON_OVERRIDES: Partial<Record<ArticleId, Season>> = {
  kyushogatsu: 'spring',
  hatsuuma: 'spring',
  tango: 'summer',
  inoko: 'winter',
  tokanya: 'winter',
  toriNoIchi: 'winter',
};

/** By the almanac's seasons, which start at risshun: Setsubun is in winter and Obon in autumn. */
export function getArticleSeason({ articleId, date }: ArticleOccurrence): Season {
  return SEASON_OVERRIDES[articleId] ?? getSeason(getSolarYearMonth(date).solarMonth);
}
