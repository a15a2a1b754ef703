import { ROKUYO } from '@/domain/almanac';
import { isOneOf } from '@/domain/isOneOf';
import type { DayMark } from '@/domain/search';

import { useAlmanacTerms } from './useAlmanacTerms';

/** Returns a function that gives a mark's short label: 大安, Tenshanichi. */
export function useDayMarkLabel(): (mark: DayMark) => string {
  const { categories, flags, rokuyo } = useAlmanacTerms();
  return (mark) => {
    if (mark === 'buildingChoku') return categories.choku.label;
    if (mark === 'doyo' || mark === 'tenchusatsu') return categories[mark].label;
    return isOneOf(ROKUYO, mark) ? rokuyo[mark].label : flags[mark].label;
  };
}
