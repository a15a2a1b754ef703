// Not exported by index.ts, so that Turf loads with the map screens and not at start-up.
import type { Bounds, Coordinates } from '../geo';
import { getDestination } from '../geo/destination';
import type { Sector } from './sector';

/** Maps join vertices with straight lines. At these steps a line strays under 50 m from the true outline. */
const MAX_EDGE_STEP_KM = 25;
const MAX_ARC_STEP_DEG = 1.5;

/** Equally spaced values from `start` to `end`, both included, at most `maxStep` apart. */
function interpolateRange(start: number, end: number, maxStep: number): number[] {
  const stepCount = Math.ceil((end - start) / maxStep);
  return Array.from({ length: stepCount + 1 }, (_, index) => start + ((end - start) * index) / stepCount);
}

/** The outline, clockwise from `origin` and not closed. Its two edges follow great circles. */
export function getSectorPolygon(origin: Coordinates, sector: Sector, radiusKm: number): Coordinates[] {
  const startDeg = sector.centerDeg - sector.widthDeg / 2;
  const endDeg = sector.centerDeg + sector.widthDeg / 2;
  const edgeDistancesKm = interpolateRange(0, radiusKm, MAX_EDGE_STEP_KM).slice(1, -1);
  const getEdge = (bearingDeg: number) =>
    edgeDistancesKm.map((distanceKm) => getDestination(origin, { distanceKm, bearingDeg }));
  const arc = interpolateRange(startDeg, endDeg, MAX_ARC_STEP_DEG).map((bearingDeg) =>
    getDestination(origin, { distanceKm: radiusKm, bearingDeg }),
  );

  return [{ lat: origin.lat, lon: origin.lon }, ...getEdge(startDeg), ...arc, ...getEdge(endDeg).reverse()];
}

/** The box that the camera fits: around `sectors`, or around the whole circle when there are none. */
export function getSectorBounds(origin: Coordinates, sectors: readonly Sector[], radiusKm: number): Bounds {
  const fittedSectors = sectors.length > 0 ? sectors : [{ centerDeg: 0, widthDeg: 360 }];
  const vertices = fittedSectors.flatMap((sector) => getSectorPolygon(origin, sector, radiusKm));
  const lats = vertices.map(({ lat }) => lat);
  const lons = vertices.map(({ lon }) => lon);

  return {
    southWest: { lat: Math.min(...lats), lon: Math.min(...lons) },
    northEast: { lat: Math.max(...lats), lon: Math.max(...lons) },
  };
}
