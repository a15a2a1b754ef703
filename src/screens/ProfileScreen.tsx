import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BirthFields } from '@/components/profile/BirthFields';
import { NameFields } from '@/components/profile/NameFields';
import { PostalCodeField } from '@/components/profile/PostalCodeField';
import { ProfileSubmitButton } from '@/components/profile/ProfileSubmitButton';
import { AppText } from '@/components/ui/AppText';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Screen } from '@/components/ui/Screen';
import { FormScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useProfileForm } from '@/hooks/useProfileForm';
import { showNotice } from '@/store/noticeSlice';
import type { StackRouteProps } from '@/types/routes';

export function ProfileScreen({ navigation, route }: StackRouteProps<'Profile'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const form = useProfileForm({ onSaved: () => setIsSaved(true) });
  const fieldProps = { form, focusedField: route.params?.focusedField };

  usePreventRemove(form.dirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // In an effect, because the guard above lifts only after the render that follows the save.
  useEffect(() => {
    if (!isSaved) return;
    dispatch(showNotice('profileSaved'));
    navigation.goBack();
  }, [isSaved, dispatch, navigation]);

  return (
    <Screen header={{ title: t('profile.title'), leading: 'back' }}>
      <FormScrollContent>
        <AppText variant="caption" color="textMuted">
          {t('profile.purpose')}
        </AppText>
        <PostalCodeField {...fieldProps} />
        <BirthFields {...fieldProps} />
        <NameFields {...fieldProps} />
        <ProfileSubmitButton form={form} label={t('common.save')} />
      </FormScrollContent>
      {blockedAction && (
        <DiscardSheet
          onCancel={() => setBlockedAction(null)}
          onDiscard={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
        />
      )}
    </Screen>
  );
}
