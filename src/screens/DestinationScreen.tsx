import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function DestinationScreen() {
  const { t } = useTranslation();
  return <Screen header={{ title: t('common.appName'), leading: 'back' }}>{null}</Screen>;
}
