import { useCallback } from 'react';

import type { IsoDate } from '@/domain/time';
import type { Fortune } from '@/services/fortune';
import { loadFortuneService } from '@/services/fortune/loadFortuneService';
import { selectPerson } from '@/store/profileSlice';

import { useAppSelector } from './storeHooks';
import { useDeferredResult } from './useDeferredResult';

/** The saved person's fortune for `date`: `null` without a birth date, `undefined` until after first paint. */
export function useFortune(date: IsoDate): Fortune | null | undefined {
  const person = useAppSelector(selectPerson);
  const computeFortune = useCallback(() => {
    const { birthDate } = person;
    return birthDate === null ? null : loadFortuneService().getFortune({ ...person, birthDate }, date);
  }, [person, date]);
  const fortune = useDeferredResult(computeFortune);
  return person.birthDate === null ? null : fortune;
}
