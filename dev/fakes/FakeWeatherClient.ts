import type { AreaTables } from '@/domain/weather';
import { type WeatherClient, WeatherRequestError } from '@/services/weather/WeatherClient';

import { createFakeForecast } from './fakeForecast';
import { createFakeAreaTables, listFakeAreas } from './fakeForecastAreas';

/** In `pending`, a request waits until its signal aborts or `resumePendingRequests` is called. */
export type FakeWeatherMode = 'success' | 'timeout' | 'serviceUnavailable' | 'pending';

export class FakeWeatherClient implements WeatherClient {
  /** The argument of each call of `getForecast`. */
  readonly requestedOfficeCodes: string[] = [];
  private readonly resumeCallbacks: (() => void)[] = [];

  constructor(
    private readonly clock: { now(): Date },
    public mode: FakeWeatherMode = 'success',
  ) {}

  async getForecast(officeCode: string, signal?: AbortSignal): Promise<unknown> {
    this.requestedOfficeCodes.push(officeCode);
    await this.simulateRequest(signal);
    return createFakeForecast(listFakeAreas(officeCode), this.clock.now());
  }

  async getAreaTables(signal?: AbortSignal): Promise<AreaTables> {
    await this.simulateRequest(signal);
    return createFakeAreaTables();
  }

  /** Changes the mode to `success` and answers the requests that are waiting. */
  resumePendingRequests(): void {
    this.mode = 'success';
    this.resumeCallbacks.splice(0).forEach((resume) => resume());
  }

  private async simulateRequest(signal: AbortSignal | undefined): Promise<void> {
    if (this.mode === 'timeout') {
      throw new WeatherRequestError({ kind: 'timeout' });
    }
    if (this.mode === 'serviceUnavailable') {
      throw new WeatherRequestError({ kind: 'httpError', statusCode: 503 });
    }
    if (this.mode === 'pending' && !signal?.aborted) {
      await new Promise<void>((resolve) => {
        this.resumeCallbacks.push(resolve);
        signal?.addEventListener('abort', () => resolve());
      });
    }
    if (signal?.aborted) {
      throw new WeatherRequestError({ kind: 'aborted' });
    }
  }
}
