import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { ChipGroup, FilterChip } from '@/components/ui/FilterChip';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { DateRange } from '@/domain/almanac';
import { isSamePeriod, listQuickPeriods, validatePeriod, type PeriodField } from '@/domain/search';
import { SEARCH_LIMITS, useSearchErrorMessage } from '@/hooks/useSearchErrorMessage';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme';

const FIELDS: readonly PeriodField[] = ['startDate', 'endDate'];

function formatFieldTexts({ startDate, endDate }: DateRange): Record<PeriodField, string> {
  return { startDate: startDate.replace(/-/g, '/'), endDate: endDate.replace(/-/g, '/') };
}

interface PeriodSheetProps {
  period: DateRange;
  onChange(period: DateRange): void;
  onClose(): void;
}

/** However the sheet closes, valid dates apply; invalid ones leave `period` as it was. */
export function PeriodSheet({ period, onChange, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const getErrorMessage = useSearchErrorMessage();
  const [texts, setTexts] = useState(() => formatFieldTexts(period));
  const [isTyping, setIsTyping] = useState(false);
  const result = validatePeriod(texts);
  const failure = result.isValid || isTyping ? null : result;

  const applyAndClose = () => {
    if (result.isValid) onChange(result.period);
    onClose();
  };
  const revealError = () => setIsTyping(false);

  // The error stands in the footer, where neither the keyboard nor scrolling can hide it.
  const footer = (
    <View style={styles.footer}>
      {failure && <InlineMessage kind="error">{getErrorMessage(failure.error)}</InlineMessage>}
      <Button label={t('search.showResults')} onPress={result.isValid ? applyAndClose : revealError} />
    </View>
  );

  return (
    <Sheet title={t('search.period.title')} footer={footer} onClose={applyAndClose}>
      <ChipGroup>
        {listQuickPeriods(today).map((quickPeriod) => (
          <FilterChip
            key={quickPeriod.id}
            label={t(`search.period.quick.${quickPeriod.id}`)}
            role="radio"
            isSelected={result.isValid && isSamePeriod(result.period, quickPeriod)}
            onPress={() => setTexts(formatFieldTexts(quickPeriod))}
          />
        ))}
      </ChipGroup>
      {FIELDS.map((field) => (
        <FieldGroup key={field} label={t(`search.period.${field}`)}>
          <TextField
            label={t(`search.period.${field}`)}
            placeholder={t('search.period.placeholder')}
            value={texts[field]}
            isInvalid={failure?.field === field}
            autoComplete="off"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            onChangeText={(text) => {
              setTexts({ ...texts, [field]: text });
              setIsTyping(true);
            }}
            onBlur={revealError}
          />
        </FieldGroup>
      ))}
      <InlineMessage kind="info">{t('search.period.limits', SEARCH_LIMITS)}</InlineMessage>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.gap },
});
