import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { rowStyle } from '@/components/ui/RowText';
import { TermText } from '@/components/ui/TermText';
import { Touchable } from '@/components/ui/Touchable';
import { getOccurrencesOnDate, type ArticleOccurrence } from '@/domain/articles';
import type { IsoDate } from '@/domain/time';
import { useArticleHeading } from '@/hooks/useArticleHeading';
import { useDeferredResult } from '@/hooks/useDeferredResult';
import { useOpenArticle } from '@/hooks/useOpenArticle';

/** A card of links to the articles of `date`, after the first paint. Renders nothing if there are none. */
export function ArticleLinks({ date }: { date: IsoDate }) {
  const occurrences = useDeferredResult(useCallback(() => getOccurrencesOnDate(date), [date]));
  if (occurrences === undefined || occurrences.length === 0) return null;

  return (
    <ListCard>
      {occurrences.map((occurrence) => (
        <ArticleLink key={occurrence.articleId} occurrence={occurrence} />
      ))}
    </ListCard>
  );
}

function ArticleLink({ occurrence }: { occurrence: ArticleOccurrence }) {
  const { t } = useTranslation();
  const { title, summary, spokenText } = useArticleHeading(occurrence.articleId);
  const openArticle = useOpenArticle();

  return (
    <Touchable
      label={`${t('drawer.Articles')}, ${spokenText}`}
      style={rowStyle}
      onPress={() => openArticle(occurrence)}
    >
      <Icon name="book-outline" color="accent" />
      <View style={styles.texts}>
        <TermText term={title} />
        <AppText variant="caption" color="textMuted">
          {summary}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
