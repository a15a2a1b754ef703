import { checkDestination, getSectorPosition, type DestinationQuery } from './destination';

const TOKYO_TO_OSAKA: DestinationQuery = {
  origin: { lat: 35.68124, lon: 139.76712 },
  destination: { lat: 34.70249, lon: 135.49595 },
  date: '2025-03-20',
  personalStar: 1,
};

describe('getSectorPosition', () => {
  it.each([
    [14, 0, 1],
    [346, 0, 7],
    [344, 7, 0],
    [16, 1, 0],
  ])(
    'places %d° in nine-star sector %d, 1° from sector %d',
    (bearingDeg, directionIndex, adjacentDirectionIndex) => {
      expect(getSectorPosition('nineStar', { bearingDeg, distanceKm: 100 })).toEqual({
        directionIndex,
        adjacentDirectionIndex,
        boundaryOffsetDeg: 1,
        boundaryDistanceKm: expect.closeTo(1.745),
        isNearBoundary: true,
      });
    },
  );

  it('is not near a boundary beyond 2°', () => {
    expect(getSectorPosition(8, { bearingDeg: 20.4, distanceKm: 100 }).isNearBoundary).toBe(false);
  });
});

describe('checkDestination', () => {
  it('measures Tokyo Station to Osaka Station', () => {
    expect(checkDestination(TOKYO_TO_OSAKA)).toMatchObject({
      displayedBearingDeg: 255.6,
      distanceKm: expect.closeTo(403, 0),
    });
  });

  it('gives the sector in each system', () => {
    expect(checkDestination(TOKYO_TO_OSAKA)?.positions).toMatchObject({
      8: { directionIndex: 6, isNearBoundary: false },
      12: { directionIndex: 9, isNearBoundary: true },
      24: { directionIndex: 17, isNearBoundary: false },
      nineStar: { directionIndex: 6, isNearBoundary: true },
    });
  });

  // The west holds 3 in March 2025 but is geppa, then 2, 1 (the person's), 9, 8 and, from risshū, 7.
  it('finds the first lucky month for a trip in the nine-star sector', () => {
    expect(checkDestination(TOKYO_TO_OSAKA)?.luckyMonths?.trip[0]).toMatchObject({
      startDate: '2025-08-07',
      endDate: '2025-09-06',
    });
  });

  it('has no lucky months without a personal star', () => {
    expect(checkDestination({ ...TOKYO_TO_OSAKA, personalStar: null })?.luckyMonths).toBeNull();
  });

  it('is null at the origin', () => {
    expect(checkDestination({ ...TOKYO_TO_OSAKA, destination: TOKYO_TO_OSAKA.origin })).toBeNull();
  });
});
