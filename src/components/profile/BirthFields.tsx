import { useTranslation } from 'react-i18next';

import { FieldGroup, FieldRow } from '@/components/ui/FieldGroup';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useTheme } from '@/context/ThemeContext';
import { parseBirthTime } from '@/domain/profile';
import { parseTypedDate } from '@/domain/typedInput';
import { useFormats } from '@/hooks/useFormats';
import { formatTimeOfDay } from '@/locales/formats';

import { ProfileFieldErrors, ProfileTextField, type ProfileFieldsProps } from './ProfileTextField';

/** At the default text size. The fields stack once their scaled widths exceed the row. */
const MIN_DATE_WIDTH = 140;
const MIN_TIME_WIDTH = 70;

export function BirthFields({ label, ...props }: ProfileFieldsProps & { label?: string }) {
  const { t } = useTranslation();
  const { formatDate, formatEraYear } = useFormats();
  const { fontScale } = useTheme();
  const { form } = props;
  const birthDate = form.errors.birthDate ? null : parseTypedDate(form.values.birthDate);
  const birthTime = parseBirthTime(form.values.birthTime);

  return (
    <FieldGroup label={label ?? t('profile.birthGroup')}>
      <FieldRow>
        <ProfileTextField
          {...props}
          field="birthDate"
          keyboardType="numbers-and-punctuation"
          style={{ flexGrow: 2, flexBasis: MIN_DATE_WIDTH * fontScale }}
        />
        <ProfileTextField
          {...props}
          field="birthTime"
          keyboardType="numbers-and-punctuation"
          style={{ flexGrow: 1, flexBasis: MIN_TIME_WIDTH * fontScale }}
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
