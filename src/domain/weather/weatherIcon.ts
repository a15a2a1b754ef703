import { getWeatherParts, type WeatherCondition, type WeatherQualifier } from './weatherCodes';

export type WeatherIconKind = 'clear' | 'partlyCloudy' | 'cloudy' | 'rain' | 'thunder' | 'snow';

const ICON_KINDS: Record<WeatherCondition, WeatherIconKind> = {
  clear: 'clear',
  cloudy: 'cloudy',
  fog: 'cloudy',
  fogOrDrizzle: 'cloudy',
  rain: 'rain',
  intermittentRain: 'rain',
  brieflyHeavyRain: 'rain',
  heavyRain: 'rain',
  rainstorm: 'rain',
  rainOrSnow: 'rain',
  sleet: 'rain',
  rainOrThunder: 'thunder',
  rainWithThunder: 'thunder',
  thunderstorm: 'thunder',
  snow: 'snow',
  intermittentSnow: 'snow',
  brieflyHeavySnow: 'snow',
  heavySnow: 'snow',
  snowWithWind: 'snow',
  blizzard: 'snow',
  snowOrRain: 'snow',
  snowWithThunder: 'snow',
};

/** These limit the secondary condition to a small part of the area or of the day. */
const MINOR_QUALIFIERS: readonly WeatherQualifier[] = ['inMountains', 'onCoast', 'atDawn'];

/** Precipitation at any time of the day decides the icon, in this order. */
const PRECIPITATION_KINDS: readonly WeatherIconKind[] = ['snow', 'thunder', 'rain'];

export function getWeatherIconKind(weatherCode: string): WeatherIconKind {
  const parts = getWeatherParts(weatherCode);
  const primaryKind = ICON_KINDS[parts[0]];
  if (parts.length === 1 || MINOR_QUALIFIERS.includes(parts[1])) {
    return primaryKind;
  }
  const kinds = [primaryKind, ICON_KINDS[parts[2]]];
  return PRECIPITATION_KINDS.find((kind) => kinds.includes(kind)) ?? 'partlyCloudy';
}
