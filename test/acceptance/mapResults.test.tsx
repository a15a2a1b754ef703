import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FakePlaceSource } from '@test/fakes/FakePlaceSource';
import {
  createPlaceFromHome,
  EHO_2025,
  EHO_2025_PLACES,
  getMapProps,
  listResultLabels,
  listResultNames,
  renderMap,
} from '@test/mapHelpers';
import { pressControl, waitForDeferredWork } from '@test/renderApp';

async function dragRadius(...valuesKm: number[]): Promise<void> {
  fireEvent(screen.getByLabelText('Radius'), 'slidingStart');
  for (const valueKm of valuesKm) {
    fireEvent(screen.getByLabelText('Radius'), 'valueChange', valueKm);
    await waitForDeferredWork();
  }
  fireEvent(screen.getByLabelText('Radius'), 'slidingComplete', valuesKm.at(-1));
  await waitForDeferredWork();
}

describe('the results', () => {
  it('are the places inside the sector, nearest first, with a count', async () => {
    await renderMap(EHO_2025, EHO_2025_PLACES);

    expect(listResultLabels()).toEqual([
      '東京大神宮, Tōkyō Daijingū, Shrine, 5.0 km, 260.0°',
      'Wide only, Temple, 10.0 km, 245.0°',
      'Far centre, Hot spring, 40.0 km, 255.0°',
    ]);
    expect(screen.getByText('3 places')).toBeOnTheScreen();
  });

  it('never list a bearing outside the sector, across north too', async () => {
    const bearingsDeg = [329.9, 330.02, 359.98, 0.02, 0.1];
    const places = bearingsDeg.map((bearingDeg, index) =>
      createPlaceFromHome('Edge', bearingDeg, 40 + index),
    );

    await renderMap({ path: 'eho/2027' }, places);

    expect(listResultLabels()).toEqual(['Edge, Shrine, 41.0 km, 330.0°', 'Edge, Shrine, 42.0 km, 0.0°']);
  });

  it('leave out a category that is switched off', async () => {
    await renderMap(EHO_2025, EHO_2025_PLACES);

    await pressControl('Shrine', 'checkbox');

    expect(listResultNames()).toEqual(['Wide only', 'Far centre']);
  });

  it('ask for a category when none is selected', async () => {
    await renderMap(EHO_2025, EHO_2025_PLACES);
    for (const name of ['Shrine', 'Temple', 'Lodging', 'Hot spring']) await pressControl(name, 'checkbox');

    await pressControl('Select all');

    expect(await screen.findByText('3 places')).toBeOnTheScreen();
  });

  it('are queried once for a drag of the radius', async () => {
    const { placeSource } = await renderMap(EHO_2025, EHO_2025_PLACES);

    await dragRadius(60, 75, 90);

    expect(placeSource.queries.map(({ radiusKm }) => radiusKm)).toEqual([50, 90]);
  });

  it('offer a larger radius when they are empty', async () => {
    await renderMap(EHO_2025, [createPlaceFromHome('Distant', 255, 80)]);

    await pressControl('Widen to 100 km');

    expect(await screen.findByText('Distant')).toBeOnTheScreen();
  });

  it('load on a retry after a failure', async () => {
    const placeSource = new FakePlaceSource(EHO_2025_PLACES);
    placeSource.error = new Error('unreadable');
    await renderMap({ ...EHO_2025, services: { placeSource } });
    placeSource.error = null;

    await pressControl('Try again');

    expect(await screen.findByText('3 places')).toBeOnTheScreen();
  });

  it.each([true, false])('say "Major places only" if the source does: %s', async (isMajorPlacesOnly) => {
    const placeSource = Object.assign(new FakePlaceSource(EHO_2025_PLACES), { isMajorPlacesOnly });

    await renderMap({ ...EHO_2025, services: { placeSource } });

    expect(screen.queryByText('Major places only') !== null).toBe(isMajorPlacesOnly);
  });

  it('render a window of rows and limited markers out of 6,000', async () => {
    const places = Array.from({ length: 6000 }, (_, index) =>
      createPlaceFromHome(`${index}`, 255, 1 + index / 200),
    );

    await renderMap(EHO_2025, places);

    expect(screen.getByText('6000 places')).toBeOnTheScreen();
    expect(listResultNames().slice(0, 3)).toEqual(['0', '1', '2']);
    expect(listResultNames().length).toBeLessThan(40);
    expect(getMapProps().markers).toHaveLength(80);
  });
});

describe('the place sheet', () => {
  it('opens from a marker', async () => {
    await renderMap({ ...EHO_2025, language: 'ja' }, EHO_2025_PLACES);
    const { markers, onMarkerPress } = getMapProps();

    act(() => onMarkerPress?.(markers?.[0]?.id ?? ''));

    expect(screen.getByRole('heading', { name: '東京大神宮' })).toBeOnTheScreen();
    expect(screen.getByText('とうきょうだいじんぐう')).toBeOnTheScreen();
  });

  it('opens the maps app of the platform', async () => {
    const { system } = await renderMap(EHO_2025, EHO_2025_PLACES);
    await pressControl(/^Far centre/);

    await pressControl('Open in maps');

    const expectedPattern =
      Platform.OS === 'ios' ? /^https:\/\/maps\.apple\.com.*Far%20centre/ : /^geo:.*Far%20centre/;
    expect(system.openedUrls).toEqual([expect.stringMatching(expectedPattern)]);
  });

  it('says so when no maps app opens', async () => {
    await renderMap({ ...EHO_2025, system: 'failure' }, EHO_2025_PLACES);
    await pressControl(/^Far centre/);

    await pressControl('Open in maps');

    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });

  it('says that an approximate place is approximate', async () => {
    await renderMap(EHO_2025, [
      createPlaceFromHome('Inn', 255, 9, { category: 'lodging', isApproximate: true }),
    ]);

    await pressControl(/^Inn, Lodging, Approximate location/);

    expect(screen.getByText(/may be up to 2 km off/)).toBeOnTheScreen();
  });
});
