import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { isOneOf } from '@/domain/isOneOf';
import { MAX_NAME_LENGTH, PROFILE_FIELDS, PROFILE_FORM_ERRORS, type ProfileField } from '@/domain/profile';
import type { ProfileForm } from '@/hooks/useProfileForm';

export interface ProfileFieldsProps {
  form: ProfileForm;
  focusedField?: ProfileField;
}

type ProfileTextFieldProps = ProfileFieldsProps & Omit<TextFieldProps, 'label'> & { field: ProfileField };

/** An error shows only once the user has left the field or submitted the form. */
function getVisibleError(form: ProfileForm, field: ProfileField) {
  const error = form.errors[field];
  return form.touched[field] && isOneOf(PROFILE_FORM_ERRORS, error) ? error : null;
}

export function ProfileTextField({ form, focusedField, field, ...props }: ProfileTextFieldProps) {
  const { t } = useTranslation();
  const nextField = PROFILE_FIELDS[PROFILE_FIELDS.indexOf(field) + 1];
  return (
    <TextField
      ref={(input) => form.registerInput(field, input)}
      label={t(`profile.${field}`)}
      placeholder={t(`profile.placeholders.${field}`)}
      value={form.values[field]}
      isInvalid={getVisibleError(form, field) !== null}
      autoFocus={field === focusedField}
      autoComplete="off"
      returnKeyType={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextField && form.focusField(nextField)}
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
