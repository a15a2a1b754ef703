import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { YearMonth } from '@/domain/time';
import { useFormats } from '@/hooks/useFormats';
import { SPACING } from '@/theme';

import { YearField } from './YearField';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface MonthPickerProps {
  selectedMonth: YearMonth;
  onSelect(yearMonth: YearMonth): void;
}

/** A year and its twelve months, as the content of a `Sheet`. */
export function MonthPicker({ selectedMonth, onSelect }: MonthPickerProps) {
  const { formatShortMonth } = useFormats();
  const [year, setYear] = useState<number | null>(selectedMonth.year);

  return (
    <>
      <YearField initialYear={selectedMonth.year} onChange={setYear} />
      <View style={styles.months}>
        {MONTHS.map((month) => (
          <Button
            key={month}
            label={formatShortMonth(month)}
            appearance={
              year === selectedMonth.year && month === selectedMonth.month ? 'primary' : 'secondary'
            }
            isCompact
            disabled={year === null}
            style={styles.month}
            onPress={() => year !== null && onSelect({ year, month })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  month: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: 0 },
});
