import { createCacheFixture } from '@test/fixtures/weather';

import { weatherCacheSchema } from '.';

const cache = createCacheFixture();

it.each([
  ['resolved', cache],
  ['unresolved', createCacheFixture({ resolvedArea: null })],
])('reads back a cache whose area is %s from JSON', (_, storedCache) => {
  expect(weatherCacheSchema.validateSync(JSON.parse(JSON.stringify(storedCache)))).toEqual(storedCache);
});

it.each([
  ['null', null],
  ['a missing municipality', { ...cache, municipalityCode: undefined }],
  ['an invalid instant', { ...cache, fetchedAt: 'yesterday' }],
  ['a temperature as a string', { ...cache, days: [{ ...cache.days[0], max: '13' }] }],
  ['a weather code without a label', { ...cache, days: [{ ...cache.days[0], weatherCode: '900' }] }],
])('rejects %s', (_, row) => {
  expect(weatherCacheSchema.isValidSync(row)).toBe(false);
});
