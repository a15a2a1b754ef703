import type { Affliction, CompassPoint, EhoBearingDeg, MountainPoint } from '@/domain/direction';

import type { Term } from './term';

export interface DirectionTerms {
  compassPoints: Record<CompassPoint, Term>;
  /** The twelve branches are among them. */
  mountainPoints: Record<MountainPoint, Term>;
  /** The nearest point of the 16-point compass, by which an ehō is commonly known. */
  ehoPoints: Record<EhoBearingDeg, Term>;
  afflictions: Record<Affliction, Term>;
  /** One sentence each, in plain text. */
  afflictionExplanations: Record<Affliction, string>;
}
