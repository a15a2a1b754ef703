import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { getNextOccurrence } from '@/domain/articles';
import type { IsoDate } from '@/domain/time';
import { useArticleHeading } from '@/hooks/useArticleHeading';
import { useOccurrenceLabels } from '@/hooks/useOccurrenceLabels';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { RADII } from '@/theme';

import { ArticleCover } from './ArticleCover';

export function NextArticleCard({ today }: { today: IsoDate }) {
  const { t } = useTranslation();
  const occurrence = getNextOccurrence(today);
  const { spokenText } = useArticleHeading(occurrence.articleId);
  const { statusLabel, dateLabel } = useOccurrenceLabels(occurrence, today);
  const openArticle = useOpenArticle();

  return (
    <Touchable
      label={[t('articles.next'), spokenText, dateLabel, statusLabel].join(', ')}
      style={styles.card}
      onPress={() => openArticle(occurrence)}
    >
      <ArticleCover occurrence={occurrence} tagLabel={statusLabel} caption={dateLabel} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
});
