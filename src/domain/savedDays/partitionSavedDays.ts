import type { IsoDate } from '../time';
import type { SavedDay } from './savedDay';

/** Each part starts with the day nearest to `today`, which itself is upcoming. */
export function partitionSavedDays(savedDays: readonly SavedDay[], today: IsoDate) {
  const sortedDays = [...savedDays].sort((first, second) => (first.date < second.date ? -1 : 1));
  return {
    upcomingDays: sortedDays.filter(({ date }) => date >= today),
    pastDays: sortedDays.filter(({ date }) => date < today).reverse(),
  };
}
