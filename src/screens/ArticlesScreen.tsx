import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function ArticlesScreen() {
  const { t } = useTranslation();
  return <Screen header={{ title: t('drawer.Articles'), leading: 'menu' }}>{null}</Screen>;
}
