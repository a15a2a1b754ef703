import { createSlice } from '@reduxjs/toolkit';

import type { Profile } from '@/domain/profile';
import type { IsoDate } from '@/domain/time';
import { isWeatherStale, type WeatherCache, type WeatherMunicipality } from '@/domain/weather';
import { WEATHER_CACHE_ID, WEATHER_CACHE_TABLE } from '@/services/storage/tables';
import type { Transaction } from '@/services/storage/Transaction';
import { fetchWeather } from '@/services/weather';

import { getThunkCreator } from './thunk';

interface WeatherRefresh {
  requestId: string;
  municipalityCode: string;
  date: IsoDate;
  isPending: boolean;
  /** Stays set during a retry, until a request succeeds. */
  hasFailed: boolean;
}

interface WeatherState {
  cache: WeatherCache | null;
  /** Whether `cache` is in memory only, because its write failed. */
  isCacheUnsaved: boolean;
  /** The latest refresh since launch. The response to any earlier one is dropped. */
  refresh: WeatherRefresh | null;
}

interface RefreshRequest {
  municipality: WeatherMunicipality;
  date: IsoDate;
  /** Sends the request even when the cache is fresh or another request is pending. */
  isForced: boolean;
}

type RefreshResult =
  | { status: 'success'; cache: WeatherCache; isCacheUnsaved: boolean }
  | { status: 'failure' }
  | { status: 'obsolete' };

const initialState: WeatherState = { cache: null, isCacheUnsaved: false, refresh: null };

const createThunk = getThunkCreator<{ weather: WeatherState; profile: { saved: Profile | null } }>();

export async function readWeatherState(transaction: Transaction): Promise<WeatherState> {
  return {
    ...initialState,
    cache: (await transaction.readRow(WEATHER_CACHE_TABLE, WEATHER_CACHE_ID)) ?? null,
  };
}

function findRefresh({ refresh }: WeatherState, municipalityCode: string, date: IsoDate) {
  return refresh?.municipalityCode === municipalityCode && refresh.date === date ? refresh : null;
}

function isRefreshDue(state: WeatherState, { municipality, date }: RefreshRequest, now: Date): boolean {
  const refresh = findRefresh(state, municipality.code, date);
  if (!refresh) return true;
  return !refresh.isPending && (refresh.hasFailed || isWeatherStale(state.cache, municipality.code, now));
}

export const refreshWeather = createThunk(
  'weather/refresh',
  async ({ municipality }: RefreshRequest, { extra, getState, requestId }): Promise<RefreshResult> => {
    const result = await fetchWeather({
      client: extra.weatherClient,
      municipality,
      previousCache: getState().weather.cache,
      now: extra.clock.now(),
      signal: extra.storeSignal,
    });

    const { weather, profile } = getState();
    const isSameHome = profile.saved?.home?.municipality.code === municipality.code;
    if (!isSameHome || weather.refresh?.requestId !== requestId) return { status: 'obsolete' };
    if (result.status === 'failure') return { status: 'failure' };

    try {
      await extra.database.transact((transaction) =>
        transaction.writeRow(WEATHER_CACHE_TABLE, WEATHER_CACHE_ID, result.cache),
      );
      return { ...result, isCacheUnsaved: false };
    } catch {
      return { ...result, isCacheUnsaved: true };
    }
  },
  {
    condition: (request, { extra, getState }) =>
      request.isForced || isRefreshDue(getState().weather, request, extra.clock.now()),
  },
);

function applyResult(state: WeatherState, requestId: string, result: RefreshResult): WeatherState {
  if (state.refresh?.requestId !== requestId) return state;
  if (result.status === 'obsolete') return { ...state, refresh: null };
  const refresh = { ...state.refresh, isPending: false, hasFailed: result.status === 'failure' };
  return result.status === 'failure'
    ? { ...state, refresh }
    : { cache: result.cache, isCacheUnsaved: result.isCacheUnsaved, refresh };
}

export const weatherSlice = createSlice({
  name: 'weather',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(refreshWeather.pending, (state, { meta: { requestId, arg } }) => {
        const { date, municipality } = arg;
        const hasFailed = findRefresh(state, municipality.code, date)?.hasFailed ?? false;
        state.refresh = { requestId, municipalityCode: municipality.code, date, isPending: true, hasFailed };
      })
      .addCase(refreshWeather.fulfilled, (state, { meta, payload }) =>
        applyResult(state, meta.requestId, payload),
      )
      .addCase(refreshWeather.rejected, (state, { meta }) =>
        applyResult(state, meta.requestId, { status: 'failure' }),
      );
  },
  selectors: {
    selectWeatherCache: (state) => state.cache,
    selectIsWeatherCacheUnsaved: (state) => state.isCacheUnsaved,
    selectWeatherRefresh: findRefresh,
  },
});

export const { selectWeatherCache, selectIsWeatherCacheUnsaved, selectWeatherRefresh } =
  weatherSlice.selectors;
