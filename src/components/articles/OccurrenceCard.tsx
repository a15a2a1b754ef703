import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateCard } from '@/components/almanac/DateCard';
import { AppText } from '@/components/ui/AppText';
import { RubyText } from '@/components/ui/RubyText';
import type { ArticleOccurrence } from '@/domain/articles';
import type { IsoDate } from '@/domain/time';
import { useArticleHeading } from '@/hooks/useArticleHeading';
import { useFormats } from '@/hooks/useFormats';
import { useOccurrenceLabels } from '@/hooks/useOccurrenceLabels';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { SPACING } from '@/theme';

import { OccurrenceStatusText } from './OccurrenceStatusText';

interface OccurrenceCardProps {
  occurrence: ArticleOccurrence;
  today: IsoDate;
  /** For a period that is listed under a later month than its first date's. */
  isMonthVisible: boolean;
}

/** A list entry for an occurrence that has not ended. */
export function OccurrenceCard({ occurrence, today, isMonthVisible }: OccurrenceCardProps) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormats();
  const { title, summary, spokenText } = useArticleHeading(occurrence.articleId);
  const { status, statusLabel } = useOccurrenceLabels(occurrence, today);
  const openArticle = useOpenArticle();
  const endLabel = occurrence.endDate && t('articles.until', { date: formatMonthDay(occurrence.endDate) });

  return (
    <DateCard
      date={occurrence.date}
      description={[spokenText, endLabel, statusLabel].filter(Boolean).join(', ')}
      isMonthVisible={isMonthVisible}
      trailing={false}
      onPress={() => openArticle(occurrence)}
    >
      <View style={styles.titleRow}>
        <RubyText variant="term">{title.ruby}</RubyText>
        <OccurrenceStatusText status={status} label={statusLabel} />
      </View>
      {title.gloss !== undefined && <AppText variant="captionBold">{title.gloss}</AppText>}
      <AppText variant="caption" color="textMuted">
        {summary}
      </AppText>
      {endLabel !== undefined && <AppText variant="caption">{endLabel}</AppText>}
    </DateCard>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.tight,
    rowGap: 4,
  },
});
