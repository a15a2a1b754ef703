import { createPlaceTable, findPlacesInRadius, type PlaceCategory, type PlaceRecord } from '@/domain/places';
import type { PlaceQueryResult, PlaceSource } from '@/services/places';

export interface PlaceQuery {
  lat: number;
  lon: number;
  radiusKm: number;
  categories: readonly PlaceCategory[];
}

/** Answers from `records` without a cache, and records every query. */
export class FakePlaceSource implements PlaceSource {
  readonly queries: PlaceQuery[] = [];
  isMajorPlacesOnly = false;
  /** While set, `query` rejects with it. */
  error: Error | null = null;

  constructor(private readonly records: readonly PlaceRecord[] = []) {}

  async query(
    lat: number,
    lon: number,
    radiusKm: number,
    categories: readonly PlaceCategory[],
  ): Promise<PlaceQueryResult> {
    this.queries.push({ lat, lon, radiusKm, categories });
    if (this.error) throw this.error;

    const table = createPlaceTable(this.records, this.isMajorPlacesOnly);
    return {
      places: findPlacesInRadius(table, { lat, lon }, radiusKm, categories),
      isMajorPlacesOnly: this.isMajorPlacesOnly,
    };
  }
}

/** An exactly located shrine at Tokyo Station, with `overrides` applied. */
export function createPlaceRecord(overrides: Partial<PlaceRecord> = {}): PlaceRecord {
  return {
    category: 'shrine',
    name: '八幡神社',
    kana: null,
    lat: 35.68124,
    lon: 139.76712,
    isApproximate: false,
    ...overrides,
  };
}
