import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import {
  findMatchingFilter,
  getMonthGrid,
  getYearMonth,
  type DayFilter,
  type MonthIndex,
} from '@/domain/monthGrid';
import type { IsoDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSavedDays } from '@/store/savedDaysSlice';

import { DayCell } from './DayCell';
import { useGridLayout } from './useGridLayout';

interface MonthPageProps {
  monthIndex: MonthIndex;
  today: IsoDate;
  filters: readonly DayFilter[];
  onSelectDate(date: IsoDate): void;
}

/** No prop changes with the visible month, so a swipe renders only the page that enters the pager. */
export const MonthPage = memo(function MonthPage({
  monthIndex,
  today,
  filters,
  onSelectDate,
}: MonthPageProps) {
  const { colors } = useTheme();
  const layout = useGridLayout();
  const savedDays = useAppSelector(selectSavedDays);
  const savedDates = new Set(savedDays.map(({ date }) => date));

  return getMonthGrid(getYearMonth(monthIndex)).map((week, weekIndex) => (
    <View
      key={weekIndex}
      style={[styles.week, { height: layout.rowHeight, borderColor: colors.surfaceRaised }]}
    >
      {week.map((day, weekday) =>
        day === null ? (
          <View key={weekday} style={styles.blankCell} />
        ) : (
          <DayCell
            key={weekday}
            day={day}
            layout={layout}
            isToday={day.date === today}
            isSaved={savedDates.has(day.date)}
            matchingFilter={findMatchingFilter(day, filters)}
            onPress={onSelectDate}
          />
        ),
      )}
    </View>
  ));
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row', borderTopWidth: 1 },
  blankCell: { flex: 1 },
});
