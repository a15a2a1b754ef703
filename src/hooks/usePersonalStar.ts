import { useMemo } from 'react';

import type { NineStar } from '@/domain/almanac';
import { getPersonalStar } from '@/domain/direction';
import { selectPerson } from '@/store/profileSlice';

import { useAppSelector } from './storeHooks';

/** `null` without a birth date. */
export function usePersonalStar(): NineStar | null {
  const { birthDate } = useAppSelector(selectPerson);
  return useMemo(() => (birthDate === null ? null : getPersonalStar(birthDate)), [birthDate]);
}
