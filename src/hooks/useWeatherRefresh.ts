import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { IsoDate } from '@/domain/time';
import { selectHome } from '@/store/profileSlice';
import { refreshWeather } from '@/store/weatherSlice';

import { useAppDispatch, useAppSelector } from './storeHooks';
import { useOnForeground } from './useOnForeground';

/** Keeps the home's forecast fresh for the calling screen. Returns a function that forces a refresh. */
export function useWeatherRefresh(date: IsoDate): () => Promise<void> {
  const { networkStatus } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const municipality = useAppSelector(selectHome)?.municipality;

  const requestRefresh = useCallback(
    async (isForced: boolean) => {
      if (!municipality || !navigation.isFocused()) return;
      await dispatch(refreshWeather({ municipality, date, isForced }));
    },
    [municipality, date, navigation, dispatch],
  );

  const refreshIfDue = useCallback(() => void requestRefresh(false), [requestRefresh]);
  useFocusEffect(refreshIfDue);
  useOnForeground(refreshIfDue);

  useEffect(() => {
    let wasOnline = true;
    return networkStatus.subscribe((isOnline) => {
      // Forced, because a request that started offline can only time out.
      if (isOnline && !wasOnline) void requestRefresh(true);
      wasOnline = isOnline;
    });
  }, [networkStatus, requestRefresh]);

  return () => requestRefresh(true);
}
