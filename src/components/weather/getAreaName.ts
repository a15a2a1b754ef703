import type { WeatherCache } from '@/domain/weather';
import type { Language } from '@/types/language';

export function getAreaName({ areaName, areaEnglishName }: WeatherCache, language: Language): string {
  return language === 'ja' ? areaName : areaEnglishName;
}
