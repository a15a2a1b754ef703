import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getSunTimes } from '@/domain/almanac';
import { getHomeCoordinates, type Home } from '@/domain/profile';
import type { IsoDate } from '@/domain/time';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { formatJapanTime } from '@/locales/formats';
import { SPACING } from '@/theme';

const SUN_EVENTS = ['sunrise', 'sunset'] as const;

export function SunTimes({ home, date }: { home: Home; date: IsoDate }) {
  const { categories } = useAlmanacTerms();
  const sunTimes = useMemo(() => getSunTimes(date, getHomeCoordinates(home)), [date, home]);

  return (
    <View style={styles.row}>
      {SUN_EVENTS.map((event) => (
        <View key={event} accessible>
          <AppText variant="small" color="textMuted">
            {categories[event].label}
          </AppText>
          <AppText variant="bodyBold">{formatJapanTime(sunTimes[event])}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gutter },
});
