import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import SystemMap, { Circle, Marker, Polygon } from 'react-native-maps';

import { ThemeProvider } from '@/context/ThemeContext';
import type { MapMarker, MapViewProps } from '@/services/map/MapView';
import { INITIAL_SETTINGS } from '@/services/storage/settingsStorage';
import type { ColorScheme } from '@/theme';
import { renderComponent } from '@test/renderComponent';

import { NativeMapView } from './NativeMapView';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

const ORIGIN = { lat: 35, lon: 139 };
const MARKER: MapMarker = { id: '7', label: '氷川神社', color: '#FF6238', lat: 35.5, lon: 139.5 };
const PROPS: MapViewProps = {
  label: 'Map',
  bounds: { southWest: ORIGIN, northEast: { lat: 36, lon: 140 } },
  insets: { top: 0, right: 150, bottom: 400, left: 0 },
  origin: ORIGIN,
  ringRadiiKm: [50],
  sectors: [
    { id: '45', color: '#FF6238', outline: [ORIGIN, { lat: 36, lon: 139.5 }, { lat: 35.5, lon: 140 }] },
  ],
  markers: [MARKER],
  onLongPress: () => {},
};

const fitToCoordinates = jest.spyOn(SystemMap.prototype, 'fitToCoordinates').mockImplementation();

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
  fitToCoordinates.mockClear();
});
afterEach(() => jest.useRealTimers());

function advanceFrame(): void {
  act(() => jest.runOnlyPendingTimers());
}

function createMap(overrides: Partial<MapViewProps> = {}, theme: ColorScheme = 'dark') {
  return (
    <ThemeProvider settings={{ ...INITIAL_SETTINGS, theme }}>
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
  advanceFrame();
}

function listChildInstances(): unknown[] {
  return [
    ...screen.UNSAFE_queryAllByType(Circle),
    ...screen.UNSAFE_queryAllByType(Polygon),
    ...screen.UNSAFE_queryAllByType(Marker),
  ].map(({ instance }) => instance);
}

function countRetainedChildren(overrides: Partial<MapViewProps>): number {
  const previousInstances = listChildInstances();
  screen.rerender(createMap(overrides));
  return listChildInstances().filter((instance) => previousInstances.includes(instance)).length;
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

describe('the children', () => {
  it.each<[string, Partial<MapViewProps>]>([
    ['a marker is inserted', { markers: [{ ...MARKER, id: '6' }, MARKER] }],
    ['a marker changes colour', { markers: [{ ...MARKER, color: '#000000' }] }],
    ['a ring is inserted', { ringRadiiKm: [25, 50] }],
    ['a sector is removed', { sectors: [] }],
    ['the origin is removed', { origin: null }],
  ])('all remount when %s', (_, overrides) => {
    renderReadyMap();

    expect(countRetainedChildren(overrides)).toBe(0);
  });

  it('stay mounted when an equal list is rendered', () => {
    renderReadyMap();

    expect(countRetainedChildren({ markers: [{ ...MARKER }] })).toBe(4);
  });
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
    advanceFrame();

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  it('fits new bounds', () => {
    renderReadyMap();

    screen.rerender(createMap({ bounds: { southWest: ORIGIN, northEast: { lat: 37, lon: 141 } } }));
    advanceFrame();

    expect(fitToCoordinates.mock.lastCall?.[0]).toContainEqual({ latitude: 37, longitude: 141 });
  });

  it('waits one frame for new insets to apply', () => {
    renderReadyMap();
    fitToCoordinates.mockClear();

    screen.rerender(createMap({ insets: { ...PROPS.insets, bottom: 200 } }));
    expect(fitToCoordinates).not.toHaveBeenCalled();

    advanceFrame();
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('fits once for two changes within a frame', () => {
    renderReadyMap();
    fitToCoordinates.mockClear();

    screen.rerender(createMap({ insets: { ...PROPS.insets, bottom: 200 } }));
    screen.rerender(createMap({ insets: { ...PROPS.insets, bottom: 100 } }));
    advanceFrame();

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('stays where the user moved it when only the markers change', () => {
    renderReadyMap();

    screen.rerender(createMap({ markers: [] }));
    advanceFrame();

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });
});

it('unmounts while its screen is not focused, on Android only', () => {
  renderReadyMap();
  jest.mocked(useIsFocused).mockReturnValue(false);

  screen.rerender(createMap());

  expect(screen.queryByLabelText('Map') === null).toBe(Platform.OS === 'android');
});

it('takes a new colour scheme, by remounting on Android only', () => {
  renderReadyMap();
  const darkMap = screen.UNSAFE_getByType(SystemMap).instance;

  screen.rerender(createMap({}, 'light'));

  expect(screen.getByLabelText('Map')).toHaveProp('userInterfaceStyle', 'light');
  expect(screen.UNSAFE_getByType(SystemMap).instance !== darkMap).toBe(Platform.OS === 'android');
});
