import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Sector } from '@/domain/direction';
import type { Coordinates } from '@/domain/geo';
import { selectSectorResults, type PlaceCategory, type SectorResult } from '@/domain/places';
import type { PlaceQueryResult } from '@/services/places';

export type PlaceSearch =
  | { status: 'noDirection' | 'noCategory' | 'loading' }
  | { status: 'failure'; retry(): void }
  | { status: 'success'; results: readonly SectorResult[]; isMajorPlacesOnly: boolean };

/**
 * The places inside `sectors`, nearest first. The source is queried for the whole circle, so new sectors
 * need no query. `categories` and `sectors` must be memoised.
 */
export function usePlaceSearch(
  { lat, lon }: Coordinates,
  radiusKm: number,
  categories: readonly PlaceCategory[],
  sectors: readonly Sector[],
): PlaceSearch {
  const { placeSource } = useServices();
  const query = useMemo(() => ({ lat, lon, radiusKm, categories }), [lat, lon, radiusKm, categories]);
  const [response, setResponse] = useState<{ query: typeof query; result: PlaceQueryResult | 'failure' }>();
  const result = response?.query === query ? response.result : undefined;
  const isQueryNeeded = result === undefined && categories.length > 0;

  useEffect(() => {
    if (!isQueryNeeded) return;
    let isCancelled = false;
    // The first query loads the place table, so the screen renders first.
    const timer = setTimeout(async () => {
      const nextResult = await placeSource
        .query(query.lat, query.lon, query.radiusKm, query.categories)
        .catch(() => 'failure' as const);
      if (!isCancelled) setResponse({ query, result: nextResult });
    });
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isQueryNeeded, placeSource, query]);

  return useMemo(() => {
    if (sectors.length === 0) return { status: 'noDirection' };
    if (categories.length === 0) return { status: 'noCategory' };
    if (result === undefined) return { status: 'loading' };
    if (result === 'failure') return { status: 'failure', retry: () => setResponse(undefined) };
    return {
      status: 'success',
      results: selectSectorResults(result.places, sectors),
      isMajorPlacesOnly: result.isMajorPlacesOnly,
    };
  }, [sectors, categories, result]);
}
