import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/context/LanguageContext';
import type { WeatherDay } from '@/domain/weather';
import { getWeatherLabel } from '@/services/weather';

export function useWeatherDayText({ weatherCode, pop, max, min }: WeatherDay) {
  const { t } = useTranslation();
  const label = getWeatherLabel(weatherCode, useLanguage());
  const rainChance = pop === null ? null : t('weather.rainChance', { pop });
  const high = max === null ? null : t('weather.high', { value: max });
  const low = min === null ? null : t('weather.low', { value: min });

  return {
    label,
    rainChance,
    /** Every value, for a screen reader. */
    description: [label, rainChance, high, low].filter((text) => text !== null).join(', '),
  };
}
