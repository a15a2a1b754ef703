import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { getReadingKey, type ReadingRequest } from '@/services/fortune';
import { selectReadingEntry, type ReadingEntry } from '@/store/fortuneSlice';
import { loadReading } from '@/store/loadReading';

import { useAppDispatch, useAppSelector } from './storeHooks';

/**
 * `undefined` until the database has been searched. The generation stops when the screen loses focus, so
 * that the next screen's does not queue behind it.
 */
export function useReadingEntry({ inputs, date, language }: ReadingRequest): ReadingEntry | undefined {
  const dispatch = useAppDispatch();
  const id = getReadingKey({ inputs, date, language });
  const entry = useAppSelector((state) => selectReadingEntry(state, id));
  const shouldLoad = useIsFocused() && (entry === undefined || entry.status === 'generating');

  useEffect(() => {
    if (!shouldLoad) return;
    const loading = dispatch(loadReading({ inputs, date, language }));
    return () => loading.abort();
  }, [shouldLoad, dispatch, inputs, date, language]);

  return entry;
}
