import { createPlaceRecord } from '@test/fakes/FakePlaceSource';
import fc from 'fast-check';

import { getCyclicItem } from '../cycle';
import { DIRECTION_SYSTEMS, getSectors, type Sector } from '../direction';
import type { Place } from './place';
import { MAX_MARKER_COUNT, selectMarkedResults, selectSectorResults } from './sectorResults';

const PROPERTY_OPTIONS = { seed: 20_260_204, numRuns: 300 };
const NORTH: Sector = { centerDeg: 0, widthDeg: 45 };
const NORTHEAST: Sector = { centerDeg: 45, widthDeg: 45 };

function createPlace(bearingDeg: number, distanceKm = 10, id = '0'): Place {
  return { ...createPlaceRecord(), id, bearingDeg, distanceKm };
}

/** An oracle that compares with the two edges, unlike `isBearingInSector`. */
function isBetweenEdges(bearingDeg: number, { centerDeg, widthDeg }: Sector): boolean {
  return [bearingDeg - 360, bearingDeg, bearingDeg + 360].some(
    (turnDeg) => turnDeg >= centerDeg - widthDeg / 2 && turnDeg <= centerDeg + widthDeg / 2,
  );
}

// Every edge in the app is a multiple of 7.5°, so these bearings lie on or within 0.1° of one.
const nearEdgeBearingArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 47 }), fc.integer({ min: -10, max: 10 }))
  .map(([edgeIndex, hundredths]) => ((edgeIndex * 750 + hundredths + 36_000) % 36_000) / 100);
const anyBearingArbitrary = fc.integer({ min: 0, max: 359_999 }).map((value) => value / 1000);
const placesArbitrary = fc
  .array(
    fc.tuple(fc.oneof(nearEdgeBearingArbitrary, anyBearingArbitrary), fc.integer({ min: 1, max: 300 })),
    {
      maxLength: 60,
      size: 'max',
    },
  )
  .map((rows) =>
    rows.map(([bearingDeg, distanceKm], index) => createPlace(bearingDeg, distanceKm, `${index}`)),
  );

const systemSectorsArbitrary = fc
  .constantFrom(...DIRECTION_SYSTEMS)
  .chain((system) => fc.shuffledSubarray([...getSectors(system)]));
const freeSectorsArbitrary = fc.array(
  fc.record({
    centerDeg: fc.integer({ min: 0, max: 360 * 64 - 1 }).map((value) => value / 64),
    widthDeg: fc.constantFrom(15, 30, 45, 60),
  }),
);
const sectorsArbitrary = fc.oneof(systemSectorsArbitrary, freeSectorsArbitrary);

describe('selectSectorResults', () => {
  it('lists a place only when its exact and displayed bearings are inside its sector', () => {
    fc.assert(
      fc.property(placesArbitrary, sectorsArbitrary, (places, sectors) =>
        selectSectorResults(places, sectors).every(({ place, sectorIndex, displayedBearingDeg }) =>
          [place.bearingDeg, displayedBearingDeg].every((bearingDeg) =>
            isBetweenEdges(bearingDeg, getCyclicItem(sectors, sectorIndex)),
          ),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('lists every place inside the sectors of a system exactly once', () => {
    fc.assert(
      fc.property(placesArbitrary, systemSectorsArbitrary, (places, sectors) => {
        const expectedIds = places
          .filter(({ bearingDeg }) => sectors.some((sector) => isBetweenEdges(bearingDeg, sector)))
          .map(({ id }) => id);

        const ids = selectSectorResults(places, sectors).map(({ place }) => place.id);

        expect(ids.sort()).toEqual(expectedIds.sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('sorts by distance', () => {
    fc.assert(
      fc.property(placesArbitrary, sectorsArbitrary, (places, sectors) => {
        const distancesKm = selectSectorResults(places, sectors).map(({ place }) => place.distanceKm);

        expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leaves out a place whose bearing only rounds into the sector', () => {
    expect(selectSectorResults([createPlace(22.54)], [NORTH])).toEqual([]);
  });

  it('leaves out a place whose bearing rounds out of the sector', () => {
    expect(selectSectorResults([createPlace(17.56)], [{ centerDeg: 10.07, widthDeg: 15 }])).toEqual([]);
  });

  it('displays a bearing just west of north as 0', () => {
    expect(selectSectorResults([createPlace(359.97)], [NORTH])).toMatchObject([{ displayedBearingDeg: 0 }]);
  });

  it('gives a place on a shared edge to the earlier sector', () => {
    expect(selectSectorResults([createPlace(22.5)], [NORTHEAST, NORTH])).toMatchObject([{ sectorIndex: 0 }]);
  });

  it.each([0, 0.0004])('leaves out a place %d km from the origin', (distanceKm) => {
    expect(selectSectorResults([createPlace(0, distanceKm)], [NORTH])).toEqual([]);
  });
});

it.each([80, 81, 121, 6000])('selectMarkedResults spans %d results with a limited count', (resultCount) => {
  const places = Array.from({ length: resultCount }, (_, index) => createPlace(0, index + 1));

  const distancesKm = selectMarkedResults(selectSectorResults(places, [NORTH])).map(
    ({ place }) => place.distanceKm,
  );

  expect(distancesKm.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  expect(distancesKm.slice(0, 3)).toEqual([1, 2, 3]);
  expect(distancesKm.at(-1)).toBeGreaterThan(resultCount * 0.95);
});
