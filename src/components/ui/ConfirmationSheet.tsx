import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="textMuted">{message}</AppText>
      <Button label={confirmLabel} appearance="destructive" onPress={onConfirm} />
      <Button label={t('common.cancel')} appearance="secondary" onPress={onCancel} />
    </Sheet>
  );
}
