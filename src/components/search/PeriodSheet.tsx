import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthPicker } from '@/components/almanac/MonthPicker';
import { Button } from '@/components/ui/Button';
import { ChipGroup, FilterChip } from '@/components/ui/FilterChip';
import { FormSheet } from '@/components/ui/FormSheet';
import { InlineMessage } from '@/components/ui/InlineMessage';
import type { DateRange } from '@/domain/almanac';
import {
  formatPeriodTexts,
  isSamePeriod,
  listQuickPeriods,
  setPeriodMonth,
  validatePeriod,
  validatePeriodDate,
  type PeriodField,
} from '@/domain/search';
import { getDateParts } from '@/domain/time';
import { SEARCH_LIMITS, useSearchErrorMessage } from '@/hooks/useSearchErrorMessage';
import { useToday } from '@/hooks/useToday';

import { PeriodDateField } from './PeriodDateField';

const FIELDS: readonly PeriodField[] = ['startDate', 'endDate'];

interface PeriodSheetProps {
  period: DateRange;
  onChange(period: DateRange): void;
  onClose(): void;
}

/** However the sheet closes, valid dates apply; invalid ones are discarded only after a question. */
export function PeriodSheet({ period, onChange, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const getErrorMessage = useSearchErrorMessage();
  const [texts, setTexts] = useState(() => formatPeriodTexts(period));
  const [isTyping, setIsTyping] = useState(false);
  const [pickerField, setPickerField] = useState<PeriodField | null>(null);
  const result = validatePeriod(texts);
  const failure = result.isValid || isTyping ? null : result;

  const applyAndClose = () => {
    if (result.isValid) onChange(result.period);
    onClose();
  };
  const revealError = () => setIsTyping(false);

  // Both branches render the same FormSheet element, so that its modal stays mounted.
  if (pickerField) {
    const typedDate = validatePeriodDate(pickerField, texts[pickerField]);
    return (
      <FormSheet title={t(`search.period.pickMonth.${pickerField}`)} onClose={() => setPickerField(null)}>
        <MonthPicker
          selectedMonth={getDateParts(typedDate.isValid ? typedDate.date : period[pickerField])}
          onSelect={(yearMonth) => {
            setTexts(setPeriodMonth(texts, pickerField, yearMonth));
            setPickerField(null);
            revealError();
          }}
        />
      </FormSheet>
    );
  }

  return (
    <FormSheet
      title={t('search.period.title')}
      errorMessage={failure && getErrorMessage(failure.error)}
      submitButton={
        <Button label={t('search.showResults')} onPress={result.isValid ? applyAndClose : revealError} />
      }
      hasUnsavedText={!result.isValid}
      onClose={applyAndClose}
    >
      <ChipGroup>
        {listQuickPeriods(today).map((quickPeriod) => (
          <FilterChip
            key={quickPeriod.id}
            label={t(`search.period.quick.${quickPeriod.id}`)}
            role="radio"
            isSelected={result.isValid && isSamePeriod(result.period, quickPeriod)}
            onPress={() => setTexts(formatPeriodTexts(quickPeriod))}
          />
        ))}
      </ChipGroup>
      {FIELDS.map((field) => (
        <PeriodDateField
          key={field}
          field={field}
          value={texts[field]}
          isInvalid={failure?.field === field}
          onChangeText={(text) => {
            setTexts({ ...texts, [field]: text });
            setIsTyping(true);
          }}
          onBlur={revealError}
          onOpenMonthPicker={() => setPickerField(field)}
        />
      ))}
      <InlineMessage kind="info">{t('search.period.limits', SEARCH_LIMITS)}</InlineMessage>
    </FormSheet>
  );
}
