import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before typed text is lost. */
export function DiscardSheet({ onDiscard, onCancel }: { onDiscard(): void; onCancel(): void }) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
