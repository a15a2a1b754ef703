import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PromptCard } from './PromptCard';

export function HomePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PromptCard
      icon="partly-sunny-outline"
      title={t('today.homePrompt.title')}
      message={t('today.homePrompt.message')}
      onPress={() => navigation.navigate('Profile', { focusedField: 'postalCode' })}
    />
  );
}
