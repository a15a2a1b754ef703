import type { NineStar } from '../almanac';
import { getModulo } from '../cycle';
import {
  getAngleBetweenDeg,
  getCrossTrackDistanceKm,
  getDisplacement,
  MIN_BEARING_DISTANCE_KM,
  roundBearingDeg,
  type Coordinates,
  type Displacement,
} from '../geo';
import type { IsoDate } from '../time';
import { getDirectionIndex, getSector, getSectors, type DirectionSystem } from './directionSystem';
import { findLuckyMonths, type DirectionPurpose, type LuckyMonth } from './luckyDirections';

export interface SectorPosition {
  directionIndex: number;
  /** The sector beyond the nearer boundary. */
  adjacentDirectionIndex: number;
  /** The angle to the nearer boundary. */
  boundaryOffsetDeg: number;
  /** The shortest distance from the destination to that boundary. */
  boundaryDistanceKm: number;
  isNearBoundary: boolean;
}

export interface DestinationQuery {
  origin: Coordinates;
  destination: Coordinates;
  /** The first date of the search for lucky months. */
  date: IsoDate;
  personalStar: NineStar | null;
}

export interface DestinationCheck extends Displacement {
  displayedBearingDeg: number;
  positions: Record<DirectionSystem, SectorPosition>;
  /** For the nine-star sector; `null` without a personal star. */
  luckyMonths: Record<DirectionPurpose, LuckyMonth[]> | null;
}

/** At 100 km this is 3.5 km, about the usual error of a municipality's centre as the home point. */
const NEAR_BOUNDARY_DEG = 2;

export function getSectorPosition(
  system: DirectionSystem,
  { bearingDeg, distanceKm }: Displacement,
): SectorPosition {
  const directionIndex = getDirectionIndex(system, bearingDeg);
  const { centerDeg, widthDeg } = getSector(system, directionIndex);
  const isClockwiseOfCenter = getModulo(bearingDeg - centerDeg, 360) < 180;
  const boundaryOffsetDeg = Math.abs(widthDeg / 2 - getAngleBetweenDeg(bearingDeg, centerDeg));

  return {
    directionIndex,
    adjacentDirectionIndex: getModulo(
      directionIndex + (isClockwiseOfCenter ? 1 : -1),
      getSectors(system).length,
    ),
    boundaryOffsetDeg,
    boundaryDistanceKm: getCrossTrackDistanceKm(distanceKm, boundaryOffsetDeg),
    isNearBoundary: boundaryOffsetDeg <= NEAR_BOUNDARY_DEG,
  };
}

/** `null` when the destination is at the origin, where it has no bearing. */
export function checkDestination({
  origin,
  destination,
  date,
  personalStar,
}: DestinationQuery): DestinationCheck | null {
  const displacement = getDisplacement(origin, destination);
  if (displacement.distanceKm < MIN_BEARING_DISTANCE_KM) return null;

  const positions = {
    8: getSectorPosition(8, displacement),
    12: getSectorPosition(12, displacement),
    24: getSectorPosition(24, displacement),
    nineStar: getSectorPosition('nineStar', displacement),
  };
  const { directionIndex } = positions.nineStar;

  return {
    ...displacement,
    displayedBearingDeg: roundBearingDeg(displacement.bearingDeg),
    positions,
    luckyMonths: personalStar && {
      move: findLuckyMonths({ date, purpose: 'move', personalStar, directionIndex }),
      trip: findLuckyMonths({ date, purpose: 'trip', personalStar, directionIndex }),
    },
  };
}
