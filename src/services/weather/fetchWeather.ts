import { ValidationError } from 'yup';

import { getJapanDate } from '@/domain/time';
import {
  areAreaCodesCurrent,
  createWeatherCache,
  type Forecast,
  forecastSchema,
  getCurrentWeather,
  resolveArea,
  type ResolvedArea,
  type WeatherCache,
  type WeatherMunicipality,
} from '@/domain/weather';

import { type WeatherClient, type WeatherFailure, WeatherRequestError } from './WeatherClient';

export interface FetchWeatherOptions {
  client: WeatherClient;
  municipality: WeatherMunicipality;
  /** Ignored when it belongs to another municipality. */
  previousCache: WeatherCache | null;
  now: Date;
  signal?: AbortSignal;
}

export type FetchWeatherResult =
  { status: 'success'; cache: WeatherCache } | { status: 'failure'; failure: WeatherFailure };

/** Rethrows `error` unless it is an expected failure of a request or of its validation. */
function getExpectedFailure(error: unknown): WeatherFailure {
  if (error instanceof WeatherRequestError) {
    return error.failure;
  }
  if (ValidationError.isError(error)) {
    return { kind: 'invalidResponse' };
  }
  throw error;
}

async function getResolvedArea(
  { client, municipality, previousCache, signal }: FetchWeatherOptions,
  forecast: Forecast,
): Promise<ResolvedArea | null> {
  const storedArea =
    previousCache?.municipalityCode === municipality.code ? previousCache.resolvedArea : null;
  if (storedArea && areAreaCodesCurrent(storedArea, forecast)) {
    return storedArea;
  }
  try {
    return resolveArea(await client.getAreaTables(signal), municipality.code) ?? storedArea;
  } catch (error) {
    if (getExpectedFailure(error).kind === 'aborted') {
      throw error;
    }
    // The forecast is usable without the tables, and the next refresh requests them again.
    return storedArea;
  }
}

/** Downloads the home's forecast. A successful result always holds the date of `now`. */
export async function fetchWeather(options: FetchWeatherOptions): Promise<FetchWeatherResult> {
  const { client, municipality, previousCache, now, signal } = options;
  try {
    const forecast = forecastSchema.validateSync(await client.getForecast(municipality.officeCode, signal));
    const resolvedArea = await getResolvedArea(options, forecast);
    if (signal?.aborted) {
      return { status: 'failure', failure: { kind: 'aborted' } };
    }
    const cache = createWeatherCache({ forecast, municipality, resolvedArea, previousCache, now });
    return getCurrentWeather(cache, municipality.code, getJapanDate(now))
      ? { status: 'success', cache }
      : { status: 'failure', failure: { kind: 'invalidResponse' } };
  } catch (error) {
    return { status: 'failure', failure: getExpectedFailure(error) };
  }
}
