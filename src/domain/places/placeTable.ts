import { createDisplacementCalculator, getAngleBetweenDeg, getCircleExtent, type Coordinates } from '../geo';
import { PLACE_CATEGORIES, type Place, type PlaceCategory, type PlaceRecord } from './place';

/**
 * Places in parallel columns, sorted by latitude. The stored form is the searched form, so loading
 * decodes nothing and builds no index.
 */
export interface PlaceTable {
  /** Whether the table holds only the list of major places, without the OpenStreetMap set. */
  isMajorPlacesOnly: boolean;
  /** Degrees × `COORDINATE_SCALE`, ascending. */
  scaledLats: number[];
  /** Degrees × `COORDINATE_SCALE`. */
  scaledLons: number[];
  /** Indexes into `PLACE_CATEGORIES`. */
  categoryIndexes: number[];
  names: string[];
  /** Empty where the reading is unknown. */
  kanas: string[];
  /** The rows whose coordinates are approximate. */
  approximateRowIndexes: number[];
}

/** Five decimals, about one metre. */
const COORDINATE_SCALE = 100_000;

export function createPlaceTable(records: readonly PlaceRecord[], isMajorPlacesOnly: boolean): PlaceTable {
  const rows = [...records].sort((first, second) => first.lat - second.lat || first.lon - second.lon);
  return {
    isMajorPlacesOnly,
    scaledLats: rows.map(({ lat }) => Math.round(lat * COORDINATE_SCALE)),
    scaledLons: rows.map(({ lon }) => Math.round(lon * COORDINATE_SCALE)),
    categoryIndexes: rows.map(({ category }) => PLACE_CATEGORIES.indexOf(category)),
    names: rows.map(({ name }) => name),
    kanas: rows.map(({ kana }) => kana ?? ''),
    approximateRowIndexes: rows.flatMap(({ isApproximate }, index) => (isApproximate ? [index] : [])),
  };
}

/** The index of the first of the ascending `values` that is at least `minValue`, or their count. */
function findLowerBound(values: readonly number[], minValue: number): number {
  let startIndex = 0;
  let endIndex = values.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if ((values[middleIndex] ?? Infinity) < minValue) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/** The places of `categories` at most `radiusKm` from `origin`, in every direction and in table order. */
export function findPlacesInRadius(
  table: PlaceTable,
  origin: Coordinates,
  radiusKm: number,
  categories: readonly PlaceCategory[],
): Place[] {
  const { scaledLats, scaledLons, categoryIndexes, names, kanas } = table;
  const extent = getCircleExtent(origin.lat, radiusKm);
  const startIndex = findLowerBound(scaledLats, Math.floor((origin.lat - extent.latDeg) * COORDINATE_SCALE));
  const endIndex = findLowerBound(scaledLats, (origin.lat + extent.latDeg) * COORDINATE_SCALE + 1);
  const selectedCategories = PLACE_CATEGORIES.map((category) =>
    categories.includes(category) ? category : null,
  );
  const approximateRowIndexes = new Set(table.approximateRowIndexes);
  const calculateDisplacement = createDisplacementCalculator(origin);

  const places: Place[] = [];
  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
    const lon = (scaledLons[rowIndex] ?? NaN) / COORDINATE_SCALE;
    if (getAngleBetweenDeg(lon, origin.lon) > extent.lonDeg) continue;

    const category = selectedCategories[categoryIndexes[rowIndex] ?? NaN];
    if (!category) continue;

    const lat = (scaledLats[rowIndex] ?? NaN) / COORDINATE_SCALE;
    const { distanceKm, bearingDeg } = calculateDisplacement(lat, lon);
    if (distanceKm > radiusKm) continue;

    places.push({
      id: `${rowIndex}`,
      category,
      name: names[rowIndex] ?? '',
      kana: kanas[rowIndex] || null,
      isApproximate: approximateRowIndexes.has(rowIndex),
      lat,
      lon,
      distanceKm,
      bearingDeg,
    });
  }
  return places;
}
