import { getCyclicItem, getModulo } from '../cycle';
import type { Sector } from './sector';

/** The systems of equal sectors, by their number of points. */
const POINT_COUNTS = [8, 12, 24] as const;
export const DIRECTION_SYSTEMS = [...POINT_COUNTS, 'nineStar'] as const;

export type PointCount = (typeof POINT_COUNTS)[number];
export type DirectionSystem = (typeof DIRECTION_SYSTEMS)[number];

/** Clockwise from north: the points of the 8-point and nine-star systems. */
export const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

/** 二十四山, clockwise from north: the points of the 24-point system. The 12-point system uses `BRANCHES`. */
// prettier-ignore
export const MOUNTAIN_POINTS = [
  '子', '癸', '丑', '艮', '寅', '甲', '卯', '乙', '辰', '巽', '巳', '丙',
  '午', '丁', '未', '坤', '申', '庚', '酉', '辛', '戌', '乾', '亥', '壬',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];
export type MountainPoint = (typeof MOUNTAIN_POINTS)[number];

function createEqualSectors(pointCount: PointCount): Sector[] {
  const widthDeg = 360 / pointCount;
  return Array.from({ length: pointCount }, (_, index) => ({ centerDeg: index * widthDeg, widthDeg }));
}

const SECTORS_BY_SYSTEM: Record<DirectionSystem, readonly Sector[]> = {
  8: createEqualSectors(8),
  12: createEqualSectors(12),
  24: createEqualSectors(24),
  // A cardinal point spans one branch, and the others two.
  nineStar: COMPASS_POINTS.map((_, index) => ({
    centerDeg: index * 45,
    widthDeg: index % 2 === 0 ? 30 : 60,
  })),
};

/** All sectors of `system`, clockwise; direction index 0 is centred on north. */
export function getSectors(system: DirectionSystem): readonly Sector[] {
  return SECTORS_BY_SYSTEM[system];
}

export function getSector(system: DirectionSystem, directionIndex: number): Sector {
  return getCyclicItem(getSectors(system), directionIndex);
}

/** A bearing on a boundary belongs to the clockwise sector. */
export function getDirectionIndex(system: DirectionSystem, bearingDeg: number): number {
  // Compare with the edges themselves; an offset from each edge could round into no sector.
  const normalizedDeg = getModulo(bearingDeg, 360);
  const index = getSectors(system).findIndex(
    ({ centerDeg, widthDeg }) => normalizedDeg < centerDeg + widthDeg / 2,
  );
  const isWestHalfOfNorth = index === -1;
  return isWestHalfOfNorth ? 0 : index;
}
