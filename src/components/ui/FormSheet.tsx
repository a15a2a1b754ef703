import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { InlineMessage } from './InlineMessage';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  /** Shown above `submitButton`, where neither the keyboard nor scrolling can hide it. */
  errorMessage?: string | null;
  submitButton?: ReactNode;
  /** While it is true, closing asks before it calls `onClose`. */
  hasUnsavedText?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A `Sheet` of text fields. `children` unmount during the discard question, so the caller keeps their state. */
export function FormSheet({
  title,
  errorMessage,
  submitButton,
  hasUnsavedText,
  onClose,
  children,
}: FormSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // Both branches render the same Sheet element, because iOS cannot present a modal while one dismisses.
  if (isConfirmingDiscard) {
    const resumeEditing = () => setIsConfirmingDiscard(false);
    return (
      <Sheet title={t('common.discard.title')} onClose={resumeEditing}>
        <AppText color="textMuted">{t('common.discard.message')}</AppText>
        <Button label={t('common.discard.confirm')} appearance="destructive" onPress={onClose} />
        <Button label={t('common.discard.keepEditing')} appearance="secondary" onPress={resumeEditing} />
      </Sheet>
    );
  }

  const footer = submitButton && (
    <View style={styles.footer}>
      {errorMessage && <InlineMessage kind="error">{errorMessage}</InlineMessage>}
      {submitButton}
    </View>
  );
  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.gap },
});
