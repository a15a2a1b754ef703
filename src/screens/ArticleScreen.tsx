import { useTranslation } from 'react-i18next';

import { ArticleContent } from '@/components/articles/ArticleContent';
import { BadLinkScreen } from '@/components/faults/BadLinkScreen';
import { Screen } from '@/components/ui/Screen';
import { ARTICLE_IDS, getUpcomingArticleYear } from '@/domain/articles';
import { isOneOf } from '@/domain/isOneOf';
import { parseYear } from '@/domain/parseYear';
import { MAX_YEAR, MIN_YEAR } from '@/domain/time';
import { useToday } from '@/hooks/useToday';
import type { StackRouteProps } from '@/types/routes';

export function ArticleScreen({ route }: StackRouteProps<'Article'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { articleId, year: yearText } = route.params;

  if (!isOneOf(ARTICLE_IDS, articleId)) return <BadLinkScreen message={t('articles.badLink.articleId')} />;

  // A query parameter that a link repeats arrives as an array.
  const year =
    yearText === undefined ? getUpcomingArticleYear(articleId, today) : parseYear(String(yearText));
  if (year === null) {
    return <BadLinkScreen message={t('articles.badLink.year', { minYear: MIN_YEAR, maxYear: MAX_YEAR })} />;
  }

  return (
    <Screen header={{ title: t('drawer.Articles'), leading: 'back' }}>
      <ArticleContent key={articleId} articleId={articleId} year={year} today={today} />
    </Screen>
  );
}
