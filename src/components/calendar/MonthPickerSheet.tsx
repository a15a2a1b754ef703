import { useTranslation } from 'react-i18next';

import { MonthPicker } from '@/components/almanac/MonthPicker';
import { Sheet } from '@/components/ui/Sheet';
import { getMonthIndex, getYearMonth, type MonthIndex } from '@/domain/monthGrid';

interface MonthPickerSheetProps {
  monthIndex: MonthIndex;
  onSelect(monthIndex: MonthIndex): void;
  onClose(): void;
}

export function MonthPickerSheet({ monthIndex, onSelect, onClose }: MonthPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('calendar.pickerTitle')} onClose={onClose}>
      <MonthPicker
        selectedMonth={getYearMonth(monthIndex)}
        onSelect={(yearMonth) => {
          onSelect(getMonthIndex(yearMonth));
          onClose();
        }}
      />
    </Sheet>
  );
}
