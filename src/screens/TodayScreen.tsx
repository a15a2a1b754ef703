import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function TodayScreen() {
  const { t } = useTranslation();
  return <Screen header={{ title: t('drawer.Today'), leading: 'menu' }}>{null}</Screen>;
}
