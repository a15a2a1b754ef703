import { useIsFocused } from '@react-navigation/native';
import { Fragment, useEffect, useRef, useState } from 'react';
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

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMap(props: MapViewProps) {
  const { scheme } = useTheme();
  const isFocused = useIsFocused();

  if (Platform.OS !== 'android') return <MapInstance {...props} />;
  // The Android view ignores the removal of children while its screen is detached, and reads the
  // colour scheme only at mount.
  return isFocused ? <MapInstance key={scheme} {...props} /> : null;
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
    // Android runs a view command before the prop updates of its frame, and `mapPadding` moves the camera.
    const frameId = requestAnimationFrame(() =>
      mapRef.current?.fitToCoordinates([bounds.southWest, bounds.northEast].map(toLatLng), {
        edgePadding: EDGE_PADDING,
        animated: !isMotionReduced,
      }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [isCameraAvailable, isMotionReduced, bounds, insets.top, insets.right, insets.bottom, insets.left]);

  // Android overwrites the child at an insertion index but shifts on removal, so a change of the child
  // list must remount every child. It also draws an untracked marker once, so a colour is part of the key.
  const childrenKey = JSON.stringify([
    origin && ringRadiiKm,
    sectors.map(({ id }) => id),
    markers.map(({ id, color }) => [id, color]),
  ]);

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
      <Fragment key={childrenKey}>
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
          <Marker
            key={marker.id}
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
      </Fragment>
    </SystemMap>
  );
}
