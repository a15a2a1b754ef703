import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, useFontStyle } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import type { CalendarEvent } from '@/domain/events';
import { formatTimeOfDay } from '@/locales/formats';
import { SPACING } from '@/theme';

const TIME_WIDTH_EM = 3.6;
/** A title with less room than this moves below its time. */
const MIN_TITLE_WIDTH_EM = 8;

export function EventList({ events }: { events: CalendarEvent[] }) {
  const { t } = useTranslation();
  return (
    <View role="list" aria-label={t('events.title')} style={styles.list}>
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </View>
  );
}

function EventRow({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontSize } = useFontStyle('body');
  const { title, isAllDay, startTime, endTime, dayNumber, dayCount } = event;

  const formatTime = () => {
    if (startTime) return formatTimeOfDay(startTime);
    return endTime ? t('events.until', { time: formatTimeOfDay(endTime) }) : t('events.allDay');
  };

  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={[styles.bar, { backgroundColor: isAllDay ? colors.textMuted : colors.accent }]} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" style={{ minWidth: TIME_WIDTH_EM * fontSize }}>
          {formatTime()}
        </AppText>
        <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH_EM * fontSize }]}>
          <AppText style={styles.title}>{title || t('events.untitled')}</AppText>
          {dayCount > 1 && (
            <AppText variant="caption" color="textMuted">
              {t('events.dayOfEvent', { dayNumber, dayCount })}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.tight },
  row: { flexDirection: 'row', gap: 10 },
  bar: { width: 3, marginVertical: 3, borderRadius: 2 },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.tight,
  },
  title: { flexShrink: 1 },
});
