import type { ComponentType } from 'react';

import type { Coordinates } from '@/domain/geo';

export interface MapViewProps {
  origin: Coordinates;
}

export type MapView = ComponentType<MapViewProps>;
