// Not exported by index.ts, so that Turf loads with the map screens and not at start-up.
import { destination } from '@turf/destination';

import type { Coordinates } from './coordinates';
import type { Displacement } from './greatCircle';

/** Longitude is continuous from `origin`, so it can pass ±180. */
export function getDestination(origin: Coordinates, { distanceKm, bearingDeg }: Displacement): Coordinates {
  const { coordinates } = destination([origin.lon, origin.lat], distanceKm, bearingDeg).geometry;
  const [lon = NaN, lat = NaN] = coordinates;
  return { lat, lon };
}
