import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionIcon } from '@/components/ui/ActionIcon';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { PeriodField } from '@/domain/search';
import { SPACING } from '@/theme';

interface PeriodDateFieldProps extends Omit<TextFieldProps, 'label'> {
  field: PeriodField;
  onOpenMonthPicker(): void;
}

export function PeriodDateField({ field, onOpenMonthPicker, ...props }: PeriodDateFieldProps) {
  const { t } = useTranslation();
  const label = t(`search.period.${field}`);
  return (
    <FieldGroup label={label}>
      <View style={styles.row}>
        <TextField
          label={label}
          placeholder={t('search.period.placeholder')}
          autoComplete="off"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          style={styles.field}
          {...props}
        />
        <ActionIcon
          icon="calendar-outline"
          label={t(`search.period.pickMonth.${field}`)}
          color="accent"
          onPress={onOpenMonthPicker}
        />
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  field: { flex: 1 },
});
