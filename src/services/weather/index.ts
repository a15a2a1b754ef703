export * from './fetchWeather';
export * from './JmaWeatherClient';
export * from './WeatherClient';
export * from './weatherLabel';
