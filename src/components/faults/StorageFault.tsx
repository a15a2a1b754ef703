import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearAllDataSheet } from '@/components/settings/ClearAllDataSheet';
import { Button } from '@/components/ui/Button';
import type { OpenStoreFailure } from '@/store/openStore';

import { FaultScreen } from './FaultScreen';

interface StorageFaultProps {
  reason: OpenStoreFailure;
  onRetry(): void;
}

export function StorageFault({ reason, onRetry }: StorageFaultProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <FaultScreen
      icon="lock-closed-outline"
      title={t(`faults.${reason}.title`)}
      message={t(`faults.${reason}.message`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button label={t('settings.clear.title')} appearance="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && <ClearAllDataSheet onClose={() => setIsConfirming(false)} />}
    </FaultScreen>
  );
}
