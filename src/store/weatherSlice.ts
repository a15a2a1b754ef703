import { createSlice } from '@reduxjs/toolkit';

import type { WeatherCache } from '@/domain/weather';
import { WEATHER_CACHE_ID, WEATHER_CACHE_TABLE } from '@/services/storage/tables';
import type { Transaction } from '@/services/storage/Transaction';

interface WeatherState {
  cache: WeatherCache | null;
}

const initialState: WeatherState = { cache: null };

export async function readWeatherState(transaction: Transaction): Promise<WeatherState> {
  return {
    ...initialState,
    cache: (await transaction.readRow(WEATHER_CACHE_TABLE, WEATHER_CACHE_ID)) ?? null,
  };
}

export const weatherSlice = createSlice({ name: 'weather', initialState, reducers: {} });
