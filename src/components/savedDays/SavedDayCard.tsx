import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionIcon } from '@/components/ui/ActionIcon';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Icon } from '@/components/ui/Icon';
import type { IsoDate } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCountdownLabel } from '@/hooks/useCountdownLabel';
import { useToday } from '@/hooks/useToday';
import { deleteSavedDay, selectSavedDay } from '@/store/savedDaysSlice';
import { SPACING } from '@/theme';

import { NoteSheet } from './NoteSheet';

/** A button that saves the day or, once it is saved, its note with the ways to edit and remove it. */
export function SavedDayCard({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getCountdownLabel = useCountdownLabel(useToday());
  const savedDay = useAppSelector((state) => selectSavedDay(state, date));
  const [openSheet, setOpenSheet] = useState<'note' | 'removal' | null>(null);

  const closeSheet = () => setOpenSheet(null);
  const removeDay = () => {
    closeSheet();
    void dispatch(deleteSavedDay(date));
  };

  return (
    <>
      {savedDay ? (
        <Card style={styles.card}>
          <Icon name="bookmark" color="accent" />
          <View style={styles.texts}>
            <AppText variant="bodyBold">{savedDay.note || t('savedDays.saved')}</AppText>
            <AppText variant="caption" color="textMuted">
              {getCountdownLabel(date)}
            </AppText>
          </View>
          <ActionIcon
            icon="create-outline"
            label={t('savedDays.editNote')}
            color="textMuted"
            onPress={() => setOpenSheet('note')}
          />
          <ActionIcon
            icon="trash-outline"
            label={t('savedDays.remove.label')}
            color="textMuted"
            onPress={savedDay.note ? () => setOpenSheet('removal') : removeDay}
          />
        </Card>
      ) : (
        <Button
          label={t('savedDays.save')}
          icon="bookmark-outline"
          appearance="secondary"
          isCompact
          onPress={() => setOpenSheet('note')}
        />
      )}
      {openSheet === 'note' && <NoteSheet day={savedDay ?? { date, note: '' }} onClose={closeSheet} />}
      {openSheet === 'removal' && (
        <ConfirmationSheet
          title={t('savedDays.remove.title')}
          message={t('savedDays.remove.message')}
          confirmLabel={t('common.delete')}
          onConfirm={removeDay}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.gap, paddingRight: 6, flexDirection: 'row', alignItems: 'center', gap: 0 },
  texts: { flex: 1, marginLeft: SPACING.gap },
});
