import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BirthFields } from '@/components/profile/BirthFields';
import { NameFields } from '@/components/profile/NameFields';
import { ProfileSubmitButton } from '@/components/profile/ProfileSubmitButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { FormScrollContent } from '@/components/ui/ScrollContent';
import { FORTUNE_METHODS } from '@/domain/fortune';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useProfileForm } from '@/hooks/useProfileForm';
import { SPACING } from '@/theme';

import { METHOD_ICONS } from './methodIcons';
import { NotFactBanner } from './NotFactBanner';

/** The profile's form without its postal code. The birth date, which is optional elsewhere, is required. */
export function FortuneEntryForm() {
  const { t } = useTranslation();
  const colors = useFortuneColors();
  const form = useProfileForm();
  const [hasPressedSubmit, setHasPressedSubmit] = useState(false);
  const isBirthDateEmpty = form.values.birthDate.trim() === '';

  const submitForm = () => {
    setHasPressedSubmit(true);
    if (!isBirthDateEmpty) void form.submitForm();
  };

  return (
    <FormScrollContent>
      <NotFactBanner />
      <Card backgroundColor={colors.fortuneSurface} style={styles.introduction}>
        <View style={styles.icons}>
          {FORTUNE_METHODS.map((method) => (
            <Icon key={method} name={METHOD_ICONS[method]} color={colors.fortune} />
          ))}
        </View>
        <AppText variant="term" role="heading">
          {t('fortune.entry.title')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('fortune.entry.message')}
        </AppText>
      </Card>
      <BirthFields form={form} label={t('fortune.entry.birthGroup')} />
      {hasPressedSubmit && isBirthDateEmpty && (
        <InlineMessage kind="error">{t('fortune.entry.birthDateRequired')}</InlineMessage>
      )}
      <NameFields form={form} />
      <ProfileSubmitButton form={form} label={t('fortune.entry.submit')} onPress={submitForm} />
    </FormScrollContent>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, marginBottom: 4 },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.gap },
});
