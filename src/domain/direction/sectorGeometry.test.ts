import { getCyclicItem } from '../cycle';
import { getAngleBetweenDeg, getCrossTrackDistanceKm, getDisplacement, type Coordinates } from '../geo';
import type { Sector } from './sector';
import { getSectorBounds, getSectorPolygon } from './sectorGeometry';

const WAKKANAI = { lat: 45.4156, lon: 141.6731 };
const EQUATOR = { lat: 0, lon: 140 };
const ONE_DEGREE_KM = 111.195;

function getOutlineErrorKm(point: Coordinates, sector: Sector, radiusKm: number): number {
  const { distanceKm, bearingDeg } = getDisplacement(WAKKANAI, point);
  const edgeOffsetDeg = Math.abs(getAngleBetweenDeg(bearingDeg, sector.centerDeg) - sector.widthDeg / 2);
  return Math.min(Math.abs(distanceKm - radiusKm), getCrossTrackDistanceKm(distanceKm, edgeOffsetDeg));
}

describe('getSectorPolygon', () => {
  it('starts at the origin', () => {
    expect(getSectorPolygon(WAKKANAI, { centerDeg: 255, widthDeg: 15 }, 5)[0]).toEqual(WAKKANAI);
  });

  it.each([
    [{ centerDeg: 75, widthDeg: 30 }, 300],
    [{ centerDeg: 0, widthDeg: 45 }, 300],
    [{ centerDeg: 255, widthDeg: 15 }, 5],
  ])('keeps each straight segment of %j at %d km within 50 m of the true outline', (sector, radiusKm) => {
    const polygon = getSectorPolygon(WAKKANAI, sector, radiusKm);

    const errorsKm = polygon.map((vertex, index) => {
      const next = getCyclicItem(polygon, index + 1);
      const midpoint = { lat: (vertex.lat + next.lat) / 2, lon: (vertex.lon + next.lon) / 2 };
      return getOutlineErrorKm(midpoint, sector, radiusKm);
    });

    expect(Math.max(...errorsKm)).toBeLessThan(0.05);
  });
});

describe('getSectorBounds', () => {
  it('spans from the origin to the farthest point of the arc', () => {
    expect(getSectorBounds(EQUATOR, [{ centerDeg: 0, widthDeg: 60 }], ONE_DEGREE_KM)).toEqual({
      southWest: { lat: 0, lon: expect.closeTo(139.5) },
      northEast: { lat: expect.closeTo(1), lon: expect.closeTo(140.5) },
    });
  });

  it('covers every sector', () => {
    const sectors = [90, 270].map((centerDeg) => ({ centerDeg, widthDeg: 15 }));

    expect(getSectorBounds(EQUATOR, sectors, ONE_DEGREE_KM)).toMatchObject({
      southWest: { lon: expect.closeTo(139) },
      northEast: { lon: expect.closeTo(141) },
    });
  });

  it('covers the whole circle without a sector', () => {
    expect(getSectorBounds(EQUATOR, [], ONE_DEGREE_KM)).toEqual({
      southWest: { lat: expect.closeTo(-1), lon: expect.closeTo(139) },
      northEast: { lat: expect.closeTo(1), lon: expect.closeTo(141) },
    });
  });
});
