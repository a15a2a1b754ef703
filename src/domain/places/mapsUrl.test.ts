import { createPlaceRecord } from '@test/fakes/FakePlaceSource';
import fc from 'fast-check';

import { getMapsUrl } from './mapsUrl';

const PROPERTY_OPTIONS = { seed: 20_260_204 };
const INN = createPlaceRecord({ name: 'B&B (Annex)', lat: 36.62, lon: 138.596 });
const nameArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'&=?#%+()/ 宿') }),
);

describe('getMapsUrl', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?ll=36.62,138.596&q=B%26B%20%28Annex%29'],
    ['android', 'geo:36.62,138.596?q=36.62,138.596(B%26B%20%28Annex%29)'],
  ] as const)('drops a labelled pin on %s', (platform, expectedUrl) => {
    expect(getMapsUrl(INN, platform)).toBe(expectedUrl);
  });

  it.each([
    ['ios', 'https://maps.apple.com/?sll=36.62,138.596&q=B%26B%20%28Annex%29'],
    ['android', 'geo:36.62,138.596?q=B%26B%20%28Annex%29'],
  ] as const)('searches for an approximate place by name on %s', (platform, expectedUrl) => {
    expect(getMapsUrl({ ...INN, isApproximate: true }, platform)).toBe(expectedUrl);
  });

  it.each([
    ['ios', (name: string) => name],
    ['android', (name: string) => `36.62,138.596(${name})`],
  ] as const)('keeps any name as text on %s', (platform, getExpectedQuery) => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        const { searchParams } = new URL(getMapsUrl({ ...INN, name }, platform));

        expect(searchParams.getAll('q')).toEqual([getExpectedQuery(name)]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
