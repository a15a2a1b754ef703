import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldGroup, FieldRow } from '@/components/ui/FieldGroup';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { parseBirthDate, parseBirthTime } from '@/domain/profile';
import { useFormats } from '@/hooks/useFormats';
import { formatTimeOfDay } from '@/locales/formats';

import { ProfileFieldErrors, ProfileTextField, type ProfileFieldsProps } from './ProfileTextField';

export function BirthFields({ label, ...props }: ProfileFieldsProps & { label?: string }) {
  const { t } = useTranslation();
  const { formatDate, formatEraYear } = useFormats();
  const { form } = props;
  const birthDate = form.errors.birthDate ? null : parseBirthDate(form.values.birthDate);
  const birthTime = parseBirthTime(form.values.birthTime);

  return (
    <FieldGroup label={label ?? t('profile.birthGroup')}>
      <FieldRow>
        <ProfileTextField
          {...props}
          field="birthDate"
          keyboardType="numbers-and-punctuation"
          style={styles.date}
        />
        <ProfileTextField
          {...props}
          field="birthTime"
          keyboardType="numbers-and-punctuation"
          style={styles.time}
        />
      </FieldRow>
      {birthDate && (
        <InlineMessage kind="success">
          {t('profile.birthEcho', {
            date: formatDate(birthDate),
            eraYear: formatEraYear(birthDate),
            time: birthTime ? formatTimeOfDay(birthTime) : '',
          }).trim()}
        </InlineMessage>
      )}
      <ProfileFieldErrors form={form} fields={['birthDate', 'birthTime']} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  date: { flex: 2 },
  time: { flex: 1 },
});
