import { getWeatherIconKind } from '.';

it.each([
  ['100', 'clear'],
  ['101', 'partlyCloudy'],
  ['211', 'partlyCloudy'],
  ['200', 'cloudy'],
  ['114', 'rain'],
  ['240', 'thunder'],
  ['303', 'snow'],
])('gives code %s the %s icon', (weatherCode, expectedKind) => {
  expect(getWeatherIconKind(weatherCode)).toBe(expectedKind);
});

it('ignores snow that falls only near the mountains', () => {
  expect(getWeatherIconKind('124')).toBe('clear');
});
