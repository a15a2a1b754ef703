import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';
import type { DateRange } from '@/domain/almanac';
import { hasActiveFilter, NO_FILTERS, type Purpose } from '@/domain/search';
import { useLuckyDays } from '@/hooks/useLuckyDays';
import { SPACING } from '@/theme';

import { ExcludedDaysCard } from './ExcludedDaysCard';
import { FilterSheet } from './FilterSheet';
import { NoResults } from './NoResults';
import { PeriodSheet } from './PeriodSheet';
import { RankedDayCard } from './RankedDayCard';
import { ResultsHeading } from './ResultsHeading';
import { RulesSheet } from './RulesSheet';
import { SearchControls } from './SearchControls';

/** The excluded tenshanichi follow this many ranked days, so that both the answer and the gaps show early. */
const LEADING_DAY_COUNT = 3;

interface LuckyDaySearchProps {
  initialPurpose: Purpose;
  initialPeriod: DateRange;
}

export function LuckyDaySearch({ initialPurpose, initialPeriod }: LuckyDaySearchProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [purpose, setPurpose] = useState(initialPurpose);
  const [period, setPeriod] = useState(initialPeriod);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [openSheet, setOpenSheet] = useState<'period' | 'filters' | 'rules' | null>(null);
  const result = useLuckyDays(purpose, period, filters);
  const rankedDays = result?.rankedDays ?? [];
  const closeSheet = () => setOpenSheet(null);

  const header = (
    <View style={styles.header}>
      <SearchControls
        purpose={purpose}
        period={period}
        filters={filters}
        onChangePurpose={setPurpose}
        onOpenPeriod={() => setOpenSheet('period')}
        onOpenFilters={() => setOpenSheet('filters')}
      />
      {result ? (
        <>
          <ResultsHeading
            dayCount={rankedDays.length}
            period={period}
            onOpenRules={() => setOpenSheet('rules')}
          />
          {rankedDays.slice(0, LEADING_DAY_COUNT).map((day, index) => (
            <RankedDayCard key={day.date} day={day} rank={index + 1} />
          ))}
          <ExcludedDaysCard days={result.excludedTenshanichi} />
          {rankedDays.length === 0 && (
            <NoResults
              isFiltered={hasActiveFilter(filters)}
              onClearFilters={() => setFilters(NO_FILTERS)}
              onOpenPeriod={() => setOpenSheet('period')}
            />
          )}
        </>
      ) : (
        <ActivityIndicator aria-label={t('search.results.searching')} color={colors.textMuted} />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={rankedDays.slice(LEADING_DAY_COUNT)}
        keyExtractor={({ date }) => date}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <RankedDayCard day={item} rank={LEADING_DAY_COUNT + index + 1} />
          </View>
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingBottom: insets.bottom + SPACING.gap,
        }}
      />
      {openSheet === 'period' && <PeriodSheet period={period} onChange={setPeriod} onClose={closeSheet} />}
      {openSheet === 'filters' && (
        <FilterSheet purpose={purpose} filters={filters} onChange={setFilters} onClose={closeSheet} />
      )}
      {openSheet === 'rules' && <RulesSheet purpose={purpose} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.gap, gap: SPACING.gap },
  item: { paddingBottom: SPACING.gap },
});
