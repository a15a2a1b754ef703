import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CacheNotice } from '@/components/weather/CacheNotice';
import { getAreaName } from '@/components/weather/getAreaName';
import { MissingWeather } from '@/components/weather/MissingWeather';
import { WeatherCredit } from '@/components/weather/WeatherCredit';
import { WeatherSummary } from '@/components/weather/WeatherSummary';
import { useLanguage } from '@/context/LanguageContext';
import type { Home } from '@/domain/profile';
import type { IsoDate } from '@/domain/time';
import type { CurrentWeather } from '@/domain/weather';
import { useRelativeTimeFormat } from '@/hooks/useRelativeTimeFormat';
import { useWeather } from '@/hooks/useWeather';
import { useWeatherDayText } from '@/hooks/useWeatherDayText';
import { SIZES, SPACING } from '@/theme';

import { SunTimes } from './SunTimes';

export function WeatherCard({ home, date }: { home: Home; date: IsoDate }) {
  const { t } = useTranslation();
  const formatTime = useRelativeTimeFormat(date);
  const weather = useWeather(home.municipality, date);
  const { current, isLoading, isStale, isOnline, hasFailed } = weather;
  // `CacheNotice` gives the cache's time when offline and after a failure.
  const pendingNote =
    current && isLoading && isStale && isOnline && !hasFailed
      ? t('weather.asOfPending', { time: formatTime(new Date(current.cache.fetchedAt)) })
      : undefined;

  return (
    <Card style={styles.card}>
      {current ? <ForecastButton {...current} /> : <MissingWeather weather={weather} />}
      <CacheNotice weather={weather} />
      <View>
        <Divider />
        <View style={styles.footer}>
          <SunTimes home={home} date={date} />
          {current && <WeatherCredit note={pendingNote} />}
        </View>
      </View>
    </Card>
  );
}

function ForecastButton({ cache, today }: CurrentWeather) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areaName = getAreaName(cache, useLanguage());
  const { description } = useWeatherDayText(today);

  return (
    <Touchable
      label={`${t('weather.title')}, ${areaName}, ${description}`}
      style={styles.button}
      onPress={() => navigation.navigate('Forecast')}
    >
      <View style={styles.summary}>
        <WeatherSummary day={today} areaName={areaName} />
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  button: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  summary: { flex: 1 },
  footer: {
    minHeight: SIZES.touchTarget + SPACING.gap,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tight,
  },
});
