import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useOpenDrawerScreen } from '@/hooks/useOpenDrawerScreen';

import { FaultScreen } from './FaultScreen';

/** For an unknown path, or a route whose parameter is invalid; `message` then names the cause. */
export function BadLinkScreen({ message }: { message?: string }) {
  const { t } = useTranslation();
  const openDrawerScreen = useOpenDrawerScreen();
  return (
    <FaultScreen
      icon="link-outline"
      title={t('faults.badLink.title')}
      message={message ?? t('faults.badLink.message')}
    >
      <Button label={t('faults.badLink.action')} onPress={() => openDrawerScreen({ screen: 'Today' })} />
    </FaultScreen>
  );
}
