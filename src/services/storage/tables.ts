import { directionPresetSchema, type DirectionPreset } from '@/domain/direction';
import { savedDaySchema, type SavedDay } from '@/domain/savedDays';
import { weatherCacheSchema, type WeatherCache } from '@/domain/weather';

import type { Table } from './Transaction';

/** One row, under `WEATHER_CACHE_ID`. */
export const WEATHER_CACHE_TABLE: Table<WeatherCache> = { name: 'weather_cache', schema: weatherCacheSchema };
export const WEATHER_CACHE_ID = 'home';

/** By the preset's `id`. */
export const PRESETS_TABLE: Table<DirectionPreset> = {
  name: 'direction_presets',
  schema: directionPresetSchema,
};

/** By `date`. */
export const SAVED_DAYS_TABLE: Table<SavedDay> = { name: 'saved_days', schema: savedDaySchema };
