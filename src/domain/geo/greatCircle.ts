import { RADIANS_PER_DEGREE } from './angle';
import type { Coordinates } from './coordinates';

export interface Displacement {
  distanceKm: number;
  /** The initial great-circle bearing from true north, in [0, 360). */
  bearingDeg: number;
}

/** The mean radius, as in Turf. */
const EARTH_RADIUS_KM = 6371.0088;

/** One metre, the resolution of the place data. A nearer point is at the origin and has no bearing. */
export const MIN_BEARING_DISTANCE_KM = 0.001;

/**
 * Returns a function that measures from `origin`. Its results equal those of Turf's `distance` and
 * `bearing`, which are too slow for a search of 100,000 places because they share no trigonometry.
 */
export function createDisplacementCalculator(
  origin: Coordinates,
): (lat: number, lon: number) => Displacement {
  const { atan2, cos, sin, sqrt } = Math;
  const originLon = origin.lon;
  const sinOriginLat = sin(origin.lat * RADIANS_PER_DEGREE);
  const cosOriginLat = cos(origin.lat * RADIANS_PER_DEGREE);

  return (lat, lon) => {
    const latRad = lat * RADIANS_PER_DEGREE;
    const lonOffsetRad = (lon - originLon) * RADIANS_PER_DEGREE;
    const sinLat = sin(latRad);
    const cosLat = cos(latRad);
    const meridianComponent = cosLat * cos(lonOffsetRad);

    // The target's unit vector in the east-north-up frame of the origin.
    const east = cosLat * sin(lonOffsetRad);
    const north = cosOriginLat * sinLat - sinOriginLat * meridianComponent;
    const up = sinOriginLat * sinLat + cosOriginLat * meridianComponent;

    return {
      distanceKm: atan2(sqrt(east * east + north * north), up) * EARTH_RADIUS_KM,
      bearingDeg: (atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360,
    };
  };
}

export function getDisplacement(origin: Coordinates, target: Coordinates): Displacement {
  return createDisplacementCalculator(origin)(target.lat, target.lon);
}

/** The distance from a point `distanceKm` away to the great circle that leaves `offsetDeg` off its bearing. */
export function getCrossTrackDistanceKm(distanceKm: number, offsetDeg: number): number {
  const sinCrossTrack = Math.sin(distanceKm / EARTH_RADIUS_KM) * Math.sin(offsetDeg * RADIANS_PER_DEGREE);
  return Math.asin(sinCrossTrack) * EARTH_RADIUS_KM;
}

/** The largest latitude and longitude offsets of any point within `radiusKm` of latitude `lat`. */
export function getCircleExtent(lat: number, radiusKm: number): { latDeg: number; lonDeg: number } {
  const radiusRad = radiusKm / EARTH_RADIUS_KM;
  const latDeg = radiusRad / RADIANS_PER_DEGREE;
  const containsPole = Math.abs(lat) + latDeg >= 90;
  if (containsPole) return { latDeg, lonDeg: 180 };

  const lonRad = Math.asin(Math.sin(radiusRad) / Math.cos(lat * RADIANS_PER_DEGREE));
  return { latDeg, lonDeg: lonRad / RADIANS_PER_DEGREE };
}
