import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TermText } from '@/components/ui/TermText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { ArticleOccurrence } from '@/domain/articles';
import { getDateParts } from '@/domain/time';
import { useArticleHeading } from '@/hooks/useArticleHeading';
import { useFormats } from '@/hooks/useFormats';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { RADII, SIZES, SPACING } from '@/theme';

/** A muted, single-line list entry for an occurrence that has ended. */
export function PastOccurrenceRow({ occurrence }: { occurrence: ArticleOccurrence }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateWithWeekday } = useFormats();
  const { title, spokenText } = useArticleHeading(occurrence.articleId);
  const openArticle = useOpenArticle();

  return (
    <Touchable
      label={[formatDateWithWeekday(occurrence.date), spokenText, t('articles.status.past')].join(', ')}
      style={[styles.row, { borderColor: colors.surfaceRaised }]}
      onPress={() => openArticle(occurrence)}
    >
      <AppText variant="term" color="textMuted" align="center" style={styles.day}>
        {getDateParts(occurrence.date).day}
      </AppText>
      <View style={styles.title}>
        <TermText term={title} variant="body" color="textMuted" />
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.card - 1,
    paddingVertical: SPACING.tight,
    borderWidth: 1,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  day: { minWidth: 36 },
  title: { flex: 1 },
});
