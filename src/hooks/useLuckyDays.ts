import { useCallback } from 'react';

import type { DateRange } from '@/domain/almanac';
import { searchLuckyDays, type LuckyDayResult, type Purpose, type SearchFilters } from '@/domain/search';
import { selectPerson } from '@/store/profileSlice';

import { useAppSelector } from './storeHooks';
import { useDeferredResult } from './useDeferredResult';

/** Searches after the screen has painted, and returns `undefined` until then. */
export function useLuckyDays(
  purpose: Purpose,
  period: DateRange,
  filters: SearchFilters,
): LuckyDayResult | undefined {
  const { birthDate } = useAppSelector(selectPerson);
  const { startDate, endDate } = period;
  const { dayType, weekdays, excludesCautions, excludesTenchusatsu } = filters;
  const tenchusatsuBirthDate = excludesTenchusatsu ? birthDate : null;

  return useDeferredResult(
    useCallback(
      () =>
        searchLuckyDays({
          purpose,
          startDate,
          endDate,
          dayType,
          weekdays,
          excludesCautions,
          tenchusatsuBirthDate,
        }),
      [purpose, startDate, endDate, dayType, weekdays, excludesCautions, tenchusatsuBirthDate],
    ),
  );
}
