import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/context/LanguageContext';
import { addDays, isSupportedDate, type IsoDate } from '@/domain/time';
import type { WeatherMunicipality } from '@/domain/weather';
import { useRelativeTimeFormat } from '@/hooks/useRelativeTimeFormat';
import { useWeather } from '@/hooks/useWeather';

import { CacheNotice } from './CacheNotice';
import { ForecastDayCard } from './ForecastDayCard';
import { getAreaName } from './getAreaName';
import { MissingWeather } from './MissingWeather';
import { RainSlots } from './RainSlots';
import { WeatherCredit } from './WeatherCredit';

export function HomeForecast({ municipality, date }: { municipality: WeatherMunicipality; date: IsoDate }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatTime = useRelativeTimeFormat(date);
  const weather = useWeather(municipality, date);

  if (!weather.current) {
    return (
      <Card>
        <MissingWeather weather={weather} />
      </Card>
    );
  }

  const { cache, today } = weather.current;
  const upcomingDays = weather.current.upcomingDays.filter((day) => isSupportedDate(day.date));
  const tomorrowSlots = upcomingDays.find((day) => day.date === addDays(date, 1))?.rainSlots ?? [];

  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          {getAreaName(cache, language)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('weather.reportedAt', { time: formatTime(new Date(cache.reportedAt)) })}
        </AppText>
      </View>
      <CacheNotice weather={weather} />
      <ForecastDayCard day={today} homeStationName={today.stationName} />
      {today.rainSlots.length > 0 && (
        <Section title={t('weather.rainSlots')}>
          <ListCard>
            <RainSlots title={t('weather.today')} slots={today.rainSlots} />
            {tomorrowSlots.length > 0 && <RainSlots title={t('weather.tomorrow')} slots={tomorrowSlots} />}
          </ListCard>
        </Section>
      )}
      {upcomingDays.length > 0 && (
        <Section title={t('weather.weekAhead')}>
          {upcomingDays.map((day) => (
            <ForecastDayCard key={day.date} day={day} homeStationName={today.stationName} isCompact />
          ))}
        </Section>
      )}
      <WeatherCredit />
    </>
  );
}
