import { createPlaceRecord } from '@test/fakes/FakePlaceSource';

import { getDestination } from '@/domain/geo/destination';
import type { PlaceRecord } from '@/domain/places';

import { mergePlaces } from './mergePlaces';

const SHRINE = createPlaceRecord({ name: '鶴岡八幡宮', kana: 'つるがおかはちまんぐう' });

function moveEast(record: PlaceRecord, distanceKm: number): PlaceRecord {
  return { ...record, ...getDestination(record, { distanceKm, bearingDeg: 90 }) };
}

describe('mergePlaces', () => {
  it('keeps the listed record in place of a namesake within 300 m', () => {
    expect(mergePlaces([SHRINE], [moveEast(SHRINE, 0.29)])).toEqual([SHRINE]);
  });

  it('keeps a namesake beyond 300 m', () => {
    expect(mergePlaces([SHRINE], [moveEast(SHRINE, 0.31)])).toHaveLength(2);
  });

  it('keeps a namesake of another category', () => {
    expect(mergePlaces([SHRINE], [{ ...SHRINE, category: 'lodging' }])).toHaveLength(2);
  });

  it.each([
    ['新勝寺', '成田山 新勝寺'],
    ['成田山新勝寺', '新勝寺'],
    ['龍安寺', '竜安寺'],
    ['浅草寺', '浅草寺（Sensō-ji）'],
  ])('treats listed %s and %s as one place', (listedName, osmName) => {
    expect(mergePlaces([{ ...SHRINE, name: listedName }], [{ ...SHRINE, name: osmName }])).toHaveLength(1);
  });

  it('keeps a bathhouse that is named after a listed town', () => {
    const town = createPlaceRecord({ category: 'onsen', name: '草津温泉' });

    expect(mergePlaces([town], [{ ...town, name: '草津温泉 大滝乃湯' }])).toHaveLength(2);
  });

  it('matches a listed hot spring within 2 km', () => {
    const town = createPlaceRecord({ category: 'onsen', name: '草津温泉' });

    expect(mergePlaces([town], [moveEast(town, 1.9)])).toEqual([town]);
  });

  it('gives an approximate lodging the exact coordinates of its namesake', () => {
    const listed = createPlaceRecord({ category: 'lodging', name: '奈良屋', isApproximate: true });
    const exact = { ...moveEast(listed, 1.5), isApproximate: false };

    expect(mergePlaces([listed], [exact])).toEqual([exact]);
  });

  it.each([
    ['草津温泉 松屋', 1],
    ['小松屋', 2],
  ])('merges the approximate lodging 松屋 and %s into %d', (osmName, expectedCount) => {
    const listed = createPlaceRecord({ category: 'lodging', name: '松屋', isApproximate: true });

    expect(mergePlaces([listed], [{ ...listed, name: osmName, isApproximate: false }])).toHaveLength(
      expectedCount,
    );
  });

  it('merges a node and an outline of one place, keeping the reading', () => {
    const node = { ...SHRINE, kana: null };

    expect(mergePlaces([], [node, moveEast(SHRINE, 0.05)])).toEqual([SHRINE]);
  });
});
