import { getCyclicItem } from '@/domain/cycle';
import { COMPASS_POINTS, MOUNTAIN_POINTS, type DirectionSystem } from '@/domain/direction';
import { BRANCHES } from '@/domain/sexagenary';
import type { DirectionTerms } from '@/types/directionTerms';
import type { Language } from '@/types/language';
import type { Term } from '@/types/term';

import { directionTerms as en } from './en/directionTerms';
import { directionTerms as ja } from './ja/directionTerms';

const DIRECTION_TERMS: Record<Language, DirectionTerms> = { ja, en };

export function getDirectionTerms(language: Language): DirectionTerms {
  return DIRECTION_TERMS[language];
}

/** The name of the sector at `directionIndex` of `getSectors(system)`. */
export function getPointTerm(language: Language, system: DirectionSystem, directionIndex: number): Term {
  const { compassPoints, mountainPoints } = DIRECTION_TERMS[language];
  if (system === 12) return mountainPoints[getCyclicItem(BRANCHES, directionIndex)];
  if (system === 24) return mountainPoints[getCyclicItem(MOUNTAIN_POINTS, directionIndex)];
  return compassPoints[getCyclicItem(COMPASS_POINTS, directionIndex)];
}
