import { ROKUYO } from '@/domain/almanac';
import { isOneOf } from '@/domain/isOneOf';
import type { DayMark } from '@/domain/search';
import type { AlmanacTerms } from '@/types/almanacTerms';
import type { Term } from '@/types/term';

import { useAlmanacTerms } from './useAlmanacTerms';

export function getDayMarkTerm(mark: DayMark, { categories, flags, rokuyo }: AlmanacTerms): Term {
  if (mark === 'buildingChoku') return categories.choku;
  if (mark === 'doyo' || mark === 'tenchusatsu') return categories[mark];
  return isOneOf(ROKUYO, mark) ? rokuyo[mark] : flags[mark];
}

/** Returns a function that gives a mark's short label: 大安, Tenshanichi. */
export function useDayMarkLabel(): (mark: DayMark) => string {
  const terms = useAlmanacTerms();
  return (mark) => getDayMarkTerm(mark, terms).label;
}
