export { weatherCacheSchema } from './cacheSchema';
export { createWeatherCache } from './createCache';
export { type Forecast, forecastSchema } from './forecastSchema';
export { areAreaCodesCurrent, type AreaTables, resolveArea } from './resolveArea';
export * from './selectWeather';
export type * from './types';
export * from './weatherCodes';
export * from './weatherIcon';
