import type { MapView, MapViewProps } from '@/services/map/MapView';

/** Loads react-native-maps on its first render, which keeps the library out of start-up. */
export function NativeMapView(props: MapViewProps) {
  const NativeMap: MapView = require('@/components/map/NativeMap').NativeMap;
  return <NativeMap {...props} />;
}
