import { useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getTranslucentColor, RING_DASH_PATTERN, SECTOR_STROKE_WIDTH } from '@/components/map/mapStyle';
import { MARKER_SIZE, MarkerDot } from '@/components/map/MarkerDot';
import { useTheme } from '@/context/ThemeContext';
import type { Coordinates } from '@/domain/geo';
import { getDestination } from '@/domain/geo/destination';
import type { MapViewProps } from '@/services/map/MapView';

import { FakeBaseMap } from './FakeBaseMap';
import { createLinePath, createProjection, type Size } from './fakeMapProjection';

function getRingOutline(origin: Coordinates, distanceKm: number): Coordinates[] {
  return Array.from({ length: 121 }, (_, index) =>
    getDestination(origin, { distanceKm, bearingDeg: index * 3 }),
  );
}

/** Draws the map in SVG once it has a size. It takes taps and long presses, and does not pan or zoom. */
export function FakeMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && <MapDrawing {...props} size={size} />}
    </View>
  );
}

function MapDrawing({
  label,
  bounds,
  insets,
  origin,
  ringRadiiKm = [],
  sectors = [],
  markers = [],
  size,
  onPress,
  onLongPress,
  onMarkerPress,
}: MapViewProps & { size: Size }) {
  const { colors } = useTheme();
  const projection = useMemo(() => createProjection(bounds, size, insets), [bounds, size, insets]);
  // In a browser, only the start of a press carries its location.
  const pressedPoint = useRef({ x: 0, y: 0 });

  const getMarkerStyle = (coordinates: Coordinates) => {
    const { x, y } = projection.project(coordinates);
    return [styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }];
  };

  return (
    <>
      <Pressable
        role="img"
        aria-label={label}
        tabIndex={-1}
        onPressIn={({ nativeEvent }) => {
          pressedPoint.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
        }}
        onPress={() => onPress?.(projection.unproject(pressedPoint.current))}
        onLongPress={() => onLongPress(projection.unproject(pressedPoint.current))}
      >
        <Svg {...size}>
          <FakeBaseMap projection={projection} size={size} />
          {origin &&
            ringRadiiKm.map((radiusKm) => (
              <Path
                key={radiusKm}
                d={createLinePath(getRingOutline(origin, radiusKm), projection)}
                fill="none"
                stroke={getTranslucentColor(colors.text)}
                strokeDasharray={RING_DASH_PATTERN}
              />
            ))}
          {sectors.map(({ id, outline, color }) => (
            <Path
              key={id}
              testID="map-sector"
              d={`${createLinePath(outline, projection)}Z`}
              fill={getTranslucentColor(color)}
              stroke={color}
              strokeWidth={SECTOR_STROKE_WIDTH}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </Pressable>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID="map-marker"
          role="button"
          aria-label={marker.label}
          tabIndex={-1}
          style={getMarkerStyle(marker)}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <MarkerDot color={marker.color} outlineColor={colors.background} />
        </Pressable>
      ))}
      {origin && (
        <View testID="map-origin" style={[getMarkerStyle(origin), styles.origin]}>
          <MarkerDot isLarge color={colors.text} outlineColor={colors.background} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' },
  marker: { position: 'absolute' },
  origin: { pointerEvents: 'none' },
});
