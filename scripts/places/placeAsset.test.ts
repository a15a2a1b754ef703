import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createBundledPlaceSource } from '@/services/places';

import { parsePlaceList } from './placeList';

/** The full set may move an approximate lodging this far. */
const MAX_OFFSET_KM = 2.01;

it('bundles every row of the place list', async () => {
  const records = parsePlaceList(readFileSync(path.join(__dirname, '../data/places.tsv'), 'utf8'));
  const source = createBundledPlaceSource();
  const missingNames: string[] = [];

  for (const { lat, lon, category, name } of records) {
    const { places } = await source.query(lat, lon, MAX_OFFSET_KM, [category]);
    if (!places.some((place) => place.name === name)) missingNames.push(name);
  }

  expect(missingNames).toEqual([]);
});
