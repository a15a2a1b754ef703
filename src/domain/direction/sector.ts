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
