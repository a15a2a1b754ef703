import { WEATHER_PARTS_BY_CODE } from '@/domain/weather';
import { LANGUAGES } from '@/types/language';

import { getWeatherLabel } from './weatherLabel';

it.each([
  ['100', '晴れ', 'Clear'],
  ['101', '晴れ 時々 くもり', 'Clear, cloudy at times'],
  ['218', 'くもり のち 雨か雪', 'Cloudy, then rain or snow'],
  ['420', '朝は 雪 のち 晴れ', 'Morning snow, then clear'],
])('labels code %s in both languages', (weatherCode, expectedJapanese, expectedEnglish) => {
  expect(getWeatherLabel(weatherCode, 'ja')).toBe(expectedJapanese);
  expect(getWeatherLabel(weatherCode, 'en')).toBe(expectedEnglish);
});

it.each(LANGUAGES)('gives each code a distinct label in %s', (language) => {
  const codes = Object.keys(WEATHER_PARTS_BY_CODE);
  expect(new Set(codes.map((code) => getWeatherLabel(code, language))).size).toBe(codes.length);
});

it('labels an unknown code by its hundreds digit', () => {
  expect(getWeatherLabel('399', 'en')).toBe('Rain');
});
