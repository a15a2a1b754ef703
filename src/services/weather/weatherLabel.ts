import { getWeatherParts } from '@/domain/weather';
import { weatherLabels as englishLabels } from '@/locales/en/weatherLabels';
import { weatherLabels as japaneseLabels } from '@/locales/ja/weatherLabels';
import type { Language } from '@/types/language';

const LABELS = { ja: japaneseLabels, en: englishLabels };

/** Code 101 gives 晴れ 時々 くもり, or "Clear, cloudy at times". */
export function getWeatherLabel(weatherCode: string, language: Language): string {
  const { conditions, qualifiers } = LABELS[language];
  const parts = getWeatherParts(weatherCode);
  const primary = conditions[parts[0]];
  const label = parts.length === 1 ? primary : qualifiers[parts[1]](primary, conditions[parts[2]]);
  return label.charAt(0).toUpperCase() + label.slice(1);
}
