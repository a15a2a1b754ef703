import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { getNoteLength, MAX_NOTE_LENGTH, normalizeNote, type SavedDay } from '@/domain/savedDays';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useFormats } from '@/hooks/useFormats';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { showNotice } from '@/store/noticeSlice';
import { saveDay } from '@/store/savedDaysSlice';
import { SPACING } from '@/theme';

/** Saves `day` with the note that the user types. A failed write leaves the sheet open with the text. */
export function NoteSheet({ day, onClose }: { day: SavedDay; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDateWithWeekday } = useFormats();
  const [text, setText] = useState(day.note);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const note = normalizeNote(text);
  const noteLength = getNoteLength(text);
  const isTooLong = noteLength > MAX_NOTE_LENGTH;

  const submitNote = useSingleFlight(async () => {
    if (saveDay.rejected.match(await dispatch(saveDay({ date: day.date, note })))) {
      setHasSaveFailed(true);
      return;
    }
    dispatch(showNotice('daySaved'));
    onClose();
  });

  // Both branches render the same Sheet element, because iOS cannot present a modal while one dismisses.
  if (isConfirmingDiscard) {
    const resumeEditing = () => setIsConfirmingDiscard(false);
    return (
      <Sheet title={t('common.discard.title')} onClose={resumeEditing}>
        <AppText color="textMuted">{t('common.discard.message')}</AppText>
        <Button label={t('common.discard.confirm')} appearance="destructive" onPress={onClose} />
        <Button label={t('savedDays.note.keepEditing')} appearance="secondary" onPress={resumeEditing} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={formatDateWithWeekday(day.date)}
      footer={
        <View style={styles.footer}>
          {isTooLong && (
            <InlineMessage kind="error">
              {t('savedDays.note.tooLong', { maxLength: MAX_NOTE_LENGTH })}
            </InlineMessage>
          )}
          {hasSaveFailed && <InlineMessage kind="error">{t('notice.saveFailed')}</InlineMessage>}
          <Button label={t('common.save')} disabled={isTooLong} onPress={submitNote} />
        </View>
      }
      onClose={note === day.note ? onClose : () => setIsConfirmingDiscard(true)}
    >
      <FieldGroup label={t('savedDays.note.label', { maxLength: MAX_NOTE_LENGTH })}>
        <TextField
          label={t('savedDays.note.name')}
          placeholder={t('savedDays.note.placeholder')}
          value={text}
          isInvalid={isTooLong}
          autoCapitalize="sentences"
          multiline
          numberOfLines={4}
          textAlignVertical="top"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={setText}
        />
        <AppText variant="caption" color={isTooLong ? 'error' : 'textMuted'} align="right">
          {`${noteLength} / ${MAX_NOTE_LENGTH}`}
        </AppText>
      </FieldGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.gap },
});
