import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { getArticleSchedule, type ArticleId } from '@/domain/articles';
import { getDateParts, type IsoDate } from '@/domain/time';
import { useFormats } from '@/hooks/useFormats';
import { useOccurrenceLabels } from '@/hooks/useOccurrenceLabels';
import type { ArticleTab } from '@/types/articleTexts';

import { ArticleCover } from './ArticleCover';
import { ArticleDates } from './ArticleDates';
import { ArticleText } from './ArticleText';
import { SetsubunEhoCard } from './SetsubunEhoCard';

const TABS: readonly ArticleTab[] = ['origin', 'customs'];

interface ArticleContentProps {
  articleId: ArticleId;
  year: number;
  today: IsoDate;
}

export function ArticleContent({ articleId, year, today }: ArticleContentProps) {
  const { t } = useTranslation();
  const { formatYear } = useFormats();
  const [selectedTab, setSelectedTab] = useState<ArticleTab>('origin');
  // The text loads and renders in the background, so that no tap waits for it.
  const renderedTab = useDeferredValue<ArticleTab | null>(selectedTab, null);

  const { featuredOccurrence, years } = useMemo(
    () => getArticleSchedule(articleId, year, today),
    [articleId, year, today],
  );
  const { status, statusLabel, dateLabel } = useOccurrenceLabels(featuredOccurrence, today);
  const isCurrentYear = year === getDateParts(today).year;

  return (
    <ScrollContent>
      <ArticleCover
        occurrence={featuredOccurrence}
        tagLabel={isCurrentYear && status !== 'past' ? statusLabel : formatYear(year)}
        caption={dateLabel}
        titleRole="heading"
      />
      {articleId === 'setsubun' && <SetsubunEhoCard year={year} />}
      <SegmentedButtons
        role="tab"
        label={t('articles.tabs.label')}
        options={TABS.map((tab) => ({ value: tab, label: t(`articles.tabs.${tab}`) }))}
        value={selectedTab}
        onChange={(tab) => setSelectedTab(tab)}
      />
      {renderedTab !== null && (
        <>
          <ArticleText articleId={articleId} tab={renderedTab} />
          <ArticleDates years={years} today={today} />
        </>
      )}
    </ScrollContent>
  );
}
