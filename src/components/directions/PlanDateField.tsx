import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionIcon } from '@/components/ui/ActionIcon';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { TextField } from '@/components/ui/TextField';
import type { DateRange } from '@/domain/almanac';
import { getAdjacentDates } from '@/domain/direction';
import { validatePeriodDate } from '@/domain/search';
import { MAX_YEAR, MIN_YEAR, type IsoDate } from '@/domain/time';
import { formatTypedDate } from '@/domain/typedInput';
import { useDirectionFormats } from '@/hooks/useDirectionFormats';

interface PlanDateFieldProps {
  date: IsoDate;
  /** The solar month of `date`. */
  month: DateRange;
  onChange(date: IsoDate): void;
}

/** The date of a move or a trip, typed or stepped by solar month. Invalid text keeps the previous date. */
export function PlanDateField({ date, month, onChange }: PlanDateFieldProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useDirectionFormats();
  const [text, setText] = useState(formatTypedDate(date));
  const validation = validatePeriodDate('startDate', text);
  const { previousDate, nextDate } = getAdjacentDates(month);

  const changeText = (nextText: string) => {
    setText(nextText);
    const result = validatePeriodDate('startDate', nextText);
    if (result.isValid) onChange(result.date);
  };

  return (
    <FieldGroup label={t('personalDirections.date')}>
      <View style={styles.row}>
        <ActionIcon
          icon="chevron-back"
          label={t('personalDirections.previousMonth')}
          disabled={previousDate === null}
          onPress={() => previousDate && changeText(formatTypedDate(previousDate))}
        />
        <TextField
          label={t('personalDirections.date')}
          value={text}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          style={styles.field}
          onChangeText={changeText}
        />
        <ActionIcon
          icon="chevron-forward"
          label={t('personalDirections.nextMonth')}
          disabled={nextDate === null}
          onPress={() => nextDate && changeText(formatTypedDate(nextDate))}
        />
      </View>
      <InlineMessage kind={validation.isValid ? 'info' : 'error'}>
        {validation.isValid
          ? t('personalDirections.validity', { dateRange: formatDateRange(month) })
          : t(`search.errors.${validation.error.kind}`, { minYear: MIN_YEAR, maxYear: MAX_YEAR })}
      </InlineMessage>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  field: { flex: 1 },
});
