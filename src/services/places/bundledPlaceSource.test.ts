import { createPlaceRecord } from '@test/fakes/FakePlaceSource';

import { createPlaceTable, PLACE_CATEGORIES } from '@/domain/places';

import { createBundledPlaceSource } from './bundledPlaceSource';

const TABLE = createPlaceTable([createPlaceRecord({ lat: 35.1, lon: 139 })], true);

describe('createBundledPlaceSource', () => {
  it('loads no table before the first query', () => {
    const loadTable = jest.fn(() => TABLE);

    createBundledPlaceSource(loadTable);

    expect(loadTable).not.toHaveBeenCalled();
  });

  it('reports a table of major places only', async () => {
    const result = await createBundledPlaceSource(() => TABLE).query(35, 139, 50, ['shrine']);

    expect(result.isMajorPlacesOnly).toBe(true);
  });

  it('answers a repeated query from the cache, whatever the order of categories', async () => {
    const source = createBundledPlaceSource(() => TABLE);
    const firstResult = await source.query(35, 139, 50, ['shrine', 'onsen']);

    expect(await source.query(35, 139, 50, ['onsen', 'shrine'])).toBe(firstResult);
  });

  it.each([
    ['latitude', 34, 139, 50, 'shrine'],
    ['longitude', 35, 138, 50, 'shrine'],
    ['radius', 35, 139, 5, 'shrine'],
    ['category', 35, 139, 50, 'temple'],
  ] as const)('searches again for another %s', async (_, lat, lon, radiusKm, category) => {
    const source = createBundledPlaceSource(() => TABLE);
    await source.query(35, 139, 50, ['shrine']);

    expect((await source.query(lat, lon, radiusKm, [category])).places).toEqual([]);
  });

  it('evicts the least recently used result', async () => {
    const source = createBundledPlaceSource(() => TABLE);
    const firstResult = await source.query(35, 139, 50, ['shrine']);
    await source.query(35, 139, 60, ['shrine']);
    await source.query(35, 139, 70, ['shrine']);

    expect(await source.query(35, 139, 50, ['shrine'])).not.toBe(firstResult);
  });

  it('finds Meiji Jingū near Tokyo Station in the bundled table', async () => {
    const { places } = await createBundledPlaceSource().query(35.68124, 139.76712, 10, PLACE_CATEGORIES);

    expect(places).toContainEqual(expect.objectContaining({ name: '明治神宮', category: 'shrine' }));
  });
});
