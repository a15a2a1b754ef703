import { AxiosError, type AxiosInstance, create as createAxios, isAxiosError } from 'axios';

import type { AreaTables } from '@/domain/weather';

import { type WeatherClient, type WeatherFailure, WeatherRequestError } from './WeatherClient';

const JMA_BASE_URL = 'https://www.jma.go.jp/bosai';
/** The page that the attribution links to. */
export const JMA_FORECAST_PAGE_URL = `${JMA_BASE_URL}/forecast/`;

const DEFAULT_TIMEOUT_MS = 10_000;

function getFailure({ code, response }: AxiosError): WeatherFailure {
  if (code === AxiosError.ERR_CANCELED) {
    return { kind: 'aborted' };
  }
  if (code === AxiosError.ETIMEDOUT) {
    return { kind: 'timeout' };
  }
  return response ? { kind: 'httpError', statusCode: response.status } : { kind: 'network' };
}

export class JmaWeatherClient implements WeatherClient {
  private readonly http: AxiosInstance;

  constructor(baseUrl = JMA_BASE_URL, timeoutMs = DEFAULT_TIMEOUT_MS) {
    this.http = createAxios({
      baseURL: baseUrl,
      timeout: timeoutMs,
      // React Native stores and sends cookies by default.
      withCredentials: false,
      transitional: { clarifyTimeoutError: true },
    });
  }

  getForecast(officeCode: string, signal?: AbortSignal): Promise<unknown> {
    return this.getBody(`/forecast/data/forecast/${officeCode}.json`, signal);
  }

  async getAreaTables(signal?: AbortSignal): Promise<AreaTables> {
    const [hierarchy, stations, weekAreas] = await Promise.all([
      this.getBody('/common/const/area.json', signal),
      this.getBody('/forecast/const/forecast_area.json', signal),
      this.getBody('/forecast/const/week_area05.json', signal),
    ]);
    return { hierarchy, stations, weekAreas };
  }

  private async getBody(path: string, signal: AbortSignal | undefined): Promise<unknown> {
    try {
      const response = await this.http.get<unknown>(path, { signal });
      return response.data;
    } catch (error) {
      throw isAxiosError(error) ? new WeatherRequestError(getFailure(error)) : error;
    }
  }
}
