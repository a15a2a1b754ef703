import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { YearField } from '@/components/almanac/YearField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getMonthIndex, getYearMonth, type MonthIndex } from '@/domain/monthGrid';
import { useFormats } from '@/hooks/useFormats';
import { SPACING } from '@/theme';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface MonthPickerSheetProps {
  monthIndex: MonthIndex;
  onSelect(monthIndex: MonthIndex): void;
  onClose(): void;
}

export function MonthPickerSheet({ monthIndex, onSelect, onClose }: MonthPickerSheetProps) {
  const { t } = useTranslation();
  const { formatShortMonth } = useFormats();
  const visibleMonth = getYearMonth(monthIndex);
  const [year, setYear] = useState<number | null>(visibleMonth.year);

  const selectMonth = (month: number) => {
    if (year !== null) onSelect(getMonthIndex({ year, month }));
    onClose();
  };

  return (
    <Sheet title={t('calendar.pickerTitle')} onClose={onClose}>
      <YearField initialYear={visibleMonth.year} onChange={setYear} />
      <View style={styles.months}>
        {MONTHS.map((month) => (
          <Button
            key={month}
            label={formatShortMonth(month)}
            appearance={year === visibleMonth.year && month === visibleMonth.month ? 'primary' : 'secondary'}
            isCompact
            disabled={year === null}
            style={styles.month}
            onPress={() => selectMonth(month)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  month: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: 0 },
});
