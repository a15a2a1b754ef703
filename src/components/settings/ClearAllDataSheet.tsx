import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useClearAllData } from '@/context/ClearAllDataContext';

export function ClearAllDataSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const clearAllData = useClearAllData();
  return (
    <ConfirmationSheet
      title={t('settings.clear.question')}
      message={t('settings.clear.message')}
      confirmLabel={t('settings.clear.confirm')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        clearAllData();
      }}
    />
  );
}
