import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NextArticleCard } from '@/components/articles/NextArticleCard';
import { OccurrenceList } from '@/components/articles/OccurrenceList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { getArticleMonthsOfYear, getCurrentArticleMonths } from '@/domain/articles';
import { getDateParts } from '@/domain/time';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme';

const RANGES = ['current', 'year'] as const;

export function ArticlesScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState<(typeof RANGES)[number]>('current');
  const months =
    range === 'current' ? getCurrentArticleMonths(today) : getArticleMonthsOfYear(getDateParts(today).year);

  return (
    <Screen header={{ title: t('drawer.Articles'), leading: 'menu' }}>
      <OccurrenceList
        months={months}
        today={today}
        header={
          <View style={styles.header}>
            <NextArticleCard today={today} />
            <SegmentedButtons
              label={t('articles.range.label')}
              options={RANGES.map((value) => ({ value, label: t(`articles.range.${value}`) }))}
              value={range}
              onChange={(value) => setRange(value)}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
