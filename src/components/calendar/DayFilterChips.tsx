import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlagDot } from '@/components/almanac/FlagDot';
import { ChipGroup, FilterChip } from '@/components/ui/FilterChip';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { countMatchingDays, DAY_FILTERS, type DayFilter } from '@/domain/monthGrid';
import type { YearMonth } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDayMarkLabel } from '@/hooks/useDayMarkLabel';
import { useFormats } from '@/hooks/useFormats';

interface DayFilterChipsProps {
  yearMonth: YearMonth;
  /** In the order of `DAY_FILTERS`. */
  filters: readonly DayFilter[];
  onChange(filters: readonly DayFilter[]): void;
}

/** Also the legend of the grid's dots. */
export function DayFilterChips({ yearMonth, filters, onChange }: DayFilterChipsProps) {
  const { t } = useTranslation();
  const getMarkLabel = useDayMarkLabel();
  // Two labels are shortened, so that the English chips fit two rows.
  const getLabel = (filter: DayFilter) =>
    filter === 'tigerDay' || filter === 'snakeDay' ? t(`calendar.chips.${filter}`) : getMarkLabel(filter);

  const toggleFilter = (toggledFilter: DayFilter) =>
    onChange(
      DAY_FILTERS.filter((filter) =>
        filter === toggledFilter ? !filters.includes(filter) : filters.includes(filter),
      ),
    );

  return (
    <View style={styles.container}>
      <ChipGroup>
        {DAY_FILTERS.map((filter) => (
          <FilterChip
            key={filter}
            label={getLabel(filter)}
            isSelected={filters.includes(filter)}
            marker={filter !== 'taian' && <FlagDot flag={filter} />}
            onPress={() => toggleFilter(filter)}
          />
        ))}
      </ChipGroup>
      {filters.length > 0 && <MatchCount yearMonth={yearMonth} filters={filters} />}
    </View>
  );
}

function MatchCount({ yearMonth, filters }: Omit<DayFilterChipsProps, 'onChange'>) {
  const { t } = useTranslation();
  const { formatMonth } = useFormats();
  const month = formatMonth(yearMonth.month);
  const dayCount = countMatchingDays(yearMonth, filters);
  const message =
    dayCount === 0 ? t('calendar.noMatch', { month }) : t('calendar.matchCount', { month, dayCount });
  useAnnouncement(message);
  return <InlineMessage kind="info">{message}</InlineMessage>;
}

const styles = StyleSheet.create({
  container: { gap: 4 },
});
