import { useServices } from '@/context/ServicesContext';
import type { IsoDate } from '@/domain/time';
import {
  getCurrentWeather,
  isWeatherStale,
  type CurrentWeather,
  type WeatherMunicipality,
} from '@/domain/weather';
import {
  refreshWeather,
  selectIsWeatherCacheUnsaved,
  selectWeatherCache,
  selectWeatherRefresh,
} from '@/store/weatherSlice';

import { useAppDispatch, useAppSelector } from './storeHooks';
import { useIsOnline } from './useIsOnline';

export interface Weather {
  /** `null` unless the cache holds this date for this home. */
  current: CurrentWeather | null;
  isLoading: boolean;
  isStale: boolean;
  hasFailed: boolean;
  isOnline: boolean;
  isCacheUnsaved: boolean;
  retry(): void;
}

export function useWeather(municipality: WeatherMunicipality, date: IsoDate): Weather {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const cache = useAppSelector(selectWeatherCache);
  const refresh = useAppSelector((state) => selectWeatherRefresh(state, municipality.code, date));

  return {
    current: getCurrentWeather(cache, municipality.code, date),
    // Without a refresh, the focused screen is about to start one.
    isLoading: refresh?.isPending ?? true,
    isStale: isWeatherStale(cache, municipality.code, clock.now()),
    hasFailed: refresh?.hasFailed ?? false,
    isOnline: useIsOnline(),
    isCacheUnsaved: useAppSelector(selectIsWeatherCacheUnsaved),
    retry: () => void dispatch(refreshWeather({ municipality, date, isForced: false })),
  };
}
