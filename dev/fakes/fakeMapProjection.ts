import { CAMERA_MARGIN } from '@/components/map/mapStyle';
import { RADIANS_PER_DEGREE, type Bounds, type Coordinates } from '@/domain/geo';
import type { MapInsets } from '@/services/map/MapView';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  project(coordinates: Coordinates): Point;
  unproject(point: Point): Coordinates;
}

/** In degrees of longitude. */
function getMercatorY(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The Mercator projection that centres `bounds` in the part of the view that `insets` leave. */
export function createProjection(
  { southWest, northEast }: Bounds,
  size: Size,
  insets: MapInsets,
): Projection {
  const width = size.width - insets.left - insets.right;
  const height = size.height - insets.top - insets.bottom;
  const southY = getMercatorY(southWest.lat);
  const northY = getMercatorY(northEast.lat);
  const scale = Math.min(
    Math.max(width - 2 * CAMERA_MARGIN, 1) / (northEast.lon - southWest.lon),
    Math.max(height - 2 * CAMERA_MARGIN, 1) / (northY - southY),
  );
  const offsetX = insets.left + width / 2 - (scale * (southWest.lon + northEast.lon)) / 2;
  const offsetY = insets.top + height / 2 + (scale * (southY + northY)) / 2;

  return {
    project: ({ lat, lon }) => ({ x: offsetX + scale * lon, y: offsetY - scale * getMercatorY(lat) }),
    unproject: ({ x, y }) => ({
      lat: Math.atan(Math.sinh(((offsetY - y) / scale) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
      lon: (x - offsetX) / scale,
    }),
  };
}

export function createLinePath(line: readonly Coordinates[], { project }: Projection): string {
  const points = line.map(project).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${points.join('L')}`;
}
