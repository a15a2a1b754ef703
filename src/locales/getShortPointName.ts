import type { TFunction } from 'i18next';

import { getCyclicItem } from '@/domain/cycle';
import { COMPASS_POINTS, MOUNTAIN_POINTS, type DirectionSystem } from '@/domain/direction';
import { BRANCHES } from '@/domain/sexagenary';

/** A name of at most two characters, for the dial and the results: 北東 or NE, and 艮 in both languages. */
export function getShortPointName(t: TFunction, system: DirectionSystem, directionIndex: number): string {
  if (system === 12) return getCyclicItem(BRANCHES, directionIndex);
  if (system === 24) return getCyclicItem(MOUNTAIN_POINTS, directionIndex);
  return t(`map.directions.compassLabels.${getCyclicItem(COMPASS_POINTS, directionIndex)}`);
}
