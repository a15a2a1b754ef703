import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { InlineMessage } from '@/components/ui/InlineMessage';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { SPACING } from '@/theme';

interface ProfileSubmitButtonProps {
  form: ProfileForm;
  label: string;
  onPress?(): void;
}

export function ProfileSubmitButton({ form, label, onPress = form.submitForm }: ProfileSubmitButtonProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={15} color="textMuted" />
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {t('profile.storedOnDevice')}
        </AppText>
      </View>
      {form.hasSaveFailed && <InlineMessage kind="error">{t('notice.saveFailed')}</InlineMessage>}
      <Button label={label} disabled={form.isSubmitting} onPress={() => onPress()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.tight, gap: SPACING.gap },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
