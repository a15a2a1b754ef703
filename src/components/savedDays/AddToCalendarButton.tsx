import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionIcon } from '@/components/ui/ActionIcon';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/context/ServicesContext';
import type { IsoDate } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useDayFormats } from '@/hooks/useDayFormats';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSystemActions } from '@/hooks/useSystemActions';
import { showNotice } from '@/store/noticeSlice';
import { selectSavedDay } from '@/store/savedDaysSlice';

/** A header action that opens the system's event editor, titled with the day's note or else its marks. */
export function AddToCalendarButton({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { calendarAccess } = useServices();
  const { openAppSettings } = useSystemActions();
  const { formatDayAlmanac, formatDayMarks } = useDayFormats();
  const note = useAppSelector((state) => selectSavedDay(state, date)?.note);
  const [isDenialVisible, setIsDenialVisible] = useState(false);

  const openEditor = useSingleFlight(async () => {
    const draft = { date, title: note || formatDayMarks(date), notes: formatDayAlmanac(date) };
    try {
      const result = await calendarAccess.openEventEditor(draft);
      if (result === 'saved') dispatch(showNotice('calendarEventSaved'));
      setIsDenialVisible(result === 'permissionDenied');
    } catch {
      dispatch(showNotice('calendarEditorFailed'));
    }
  });

  return (
    <>
      <ActionIcon icon="calendar-outline" label={t('savedDays.addToCalendar')} onPress={openEditor} />
      {isDenialVisible && (
        <Sheet title={t('savedDays.calendarDenied.title')} onClose={() => setIsDenialVisible(false)}>
          <AppText color="textMuted">{t('savedDays.calendarDenied.message')}</AppText>
          <Button
            label={t('savedDays.calendarDenied.action')}
            onPress={() => {
              setIsDenialVisible(false);
              openAppSettings();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
