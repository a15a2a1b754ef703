import type { Place, PlaceCategory } from '@/domain/places';

export interface PlaceQueryResult {
  /** In every direction and unsorted; `selectSectorResults` filters and sorts them. */
  places: readonly Place[];
  /** When true, the results must say that they show major places only. */
  isMajorPlacesOnly: boolean;
}

export interface PlaceSource {
  /** The places of `categories` at most `radiusKm` from the point. */
  query(
    lat: number,
    lon: number,
    radiusKm: number,
    categories: readonly PlaceCategory[],
  ): Promise<PlaceQueryResult>;
}
