import { findPlacesInRadius, type PlaceTable } from '@/domain/places';

import type { PlaceQueryResult, PlaceSource } from './placeSource';

/** One result for each of the two map screens. More would be costly: a result can hold 50,000 places. */
const MAX_CACHED_RESULT_COUNT = 2;

function loadBundledPlaceTable(): PlaceTable {
  return require('@assets/data/places.json');
}

/** Loads the table on the first query, and keeps the most recently used results in memory. */
export function createBundledPlaceSource(loadTable: () => PlaceTable = loadBundledPlaceTable): PlaceSource {
  let table: PlaceTable | undefined;
  let cacheEntries: { key: string; result: PlaceQueryResult }[] = [];

  return {
    async query(lat, lon, radiusKm, categories) {
      table ??= loadTable();
      const key = [lat, lon, radiusKm, ...[...categories].sort()].join();
      const result = cacheEntries.find((entry) => entry.key === key)?.result ?? {
        places: findPlacesInRadius(table, { lat, lon }, radiusKm, categories),
        isMajorPlacesOnly: table.isMajorPlacesOnly,
      };

      const otherEntries = cacheEntries.filter((entry) => entry.key !== key);
      cacheEntries = [{ key, result }, ...otherEntries].slice(0, MAX_CACHED_RESULT_COUNT);
      return result;
    },
  };
}
