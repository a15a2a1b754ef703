import type { AreaTables } from '@/domain/weather';

export type WeatherFailure =
  | { kind: 'timeout' }
  | { kind: 'network' }
  | { kind: 'httpError'; statusCode: number }
  /** The body is not a forecast, or it has no forecast for today. */
  | { kind: 'invalidResponse' }
  | { kind: 'aborted' };

export class WeatherRequestError extends Error {
  constructor(readonly failure: WeatherFailure) {
    super(`weather request failed: ${JSON.stringify(failure)}`);
    this.name = 'WeatherRequestError';
  }
}

/** Each method returns unvalidated bodies, or rejects with a `WeatherRequestError`. */
export interface WeatherClient {
  getForecast(officeCode: string, signal?: AbortSignal): Promise<unknown>;
  /** The tables cover the whole country, so the request reveals nothing about the home. */
  getAreaTables(signal?: AbortSignal): Promise<AreaTables>;
}
