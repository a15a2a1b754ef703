import { isBearingInSector, type Sector } from '../direction';
import { MIN_BEARING_DISTANCE_KM, roundBearingDeg } from '../geo';
import type { Place } from './place';

export interface SectorResult {
  place: Place;
  /** An index into the `sectors` that were passed. */
  sectorIndex: number;
  /** The bearing to show, with one decimal. */
  displayedBearingDeg: number;
}

/** The first sector that contains both the exact and the displayed bearing, or -1. */
function findSectorIndex(bearingDeg: number, sectors: readonly Sector[]): number {
  return sectors.findIndex(
    (sector) =>
      isBearingInSector(bearingDeg, sector) && isBearingInSector(roundBearingDeg(bearingDeg), sector),
  );
}

/**
 * The `places` inside `sectors`, nearest first. A place on a shared edge is listed once, for the
 * earlier sector, and a place at the origin is left out.
 */
export function selectSectorResults(places: readonly Place[], sectors: readonly Sector[]): SectorResult[] {
  const results: SectorResult[] = [];
  for (const place of places) {
    const sectorIndex = findSectorIndex(place.bearingDeg, sectors);
    if (sectorIndex === -1 || place.distanceKm < MIN_BEARING_DISTANCE_KM) continue;
    results.push({ place, sectorIndex, displayedBearingDeg: roundBearingDeg(place.bearingDeg) });
  }
  return results.sort((first, second) => first.place.distanceKm - second.place.distanceKm);
}
