import { getModulo } from '@/domain/cycle';

/**
 * The SVG path of the Moon's lit part, on a disc of `radius` around the origin, as seen from the northern
 * hemisphere: half the limb, then the terminator, which is half an ellipse.
 *
 * @param phaseDeg 0 is new and 180 is full.
 */
export function getMoonLitPath(phaseDeg: number, radius: number): string {
  const isWaxing = getModulo(phaseDeg, 360) < 180;
  const cosine = Math.cos((phaseDeg * Math.PI) / 180);
  const isCrescent = cosine > 0;
  const terminatorRadius = (Math.abs(cosine) * radius).toFixed(2);
  // A sweep flag of 1 is clockwise: down the right side, or up the left side.
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isWaxing === isCrescent ? 0 : 1;
  return [
    `M 0 ${-radius}`,
    `A ${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`,
    `A ${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`,
  ].join(' ');
}
