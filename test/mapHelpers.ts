import { act, screen } from '@testing-library/react-native';

import { getDisplacement, roundBearingDeg, type Coordinates } from '@/domain/geo';
import { getDestination } from '@/domain/geo/destination';
import type { PlaceRecord } from '@/domain/places';
import type { MapViewProps } from '@/services/map/MapView';
import { FakeMapView } from '@dev/fakes/FakeMapView';
import { createSampleHome } from '@dev/sampleData';

import { createPlaceRecord, FakePlaceSource } from './fakes/FakePlaceSource';
import {
  fillField,
  flushPromises,
  pressControl,
  renderApp,
  waitForDeferredWork,
  type RenderAppOptions,
} from './renderApp';

/** The centre of Chiyoda, where the sample profiles live. */
export const HOME: Coordinates = createSampleHome().municipality;

export function getPointFromHome(bearingDeg: number, distanceKm: number): Coordinates {
  return getDestination(HOME, { bearingDeg, distanceKm });
}

export function createPlaceFromHome(
  name: string,
  bearingDeg: number,
  distanceKm: number,
  overrides: Partial<PlaceRecord> = {},
): PlaceRecord {
  return createPlaceRecord({ name, ...getPointFromHome(bearingDeg, distanceKm), ...overrides });
}

export const EHO_2025 = { path: 'eho/2025' };
/** Three lie inside the sector of 2025 (240–270°, 50 km), and two outside it. */
export const EHO_2025_PLACES = [
  createPlaceFromHome('Far centre', 255, 40, { category: 'onsen' }),
  createPlaceFromHome('Wide only', 245, 10, { category: 'temple' }),
  createPlaceFromHome('東京大神宮', 260, 5, { kana: 'とうきょうだいじんぐう' }),
  createPlaceFromHome('Outside', 270.2, 20),
  createPlaceFromHome('Beyond the radius', 255, 80),
];

/** `renderApp` with a home, on a `FakePlaceSource` that holds `places`. */
export async function renderMap(options: RenderAppOptions, places: readonly PlaceRecord[] = []) {
  const placeSource = new FakePlaceSource(places);
  const app = await renderApp({ profile: 'home', services: { placeSource }, ...options });
  return { ...app, placeSource };
}

/** The props of the topmost map. */
export function getMapProps(): MapViewProps {
  const map = screen.UNSAFE_getAllByType(FakeMapView).at(-1);
  if (!map) throw new Error('No FakeMapView is mounted');
  return map.props as MapViewProps;
}

/** The bearings of the two edges of each drawn sector, measured from the map's origin. */
export function getDrawnEdgesDeg(): number[][] {
  const { origin, sectors = [] } = getMapProps();
  if (!origin) throw new Error('The map has no origin');
  return sectors.map(({ outline }) =>
    [...outline.slice(1, 2), ...outline.slice(-1)].map((vertex) =>
      roundBearingDeg(getDisplacement(origin, vertex).bearingDeg),
    ),
  );
}

export async function longPressMap(point: Coordinates): Promise<void> {
  act(() => getMapProps().onLongPress(point));
  await waitForDeferredWork();
}

export async function tapMap(point: Coordinates): Promise<void> {
  act(() => getMapProps().onPress?.(point));
  await flushPromises();
}

/** The labels of the result rows, which end in a distance and a bearing. */
export function listResultLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /m, [\d.]+°$/ })
    .map(({ props }) => props.accessibilityLabel);
}

export function listResultNames(): string[] {
  return listResultLabels().map((label) => label.replace(/,.*/, ''));
}

/** In an open location sheet, searches for `query` and picks the municipality called `name`. */
export async function pickMunicipality(query: string, name: RegExp): Promise<void> {
  await fillField('Search for a city', query);
  await pressControl(name);
}
