import type { HexColor } from '@/theme';

export const SECTOR_STROKE_WIDTH = 1.5;
export const RING_DASH_PATTERN = [3, 5];
/** Between the fitted bounds and the uncovered part of the map. */
export const CAMERA_MARGIN = 16;

export function getTranslucentColor(color: HexColor): HexColor {
  return `${color}47`;
}
