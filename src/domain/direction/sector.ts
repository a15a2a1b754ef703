import { getModulo } from '../cycle';
import { getAngleBetweenDeg } from '../geo';

/** A range of bearings from true north. */
export interface Sector {
  centerDeg: number;
  widthDeg: number;
}

export const MIN_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 300;
export const DEFAULT_RADIUS_KM = 50;

/** Both edges are inside, and the sector may span north. */
export function isBearingInSector(bearingDeg: number, { centerDeg, widthDeg }: Sector): boolean {
  return getAngleBetweenDeg(bearingDeg, centerDeg) <= widthDeg / 2;
}

/** The radius that an empty result offers; `null` at the largest. */
export function getLargerRadiusKm(radiusKm: number): number | null {
  return radiusKm < MAX_RADIUS_KM ? Math.min(radiusKm * 2, MAX_RADIUS_KM) : null;
}

/** The first and last bearing of `sector`, clockwise: 345 and 15 for a sector across north. */
export function getSectorEdgesDeg({ centerDeg, widthDeg }: Sector): { startDeg: number; endDeg: number } {
  return { startDeg: getModulo(centerDeg - widthDeg / 2, 360), endDeg: centerDeg + widthDeg / 2 };
}
