import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import type { RainSlot } from '@/domain/weather';
import { SPACING } from '@/theme';

const SLOT_DURATION_HOURS = 6;
const START_HOURS = [0, 6, 12, 18];
const MAX_TEXT_SCALE = 1.4;

/** One day's four slots as bars. A slot that had ended at the report time has no value. */
export function RainSlots({ title, slots }: { title: string; slots: RainSlot[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.day}>
      <AppText variant="captionBold">{title}</AppText>
      <View style={styles.slots}>
        {START_HOURS.map((startHour) => {
          const pop = slots.find((slot) => slot.startHour === startHour)?.pop;
          const hours = t('weather.slotHours', { startHour, endHour: startHour + SLOT_DURATION_HOURS });
          const value = pop === undefined ? t('weather.noValue') : t('weather.rainChance', { pop });
          return (
            <View
              key={startHour}
              accessible
              role="img"
              aria-label={`${title}, ${hours}, ${value}`}
              style={styles.slot}
            >
              <AppText variant="bodyBold" color={pop ? 'saturday' : 'textMuted'} maxScale={MAX_TEXT_SCALE}>
                {pop === undefined ? '–' : `${pop}%`}
              </AppText>
              <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
                <View style={[styles.bar, { width: `${pop ?? 0}%`, backgroundColor: colors.saturday }]} />
              </View>
              <AppText variant="small" color="textMuted" maxScale={MAX_TEXT_SCALE}>
                {hours}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: SPACING.gap, gap: 4 },
  slots: { flexDirection: 'row', gap: 6 },
  slot: { flex: 1, alignItems: 'center', gap: 4 },
  track: { alignSelf: 'stretch', height: 6, borderRadius: 3, overflow: 'hidden' },
  bar: { height: '100%' },
});
