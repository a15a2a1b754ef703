import { useServices } from '@/context/ServicesContext';
import type { MapView } from '@/services/map/MapView';

import { useIsOnline } from './useIsOnline';

/** The map component, or `null` while the device is offline or the build has no map. */
export function useMapView(): { MapView: MapView | null; isOnline: boolean } {
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  return { MapView: isOnline ? MapView : null, isOnline };
}
