import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getOccurrenceStatus, type ArticleMonth, type ArticleOccurrence } from '@/domain/articles';
import { getDateParts, type IsoDate, type YearMonth } from '@/domain/time';
import { SPACING } from '@/theme';

import { MonthHeading } from './MonthHeading';
import { OccurrenceCard } from './OccurrenceCard';
import { PastOccurrenceRow } from './PastOccurrenceRow';

type Row = { key: string; yearMonth: YearMonth } & (
  { kind: 'month' } | { kind: 'past' | 'pending'; occurrence: ArticleOccurrence }
);

interface OccurrenceListProps {
  months: ArticleMonth[];
  today: IsoDate;
  header: ReactElement;
}

function createRows({ occurrences, ...yearMonth }: ArticleMonth, today: IsoDate): Row[] {
  const occurrenceRows = occurrences.map((occurrence): Row => ({
    key: `${occurrence.date} ${occurrence.articleId}`,
    kind: getOccurrenceStatus(occurrence, today) === 'past' ? 'past' : 'pending',
    yearMonth,
    occurrence,
  }));
  return [{ key: `${yearMonth.year}-${yearMonth.month}`, kind: 'month', yearMonth }, ...occurrenceRows];
}

function RowContent({ row, today }: { row: Row; today: IsoDate }) {
  if (row.kind === 'month') return <MonthHeading yearMonth={row.yearMonth} />;
  if (row.kind === 'past') return <PastOccurrenceRow occurrence={row.occurrence} />;
  const isFromEarlierMonth = getDateParts(row.occurrence.date).month !== row.yearMonth.month;
  return <OccurrenceCard occurrence={row.occurrence} today={today} isMonthVisible={isFromEarlierMonth} />;
}

export function OccurrenceList({ months, today, header }: OccurrenceListProps) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={months.flatMap((month) => createRows(month, today))}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <RowContent row={item} today={today} />
        </View>
      )}
      ListHeaderComponent={header}
      // By default the list would scroll the header away to follow a row when `months` changes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.gutter,
        paddingBottom: insets.bottom + SPACING.gutter,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 10 },
});
