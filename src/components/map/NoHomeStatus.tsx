import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';

export function NoHomeStatus({ onChooseCity }: { onChooseCity(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage icon="home-outline" title={t('map.noHome.title')} message={t('map.noHome.message')}>
      <Button
        label={t('map.noHome.enterPostalCode')}
        onPress={() => navigation.navigate('Profile', { focusedField: 'postalCode' })}
      />
      <Button appearance="secondary" label={t('map.noHome.chooseCity')} onPress={onChooseCity} />
    </StatusMessage>
  );
}
