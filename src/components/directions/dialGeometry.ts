import type { Sector } from '@/domain/direction';
import { RADIANS_PER_DEGREE } from '@/domain/geo';

/** The offset from a dial's centre, with north up. */
export function getDialOffset(bearingDeg: number, radius: number): { x: number; y: number } {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(bearingRad), y: -radius * Math.cos(bearingRad) };
}

/** The bearing of an offset from a dial's centre, from −180 to 180. */
export function getDialBearingDeg(x: number, y: number): number {
  return Math.atan2(x, -y) / RADIANS_PER_DEGREE;
}

/** An SVG path for `sector`, with the dial's centre at 0, 0. */
export function getSectorPath({ centerDeg, widthDeg }: Sector, radius: number): string {
  const start = getDialOffset(centerDeg - widthDeg / 2, radius);
  const end = getDialOffset(centerDeg + widthDeg / 2, radius);
  return `M0 0L${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}Z`;
}

export function getDialViewBox(size: number): string {
  return `${-size / 2} ${-size / 2} ${size} ${size}`;
}
