import { StyleSheet, View } from 'react-native';

import { getWeekdayColor } from '@/components/almanac/getDateColor';
import { AppText } from '@/components/ui/AppText';
import { WEEKDAYS } from '@/domain/monthGrid';
import { useFormats } from '@/hooks/useFormats';
import { SPACING } from '@/theme';

export function WeekdayRow() {
  const { formatShortWeekday } = useFormats();
  return (
    <View style={styles.row}>
      {WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          color={getWeekdayColor(weekday) ?? 'textMuted'}
          align="center"
          maxScale={1.35}
          style={styles.weekday}
        >
          {formatShortWeekday(weekday)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.tight, flexDirection: 'row' },
  weekday: { flex: 1 },
});
