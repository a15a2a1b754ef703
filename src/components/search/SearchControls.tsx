import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DropdownButton } from '@/components/ui/DropdownButton';
import { ChipGroup, FilterChip } from '@/components/ui/FilterChip';
import type { DateRange } from '@/domain/almanac';
import { isSamePeriod, listQuickPeriods, PURPOSES, type Purpose, type SearchFilters } from '@/domain/search';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme';

interface SearchControlsProps {
  purpose: Purpose;
  period: DateRange;
  filters: SearchFilters;
  onChangePurpose(purpose: Purpose): void;
  onOpenPeriod(): void;
  onOpenFilters(): void;
}

/** The purposes, and the period and filters as buttons that state the current choice. */
export function SearchControls({
  purpose,
  period,
  filters,
  onChangePurpose,
  onOpenPeriod,
  onOpenFilters,
}: SearchControlsProps) {
  const { t } = useTranslation();
  const { formatList, formatShortWeekday } = useFormats();
  const quickPeriod = listQuickPeriods(useToday()).find((candidate) => isSamePeriod(candidate, period));
  const filterLabels = [
    ...(filters.dayType === 'any' ? [] : [t(`search.filters.dayTypes.${filters.dayType}`)]),
    ...filters.weekdays.map(formatShortWeekday),
    ...(filters.excludesCautions ? [t('search.filters.withoutCautions')] : []),
    ...(filters.excludesTenchusatsu ? [t('search.filters.withoutTenchusatsu')] : []),
  ];

  return (
    <View style={styles.controls}>
      <ChipGroup>
        {PURPOSES.map((option) => (
          <FilterChip
            key={option}
            label={t(`search.purposes.${option}`)}
            role="radio"
            isSelected={option === purpose}
            onPress={() => onChangePurpose(option)}
          />
        ))}
      </ChipGroup>
      <View style={styles.buttons}>
        <DropdownButton
          label={t('search.period.title')}
          value={quickPeriod ? t(`search.period.quick.${quickPeriod.id}`) : t('search.period.custom')}
          icon="calendar-outline"
          backgroundColor="surface"
          style={styles.button}
          onPress={onOpenPeriod}
        />
        <DropdownButton
          label={t('search.filters.title')}
          value={formatList(filterLabels) || t('search.filters.none')}
          icon="options-outline"
          backgroundColor={filterLabels.length > 0 ? 'accentSurface' : 'surface'}
          style={styles.button}
          onPress={onOpenFilters}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.tight },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  button: { flexGrow: 1, maxWidth: '100%', paddingVertical: 4, justifyContent: 'center' },
});
