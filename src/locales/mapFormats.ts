import { getSectorEdgesDeg, type Sector } from '@/domain/direction';
import type { Coordinates } from '@/domain/geo';

/** 850 m; 20.7 km. The same in both languages. */
export function formatDistance(distanceKm: number): string {
  const distanceMetres = Math.round(distanceKm * 1000);
  return distanceMetres < 1000 ? `${distanceMetres} m` : `${distanceKm.toFixed(1)} km`;
}

/** 335.0° */
export function formatAngle(angleDeg: number): string {
  return `${angleDeg.toFixed(1)}°`;
}

/** 247.5°–262.5° */
export function formatSectorRange(sector: Sector): string {
  const { startDeg, endDeg } = getSectorEdgesDeg(sector);
  return `${startDeg}°–${endDeg}°`;
}

/** 35.6812, 139.7671 */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
