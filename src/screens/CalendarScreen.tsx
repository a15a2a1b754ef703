import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayFilterChips } from '@/components/calendar/DayFilterChips';
import { MonthBar } from '@/components/calendar/MonthBar';
import { MonthHighlights } from '@/components/calendar/MonthHighlights';
import { MonthPager } from '@/components/calendar/MonthPager';
import { BadLinkScreen } from '@/components/faults/BadLinkScreen';
import { ActionIcon } from '@/components/ui/ActionIcon';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import {
  formatIsoMonth,
  getMonthIndex,
  getYearMonth,
  parseIsoMonth,
  type DayFilter,
  type MonthIndex,
} from '@/domain/monthGrid';
import { getDateParts, MAX_YEAR, MIN_YEAR, type IsoDate } from '@/domain/time';
import { useToday } from '@/hooks/useToday';
import type { DrawerRouteProps } from '@/types/routes';

/** The route's `month` is the only record of the visible month, so a link and a swipe change it alike. */
export function CalendarScreen({ route, navigation }: DrawerRouteProps<'Calendar'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [filters, setFilters] = useState<readonly DayFilter[]>([]);

  const showMonth = useCallback(
    (monthIndex: MonthIndex) => navigation.setParams({ month: formatIsoMonth(getYearMonth(monthIndex)) }),
    [navigation],
  );
  const openDay = useCallback((date: IsoDate) => navigation.navigate('DayDetail', { date }), [navigation]);

  const currentMonth = getDateParts(today);
  const parsedMonth = parseIsoMonth(route.params?.month ?? formatIsoMonth(currentMonth));
  if (parsedMonth.status !== 'valid') {
    const message = t(`calendar.badLink.${parsedMonth.status}`, { minYear: MIN_YEAR, maxYear: MAX_YEAR });
    return <BadLinkScreen message={message} />;
  }
  const { yearMonth } = parsedMonth;
  const monthIndex = getMonthIndex(yearMonth);

  const actions = (
    <>
      <ActionIcon
        icon="search"
        label={t('calendar.openSearch')}
        color="accent"
        onPress={() => navigation.navigate('LuckyDaySearch')}
      />
      <ActionIcon
        icon="bookmarks-outline"
        label={t('calendar.openSavedDays')}
        color="accent"
        onPress={() => navigation.navigate('SavedDays')}
      />
    </>
  );

  return (
    <Screen header={{ title: t('drawer.Calendar'), leading: 'menu', actions }}>
      {/* The month picker is a child of this scroll view, which would otherwise take its first tap. */}
      <ScrollContent keyboardShouldPersistTaps="handled">
        <MonthBar
          monthIndex={monthIndex}
          currentMonthIndex={getMonthIndex(currentMonth)}
          onChange={showMonth}
        />
        <DayFilterChips yearMonth={yearMonth} filters={filters} onChange={setFilters} />
        <MonthPager
          monthIndex={monthIndex}
          today={today}
          filters={filters}
          onChangeMonth={showMonth}
          onSelectDate={openDay}
        />
        <MonthHighlights yearMonth={yearMonth} />
      </ScrollContent>
    </Screen>
  );
}
