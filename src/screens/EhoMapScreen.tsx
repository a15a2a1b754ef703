import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function EhoMapScreen() {
  const { t } = useTranslation();
  return <Screen header={{ title: t('drawer.EhoMap'), leading: 'menu' }}>{null}</Screen>;
}
