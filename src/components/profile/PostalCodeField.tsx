import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';

import { FieldGroup } from '@/components/ui/FieldGroup';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { normalizePostalCode, parsePostalCode, POSTAL_CODE_LENGTH } from '@/domain/profile';
import { useFormats } from '@/hooks/useFormats';
import { findMunicipalityByPostalCode } from '@/services/municipalities';

import { ProfileFieldErrors, ProfileTextField, type ProfileFieldsProps } from './ProfileTextField';

const POSTAL_CODE_MASK = [/\d/, /\d/, /\d/, '-', /\d/, /\d/, /\d/, /\d/];

/** Text that the mask would cut stays as typed, so that the error can name what is wrong with it. */
function maskPostalCode(text: string): string {
  const normalizedText = normalizePostalCode(text);
  if (!/^\d{0,7}$/.test(normalizedText)) return text;
  return formatWithMask({ text: normalizedText, mask: POSTAL_CODE_MASK }).masked;
}

export function PostalCodeField({
  form,
  focusedField,
  isMissing,
}: ProfileFieldsProps & { isMissing?: boolean }) {
  const { t } = useTranslation();
  const { formatMunicipalityWithPrefecture } = useFormats();
  const postalCode = parsePostalCode(form.values.postalCode);
  const municipality = postalCode === null ? null : findMunicipalityByPostalCode(postalCode);

  const changeText = (text: string) => {
    // A number pad has no key that leaves the field, so a complete code is judged at once.
    void form.setFieldTouched('postalCode', normalizePostalCode(text).length >= POSTAL_CODE_LENGTH, false);
    void form.setFieldValue('postalCode', maskPostalCode(text));
  };

  return (
    <FieldGroup label={t('profile.postalCode')}>
      <ProfileTextField
        form={form}
        focusedField={focusedField}
        field="postalCode"
        prefix="〒"
        inputMode="numeric"
        autoComplete="postal-code"
        onChangeText={changeText}
      />
      {municipality ? (
        <InlineMessage kind="success">{formatMunicipalityWithPrefecture(municipality)}</InlineMessage>
      ) : (
        <ProfileFieldErrors form={form} fields={['postalCode']} />
      )}
      {isMissing && <InlineMessage kind="error">{t('onboarding.postalCodeMissing')}</InlineMessage>}
    </FieldGroup>
  );
}
