import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionIcon } from '@/components/ui/ActionIcon';
import { AppText } from '@/components/ui/AppText';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { TextField } from '@/components/ui/TextField';
import { parseYear } from '@/domain/parseYear';
import { formatIsoDate, MAX_YEAR, MIN_YEAR } from '@/domain/time';
import { useFormats } from '@/hooks/useFormats';

interface YearFieldProps {
  initialYear: number;
  /** `null` while the text is not a supported year. */
  onChange(year: number | null): void;
}

/** A year from 1600 to 2200, typed or stepped, beside its era year. */
export function YearField({ initialYear, onChange }: YearFieldProps) {
  const { t } = useTranslation();
  const { formatEraYear } = useFormats();
  const [text, setText] = useState(String(initialYear));
  const year = parseYear(text);

  const changeText = (nextText: string) => {
    setText(nextText);
    onChange(parseYear(nextText));
  };
  const stepYear = (yearCount: number) => changeText(String((year ?? initialYear) + yearCount));

  return (
    <FieldGroup label={t('common.year.label')}>
      <View style={styles.row}>
        <ActionIcon
          icon="chevron-back"
          label={t('common.year.previous')}
          disabled={(year ?? initialYear) === MIN_YEAR}
          onPress={() => stepYear(-1)}
        />
        <TextField
          label={t('common.year.label')}
          value={text}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.field}
          onChangeText={changeText}
        />
        <ActionIcon
          icon="chevron-forward"
          label={t('common.year.next')}
          disabled={(year ?? initialYear) === MAX_YEAR}
          onPress={() => stepYear(1)}
        />
        <AppText color="textMuted" align="right" style={styles.field}>
          {year !== null && formatEraYear(formatIsoDate({ year, month: 12, day: 31 }))}
        </AppText>
      </View>
      {year === null && (
        <InlineMessage kind="info">
          {t('common.year.range', { minYear: MIN_YEAR, maxYear: MAX_YEAR })}
        </InlineMessage>
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  field: { flex: 1 },
});
