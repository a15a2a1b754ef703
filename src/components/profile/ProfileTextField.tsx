import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { isProfileFormError, MAX_NAME_LENGTH, type ProfileFormValues } from '@/domain/profile';
import type { ProfileForm } from '@/hooks/useProfileForm';

export type ProfileField = keyof ProfileFormValues;

export interface ProfileFieldsProps {
  form: ProfileForm;
  focusedField?: ProfileField;
}

type ProfileTextFieldProps = ProfileFieldsProps & Omit<TextFieldProps, 'label'> & { field: ProfileField };

/** An error shows only once the user has left the field or submitted the form. */
function getVisibleError(form: ProfileForm, field: ProfileField) {
  const error = form.errors[field];
  return form.touched[field] && isProfileFormError(error) ? error : null;
}

export function ProfileTextField({ form, focusedField, field, ...props }: ProfileTextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t(`profile.${field}`)}
      placeholder={t(`profile.placeholders.${field}`)}
      value={form.values[field]}
      isInvalid={getVisibleError(form, field) !== null}
      autoFocus={field === focusedField}
      autoComplete="off"
      returnKeyType="done"
      onChangeText={(text) => form.setFieldValue(field, text)}
      onBlur={() => form.setFieldTouched(field)}
      {...props}
    />
  );
}

export function ProfileFieldErrors({ form, fields }: { form: ProfileForm; fields: ProfileField[] }) {
  const { t } = useTranslation();
  const errors = new Set(fields.map((field) => getVisibleError(form, field)));
  return [...errors].map(
    (error) =>
      error && (
        <InlineMessage key={error} kind="error">
          {t(`profile.errors.${error}`, { maxLength: MAX_NAME_LENGTH })}
        </InlineMessage>
      ),
  );
}
