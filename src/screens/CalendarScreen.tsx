import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function CalendarScreen() {
  const { t } = useTranslation();
  return <Screen header={{ title: t('drawer.Calendar'), leading: 'menu' }}>{null}</Screen>;
}
