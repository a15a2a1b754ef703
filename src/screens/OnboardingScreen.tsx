import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BirthFields } from '@/components/profile/BirthFields';
import { NameFields } from '@/components/profile/NameFields';
import { PostalCodeField } from '@/components/profile/PostalCodeField';
import { ProfileSubmitButton } from '@/components/profile/ProfileSubmitButton';
import { Brand } from '@/components/ui/Brand';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { FormScrollContent } from '@/components/ui/ScrollContent';
import { useProfileForm } from '@/hooks/useProfileForm';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  const [hasPressedStart, setHasPressedStart] = useState(false);
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const isPostalCodeEmpty = form.values.postalCode === '';

  const startApp = () => {
    setHasPressedStart(true);
    if (isPostalCodeEmpty) form.focusField('postalCode');
    else void form.submitForm();
  };

  // Skipping keeps what is already typed, and asks before it leaves out an invalid field.
  const skipOnboarding = async () => {
    const invalidFields = await form.findInvalidFields();
    if (invalidFields.length === 0) return form.submitForm();
    for (const field of invalidFields) void form.setFieldTouched(field);
    setIsConfirmingSkip(true);
  };

  return (
    <Screen>
      <FormScrollContent contentContainerStyle={styles.content}>
        <Brand caption={t('onboarding.tagline')} />
        <PostalCodeField form={form} isMissing={hasPressedStart && isPostalCodeEmpty} />
        <BirthFields form={form} />
        <NameFields form={form} />
        <ProfileSubmitButton form={form} label={t('onboarding.start')} onPress={startApp} />
        <Button label={t('onboarding.skip')} appearance="plain" isCompact onPress={skipOnboarding} />
      </FormScrollContent>
      {isConfirmingSkip && (
        <ConfirmationSheet
          title={t('onboarding.skipInvalid.title')}
          message={t('onboarding.skipInvalid.message')}
          confirmLabel={t('onboarding.skipInvalid.confirm')}
          onCancel={() => setIsConfirmingSkip(false)}
          onConfirm={() => {
            setIsConfirmingSkip(false);
            void form.submitValidFields();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
