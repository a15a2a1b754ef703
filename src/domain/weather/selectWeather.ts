import { getJapanDate, type IsoDate, MS_PER_MINUTE } from '../time';
import type { WeatherCache, WeatherDay } from './types';

export interface CurrentWeather {
  cache: WeatherCache;
  today: WeatherDay;
  /** The dates after today, in order; up to seven. */
  upcomingDays: WeatherDay[];
}

/** JMA reports at 05:00, 11:00 and 17:00, and amends a report at any time. */
const WEATHER_MAX_AGE_MS = 30 * MS_PER_MINUTE;

/** @returns `null` when `cache` belongs to another municipality or lacks `date`. */
export function getCurrentWeather(
  cache: WeatherCache | null,
  municipalityCode: string,
  date: IsoDate,
): CurrentWeather | null {
  if (cache?.municipalityCode !== municipalityCode) {
    return null;
  }
  const today = cache.days.find((day) => day.date === date);
  return today ? { cache, today, upcomingDays: cache.days.filter((day) => day.date > date) } : null;
}

export function isWeatherStale(cache: WeatherCache | null, municipalityCode: string, now: Date): boolean {
  if (!cache?.resolvedArea || !getCurrentWeather(cache, municipalityCode, getJapanDate(now))) {
    return true;
  }
  // A negative age means that the device's clock was set back.
  const ageMs = now.getTime() - Date.parse(cache.fetchedAt);
  return ageMs < 0 || ageMs >= WEATHER_MAX_AGE_MS;
}
