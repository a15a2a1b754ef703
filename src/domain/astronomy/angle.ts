import { getModulo } from '../cycle';

/** The same angle in [-180, 180). */
export function getSignedAngleDeg(angleDeg: number): number {
  return getModulo(angleDeg + 180, 360) - 180;
}
