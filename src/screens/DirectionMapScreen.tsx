import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function DirectionMapScreen() {
  const { t } = useTranslation();
  return <Screen header={{ title: t('drawer.DirectionMap'), leading: 'menu' }}>{null}</Screen>;
}
