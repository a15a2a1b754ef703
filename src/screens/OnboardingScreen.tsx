import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BirthFields } from '@/components/profile/BirthFields';
import { NameFields } from '@/components/profile/NameFields';
import { PostalCodeField } from '@/components/profile/PostalCodeField';
import { ProfileSubmitButton } from '@/components/profile/ProfileSubmitButton';
import { Brand } from '@/components/ui/Brand';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Screen } from '@/components/ui/Screen';
import { FormScrollContent } from '@/components/ui/ScrollContent';
import { EMPTY_PROFILE } from '@/domain/profile';
import { useProfileForm } from '@/hooks/useProfileForm';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  const [hasPressedStart, setHasPressedStart] = useState(false);
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const isPostalCodeEmpty = form.values.postalCode === '';

  const startApp = () => {
    setHasPressedStart(true);
    if (!isPostalCodeEmpty) void form.submitForm();
  };

  // Skipping keeps what is already typed, and asks only if that cannot be saved.
  const skipOnboarding = async () => {
    const errors = await form.validateForm();
    setIsConfirmingSkip(Object.keys(errors).length > 0);
    await form.submitForm();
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
        <DiscardSheet
          onCancel={() => setIsConfirmingSkip(false)}
          onDiscard={() => {
            setIsConfirmingSkip(false);
            void form.submitProfile(EMPTY_PROFILE);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
