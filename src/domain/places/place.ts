import type { Coordinates, Displacement } from '../geo';

export const PLACE_CATEGORIES = ['shrine', 'temple', 'lodging', 'onsen'] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** A place as it is stored. */
export interface PlaceRecord extends Coordinates {
  category: PlaceCategory;
  name: string;
  /** The reading of `name`, in hiragana, where it is known. */
  kana: string | null;
  /** The coordinates are those of the surrounding town, up to 2 km away. */
  isApproximate: boolean;
}

/** A place as measured from the origin of a query. */
export interface Place extends PlaceRecord, Displacement {
  /** Unique within one place table; it changes when the table is regenerated. */
  id: string;
}
