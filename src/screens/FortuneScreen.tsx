import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function FortuneScreen() {
  const { t } = useTranslation();
  return <Screen header={{ title: t('drawer.Fortune'), leading: 'menu' }}>{null}</Screen>;
}
