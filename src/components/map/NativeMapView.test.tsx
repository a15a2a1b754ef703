import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import SystemMap, { Circle, Marker, Polygon } from 'react-native-maps';

import { ThemeProvider } from '@/context/ThemeContext';
import type { MapViewProps } from '@/services/map/MapView';
import { DEFAULT_SETTINGS } from '@/services/storage/settingsStorage';
import type { ColorScheme } from '@/theme';
import { renderComponent } from '@test/renderComponent';

import { NativeMapView } from './NativeMapView';

const ORIGIN = { lat: 35, lon: 139 };
const PROPS: MapViewProps = {
  label: 'Map',
  bounds: { southWest: ORIGIN, northEast: { lat: 36, lon: 140 } },
  insets: { top: 0, right: 150, bottom: 400, left: 0 },
  origin: ORIGIN,
  ringRadiiKm: [50],
  sectors: [
    { id: '45', color: '#FF6238', outline: [ORIGIN, { lat: 36, lon: 139.5 }, { lat: 35.5, lon: 140 }] },
  ],
  markers: [{ id: '7', label: '氷川神社', color: '#FF6238', lat: 35.5, lon: 139.5 }],
  onLongPress: () => {},
};

const fitToCoordinates = jest.spyOn(SystemMap.prototype, 'fitToCoordinates').mockImplementation();
beforeEach(() => fitToCoordinates.mockClear());

function createMap(overrides: Partial<MapViewProps> = {}, theme: ColorScheme = 'dark') {
  return (
    <ThemeProvider settings={{ ...DEFAULT_SETTINGS, theme }}>
      <NativeMapView {...PROPS} {...overrides} />
    </ThemeProvider>
  );
}

function fireMapEvent(name: string, nativeEvent: object = {}): void {
  fireEvent(screen.getByLabelText('Map'), name, { nativeEvent });
}

function renderReadyMap(overrides?: Partial<MapViewProps>): void {
  renderComponent(createMap(overrides));
  fireMapEvent('layout');
  fireMapEvent('mapReady');
}

it('draws a sector as a translucent polygon', () => {
  renderReadyMap();

  expect(screen.UNSAFE_getByType(Polygon).props).toMatchObject({
    strokeColor: '#FF6238',
    fillColor: '#FF623847',
    coordinates: [
      { latitude: 35, longitude: 139 },
      { latitude: 36, longitude: 139.5 },
      { latitude: 35.5, longitude: 140 },
    ],
  });
});

it('draws a ring in metres', () => {
  renderReadyMap();

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 35, longitude: 139 },
    radius: 50_000,
  });
});

it('marks the places and the origin', () => {
  renderReadyMap();

  expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate)).toEqual([
    { latitude: 35.5, longitude: 139.5 },
    { latitude: 35, longitude: 139 },
  ]);
});

it('reports the id of a tapped marker', () => {
  const onMarkerPress = jest.fn();
  renderReadyMap({ onMarkerPress });

  fireEvent.press(screen.getByLabelText('氷川神社'), { nativeEvent: {}, stopPropagation: () => {} });

  expect(onMarkerPress).toHaveBeenCalledWith('7');
});

it.each([
  ['longPress', 'onLongPress'],
  ['press', 'onPress'],
  ['poiClick', 'onPress'],
])('reports the point of a %s to %s', (eventName, propName) => {
  const handler = jest.fn();
  renderReadyMap({ [propName]: handler });

  fireMapEvent(eventName, { coordinate: { latitude: 34.7, longitude: 135.5 } });

  expect(handler).toHaveBeenCalledWith({ lat: 34.7, lon: 135.5 });
});

describe('the camera', () => {
  it('fits the bounds inside the insets', () => {
    renderReadyMap();

    expect(screen.getByLabelText('Map')).toHaveProp('mapPadding', PROPS.insets);
    expect(fitToCoordinates.mock.calls.map(([corners]) => corners)).toEqual([
      [
        { latitude: 35, longitude: 139 },
        { latitude: 36, longitude: 140 },
      ],
    ]);
  });

  it.each(['layout', 'mapReady'])('does not move after %s alone', (eventName) => {
    renderComponent(createMap());

    fireMapEvent(eventName);

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  it('fits new bounds', () => {
    renderReadyMap();

    screen.rerender(createMap({ bounds: { southWest: ORIGIN, northEast: { lat: 37, lon: 141 } } }));

    expect(fitToCoordinates.mock.lastCall?.[0]).toContainEqual({ latitude: 37, longitude: 141 });
  });

  it('stays where the user moved it when only the markers change', () => {
    renderReadyMap();

    screen.rerender(createMap({ markers: [] }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });
});

it('takes a new colour scheme, by remounting on Android only', () => {
  renderReadyMap();
  const darkMap = screen.UNSAFE_getByType(SystemMap).instance;

  screen.rerender(createMap({}, 'light'));

  expect(screen.getByLabelText('Map')).toHaveProp('userInterfaceStyle', 'light');
  expect(screen.UNSAFE_getByType(SystemMap).instance !== darkMap).toBe(Platform.OS === 'android');
});
