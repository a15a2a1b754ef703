import { isBearingInSector, type Sector } from '../direction';
import { getAngleBetweenDeg, MIN_BEARING_DISTANCE_KM, roundBearingDeg } from '../geo';
import type { Place } from './place';

export interface SectorResult {
  place: Place;
  /** An index into the `sectors` that were passed. */
  sectorIndex: number;
  /** The bearing to show, with one decimal. */
  displayedBearingDeg: number;
}

interface IndexedSector extends Sector {
  sectorIndex: number;
}

/** For each whole degree of bearing, the sectors that can overlap it, in their given order. */
function groupSectorsByDegree(sectors: readonly Sector[]): IndexedSector[][] {
  const indexedSectors = sectors.map((sector, sectorIndex) => ({ ...sector, sectorIndex }));
  return Array.from({ length: 360 }, (_, degree) =>
    indexedSectors.filter(
      ({ centerDeg, widthDeg }) => getAngleBetweenDeg(degree, centerDeg) <= widthDeg / 2 + 1,
    ),
  );
}

function findSector(sectors: readonly IndexedSector[], exactDeg: number, displayedDeg: number) {
  return sectors.find(
    (sector) => isBearingInSector(exactDeg, sector) && isBearingInSector(displayedDeg, sector),
  );
}

/**
 * The `places` whose exact and displayed bearings are both inside a sector, nearest first. A place on a
 * shared edge is listed once, for the earlier sector, and a place at the origin is left out.
 */
export function selectSectorResults(places: readonly Place[], sectors: readonly Sector[]): SectorResult[] {
  const sectorsByDegree = groupSectorsByDegree(sectors);
  const results: SectorResult[] = [];

  for (const place of places) {
    const candidates = sectorsByDegree[Math.floor(place.bearingDeg)];
    if (!candidates?.length || place.distanceKm < MIN_BEARING_DISTANCE_KM) continue;

    const displayedBearingDeg = roundBearingDeg(place.bearingDeg);
    const sector = findSector(candidates, place.bearingDeg, displayedBearingDeg);
    if (sector) results.push({ place, sectorIndex: sector.sectorIndex, displayedBearingDeg });
  }
  return results.sort((first, second) => first.place.distanceKm - second.place.distanceKm);
}

/** More markers than this make a map with custom marker views stutter. */
export const MAX_MARKER_COUNT = 80;

/** The results to mark: the nearest ones, then every nth of the rest, so that markers span the sectors. */
export function selectMarkedResults(results: readonly SectorResult[]): readonly SectorResult[] {
  if (results.length <= MAX_MARKER_COUNT) return results;
  const nearestCount = MAX_MARKER_COUNT / 2;
  const stepSize = Math.ceil((results.length - nearestCount) / (MAX_MARKER_COUNT - nearestCount));
  return results.filter((_, index) => index < nearestCount || (index - nearestCount) % stepSize === 0);
}
