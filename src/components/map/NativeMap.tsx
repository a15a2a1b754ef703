import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import SystemMap, { Circle, Marker, Polygon, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';
import type { Bounds, Coordinates } from '@/domain/geo';
import type { MapViewProps } from '@/services/map/MapView';

import { CAMERA_MARGIN, getTranslucentColor, RING_DASH_PATTERN, SECTOR_STROKE_WIDTH } from './mapStyle';
import { MarkerDot } from './MarkerDot';

const METRES_PER_KM = 1000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const EDGE_PADDING = { top: CAMERA_MARGIN, right: CAMERA_MARGIN, bottom: CAMERA_MARGIN, left: CAMERA_MARGIN };

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

function toRegion({ southWest, northEast }: Bounds): Region {
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lon + northEast.lon) / 2,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lon - southWest.lon,
  };
}

/** Apple Maps on iOS and Google Maps on Android, which reads the colour scheme only at mount. */
export function NativeMap(props: MapViewProps) {
  const { scheme } = useTheme();
  return <MapInstance key={Platform.OS === 'android' ? scheme : undefined} {...props} />;
}

function MapInstance({
  label,
  bounds,
  insets,
  origin,
  ringRadiiKm = [],
  sectors = [],
  markers = [],
  onPress,
  onLongPress,
  onMarkerPress,
}: MapViewProps) {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<SystemMap>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Google Maps throws on padding before it is ready, and on a camera fit before it has a size.
  const isCameraAvailable = isReady && hasLayout;

  useEffect(() => {
    if (!isCameraAvailable) return;
    mapRef.current?.fitToCoordinates([bounds.southWest, bounds.northEast].map(toLatLng), {
      edgePadding: EDGE_PADDING,
      animated: !isMotionReduced,
    });
  }, [isCameraAvailable, isMotionReduced, bounds, insets.top, insets.right, insets.bottom, insets.left]);

  return (
    <SystemMap
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={toRegion(bounds)}
      mapPadding={isCameraAvailable ? insets : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={() => setHasLayout(true)}
      onPress={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
      // Google Maps reports a tap on one of its own labels only here.
      onPoiClick={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => onLongPress(toCoordinates(nativeEvent.coordinate))}
    >
      {origin &&
        ringRadiiKm.map((radiusKm) => (
          <Circle
            key={radiusKm}
            center={toLatLng(origin)}
            radius={radiusKm * METRES_PER_KM}
            strokeColor={getTranslucentColor(colors.text)}
            lineDashPattern={RING_DASH_PATTERN}
          />
        ))}
      {sectors.map(({ id, outline, color }) => (
        <Polygon
          key={id}
          coordinates={outline.map(toLatLng)}
          fillColor={getTranslucentColor(color)}
          strokeColor={color}
          strokeWidth={SECTOR_STROKE_WIDTH}
        />
      ))}
      {markers.map((marker) => (
        // Android draws an untracked marker once, so a new colour needs a new key.
        <Marker
          key={`${marker.id}${marker.color}`}
          accessibilityLabel={marker.label}
          coordinate={toLatLng(marker)}
          anchor={CENTER_ANCHOR}
          tracksViewChanges={false}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <MarkerDot color={marker.color} outlineColor={colors.background} />
        </Marker>
      ))}
      {origin && (
        <Marker coordinate={toLatLng(origin)} anchor={CENTER_ANCHOR} tracksViewChanges={false} zIndex={1}>
          <MarkerDot isLarge color={colors.text} outlineColor={colors.background} />
        </Marker>
      )}
    </SystemMap>
  );
}
