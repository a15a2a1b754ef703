import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayMarkTag } from '@/components/almanac/DayMarkTag';
import { getDateColor } from '@/components/almanac/getDateColor';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TagGroup } from '@/components/ui/Tag';
import { useLanguage } from '@/context/LanguageContext';
import { getCalendarDay } from '@/domain/almanac';
import type { WeatherDay } from '@/domain/weather';
import { useDayMarkLabel } from '@/hooks/useDayMarkLabel';
import { useFormats } from '@/hooks/useFormats';
import { useWeatherDayText } from '@/hooks/useWeatherDayText';
import { SPACING } from '@/theme';

import { WeatherSummary } from './WeatherSummary';

interface ForecastDayCardProps {
  day: WeatherDay;
  /** The day names its own station when that is another one. */
  homeStationName: string | null;
  isCompact?: boolean;
}

/** A day's weather beside its rokuyō and its lucky and unlucky marks. */
export function ForecastDayCard({ day, homeStationName, isCompact }: ForecastDayCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const getMarkLabel = useDayMarkLabel();
  const { label, description } = useWeatherDayText(day);
  const { date, stationName } = day;
  const dateLabel = useFormats().formatMonthDayWithWeekday(date);
  const { rokuyo, flags } = getCalendarDay(date);
  const marks = [rokuyo, ...flags];

  const notes: string[] = [];
  const text = day.text.replace(/\s+/g, ' ');
  // JMA writes its full sentence in Japanese only.
  if (language === 'ja' && text !== '' && text !== label) notes.push(text);
  if (stationName !== null && stationName !== homeStationName) {
    notes.push(t('weather.station', { name: stationName }));
  }

  return (
    <PressableCard
      label={[dateLabel, description, ...notes, ...marks.map(getMarkLabel)].join(', ')}
      style={styles.card}
      onPress={() => navigation.navigate('DayDetail', { date })}
    >
      <View style={styles.heading}>
        <View style={styles.dateAndMarks}>
          <AppText variant="term" color={getDateColor(date)}>
            {dateLabel}
          </AppText>
          <View style={styles.marks}>
            <TagGroup>
              {marks.map((mark) => (
                <DayMarkTag key={mark} mark={mark} />
              ))}
            </TagGroup>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      <WeatherSummary day={day} isCompact={isCompact} />
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="textMuted">
          {note}
        </AppText>
      ))}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dateAndMarks: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.tight },
  marks: { maxWidth: '100%' },
});
