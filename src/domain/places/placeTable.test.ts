import { createPlaceRecord } from '@test/fakes/FakePlaceSource';
import { distance } from '@turf/distance';
import fc from 'fast-check';

import { PLACE_CATEGORIES } from './place';
import { createPlaceTable, findPlacesInRadius } from './placeTable';

const TOKYO = { lat: 35.68124, lon: 139.76712 };

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: 3_300_000, max: 3_900_000 }).map((value) => value / 100_000),
  lon: fc.integer({ min: 13_600_000, max: 14_300_000 }).map((value) => value / 100_000),
});
const recordsArbitrary = fc
  .array(fc.tuple(coordinatesArbitrary, fc.constantFrom(...PLACE_CATEGORIES)), {
    maxLength: 200,
    size: 'max',
  })
  .map((rows) =>
    rows.map(([point, category], index) => createPlaceRecord({ ...point, category, name: `${index}` })),
  );

describe('findPlacesInRadius', () => {
  it('finds what a full scan with Turf finds', () => {
    fc.assert(
      fc.property(
        recordsArbitrary,
        coordinatesArbitrary,
        fc.integer({ min: 5, max: 300 }),
        fc.subarray([...PLACE_CATEGORIES]),
        (records, origin, radiusKm, categories) => {
          const expectedRecords = records.filter(
            ({ lat, lon, category }) =>
              categories.includes(category) && distance([origin.lon, origin.lat], [lon, lat]) <= radiusKm,
          );

          const places = findPlacesInRadius(createPlaceTable(records, false), origin, radiusKm, categories);

          expect(places.map(({ name }) => name).sort()).toEqual(
            expectedRecords.map(({ name }) => name).sort(),
          );
        },
      ),
      { seed: 20_260_204, numRuns: 200 },
    );
  });

  it('returns every stored field of each row', () => {
    const north = createPlaceRecord({ name: '北の宿', category: 'lodging', lat: 35.7, isApproximate: true });
    const south = createPlaceRecord({ name: '南寺', kana: 'みなみでら', category: 'temple', lat: 35.6 });

    const places = findPlacesInRadius(createPlaceTable([north, south], false), TOKYO, 50, PLACE_CATEGORIES);

    expect(places).toMatchObject([south, north]);
  });

  it('gives namesakes at one point different ids', () => {
    const table = createPlaceTable([createPlaceRecord(), createPlaceRecord()], false);

    const ids = findPlacesInRadius(table, TOKYO, 5, PLACE_CATEGORIES).map(({ id }) => id);

    expect(new Set(ids).size).toBe(2);
  });

  // 50 km is 0.449660° of latitude.
  it.each([
    [35.44966, 1],
    [35.44967, 0],
    [34.55034, 1],
    [34.55033, 0],
  ])('at the rim of the circle, latitude %d gives %d places', (lat, expectedCount) => {
    const table = createPlaceTable([createPlaceRecord({ lat, lon: 139 })], false);

    expect(findPlacesInRadius(table, { lat: 35, lon: 139 }, 50, PLACE_CATEGORIES)).toHaveLength(
      expectedCount,
    );
  });
});
