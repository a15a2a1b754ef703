import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { getNoteLength, MAX_NOTE_LENGTH, normalizeNote, type SavedDay } from '@/domain/savedDays';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useFormats } from '@/hooks/useFormats';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { showNotice } from '@/store/noticeSlice';
import { saveDay } from '@/store/savedDaysSlice';

/** Saves `day` with the note that the user types. A failed write leaves the sheet open with the text. */
export function NoteSheet({ day, onClose }: { day: SavedDay; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDateWithWeekday } = useFormats();
  const [text, setText] = useState(day.note);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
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

  const saveError = hasSaveFailed ? t('notice.saveFailed') : null;

  return (
    <FormSheet
      title={formatDateWithWeekday(day.date)}
      errorMessage={isTooLong ? t('savedDays.note.tooLong', { maxLength: MAX_NOTE_LENGTH }) : saveError}
      submitButton={<Button label={t('common.save')} disabled={isTooLong} onPress={submitNote} />}
      hasUnsavedText={note !== day.note}
      onClose={onClose}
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
    </FormSheet>
  );
}
