import type { ComponentType } from 'react';

import type { Bounds, Coordinates } from '@/domain/geo';
import type { HexColor } from '@/theme';

export interface MapSector {
  id: string;
  outline: readonly Coordinates[];
  color: HexColor;
}

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  color: HexColor;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  /** What the map shows, for screen readers. */
  label: string;
  /** The camera fits this box whenever the object changes, so it must be memoised. */
  bounds: Bounds;
  /** The edges that other views cover. The camera and the provider's attribution stay clear of them. */
  insets: MapInsets;
  origin: Coordinates | null;
  /** Distance rings around `origin`. */
  ringRadiiKm?: readonly number[];
  sectors?: readonly MapSector[];
  markers?: readonly MapMarker[];
  onPress?(point: Coordinates): void;
  onLongPress(point: Coordinates): void;
  onMarkerPress?(markerId: string): void;
}

/** Fills its parent, with true north up. */
export type MapView = ComponentType<MapViewProps>;
