import { StyleSheet, View } from 'react-native';

import { AppText, useFontStyle } from '@/components/ui/AppText';
import type { WeatherDay } from '@/domain/weather';
import { useWeatherDayText } from '@/hooks/useWeatherDayText';
import { SIZES, SPACING } from '@/theme';

import { WeatherIcon } from './WeatherIcon';

/** With less room than this for the label, the temperatures move below it. */
const MIN_LABEL_WIDTH_EM = 8;

interface WeatherSummaryProps {
  day: WeatherDay;
  areaName?: string;
  isCompact?: boolean;
}

function formatTemperature(celsius: number | null): string {
  return celsius === null ? '–' : `${celsius}°`;
}

/** One day's icon, label, rain chance, high and low. */
export function WeatherSummary({ day, areaName, isCompact }: WeatherSummaryProps) {
  const { label, rainChance } = useWeatherDayText(day);
  const { fontSize } = useFontStyle('bodyBold');

  return (
    <View style={styles.summary}>
      <WeatherIcon weatherCode={day.weatherCode} size={isCompact ? 32 : SIZES.touchTarget} />
      <View style={styles.values}>
        <View style={[styles.texts, { flexBasis: MIN_LABEL_WIDTH_EM * fontSize }]}>
          <AppText variant="bodyBold">{label}</AppText>
          <View style={styles.details}>
            {[areaName, rainChance].map(
              (text) =>
                text && (
                  <AppText key={text} variant="caption" color="textMuted" style={styles.detail}>
                    {text}
                  </AppText>
                ),
            )}
          </View>
        </View>
        <View style={styles.temperatures}>
          <AppText variant={isCompact ? 'bodyBold' : 'header'} color="accent" maxScale={2}>
            {formatTemperature(day.max)}
          </AppText>
          <AppText variant="bodyBold" color="saturday">
            {formatTemperature(day.min)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  values: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  texts: { flexGrow: 1, flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight },
  detail: { flexShrink: 1 },
  temperatures: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
});
