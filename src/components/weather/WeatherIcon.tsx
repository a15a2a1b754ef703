import { Icon, type IconName } from '@/components/ui/Icon';
import { getWeatherIconKind, type WeatherIconKind } from '@/domain/weather';
import type { ColorToken } from '@/theme';

const ICONS: Record<WeatherIconKind, { name: IconName; color: ColorToken }> = {
  clear: { name: 'sunny', color: 'sun' },
  partlyCloudy: { name: 'partly-sunny', color: 'sun' },
  cloudy: { name: 'cloudy', color: 'textMuted' },
  rain: { name: 'rainy', color: 'saturday' },
  thunder: { name: 'thunderstorm', color: 'saturday' },
  snow: { name: 'snow', color: 'saturday' },
};

export function WeatherIcon({ weatherCode, size }: { weatherCode: string; size: number }) {
  return <Icon {...ICONS[getWeatherIconKind(weatherCode)]} size={size} />;
}
