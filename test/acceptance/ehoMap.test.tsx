import { act, screen } from '@testing-library/react-native';

import { EHO_2025, EHO_2025_PLACES, getDrawnEdgesDeg, listResultNames, renderMap } from '@test/mapHelpers';
import { openDeepLink } from '@test/openDeepLink';
import { fillField, openDrawerEntry, pressControl } from '@test/renderApp';

describe('the sector', () => {
  it('is centred on 255° for 2025, with its name and dates', async () => {
    await renderMap(EHO_2025);

    expect(getDrawnEdgesDeg()).toEqual([[240, 270]]);
    expect(screen.getByText('West-south-west')).toBeOnTheScreen();
    expect(screen.getByText('3 Feb 2025 – 3 Feb 2026')).toBeOnTheScreen();
  });

  it('narrows to 15° and drops the places outside it, without a query', async () => {
    const { placeSource } = await renderMap(EHO_2025, EHO_2025_PLACES);

    await pressControl('15°', 'radio');

    expect(getDrawnEdgesDeg()).toEqual([[247.5, 262.5]]);
    expect(listResultNames()).toEqual(['東京大神宮', 'Far centre']);
    expect(placeSource.queries).toHaveLength(1);
  });

  it('follows a change of the default width in Settings', async () => {
    await renderMap(EHO_2025);
    await openDrawerEntry('Settings');
    await pressControl('15°', 'radio');

    await openDrawerEntry('Ehō Map');

    expect(screen.getByRole('radio', { name: '15°' })).toBeChecked();
  });
});

describe('the year', () => {
  it('is still 2024 on 2025-02-02, and 2025 is one tap away', async () => {
    await renderMap({ path: 'eho', now: '2025-02-02' });
    expect(getDrawnEdgesDeg()).toEqual([[60, 90]]);

    await pressControl('Show the ehō for 2025 (255°)');

    expect(getDrawnEdgesDeg()).toEqual([[240, 270]]);
  });

  it('is 2025, with no offer, from risshun', async () => {
    await renderMap({ path: 'eho', now: '2025-02-03' });

    expect(getDrawnEdgesDeg()).toEqual([[240, 270]]);
    expect(screen.queryByText(/New Year visits/)).toBeNull();
  });

  it('can be typed in the picker', async () => {
    await renderMap(EHO_2025);
    await pressControl('Year, 2025');
    await fillField('Year', '２０２６');

    await pressControl('Show the ehō');

    expect(getDrawnEdgesDeg()).toEqual([[150, 180]]);
  });

  it('follows a link while the screen is open', async () => {
    await renderMap(EHO_2025);

    await openDeepLink('eho/2027');

    expect(getDrawnEdgesDeg()).toEqual([[330, 0]]);
  });

  it('is refused in a link when it is out of range', async () => {
    await renderMap({ path: 'eho/2201' });

    expect(screen.getByText(/year is not one from 1600 to 2200/)).toBeOnTheScreen();
  });

  it('is the current one when the drawer opens the map after a bad link', async () => {
    await renderMap({ path: 'eho/abc' });
    await pressControl('Go to Today');

    await openDrawerEntry('Ehō Map');

    expect(screen.getByRole('button', { name: 'Year, 2027' })).toBeOnTheScreen();
  });
});

describe('a link to another screen', () => {
  it.each([
    ['year', /^Year,/],
    ['origin', /^Starting point,/],
    ['place', /^Far centre,/],
  ])('closes the %s sheet', async (_, buttonName) => {
    await renderMap(EHO_2025, EHO_2025_PLACES);
    await pressControl(buttonName);

    await openDeepLink('directions');

    expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
  });
});

describe('without a map', () => {
  it.each([
    [{ network: 'offline' } as const, 'Offline — map unavailable'],
    [{ map: 'unavailable' } as const, 'The map is unavailable on this phone'],
  ])('%j says so, and the list still works', async (scenario, expectedMessage) => {
    await renderMap({ ...EHO_2025, ...scenario }, EHO_2025_PLACES);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listResultNames()).toHaveLength(3);
  });

  it('shows the map again when the network returns', async () => {
    const { networkStatus } = await renderMap({ ...EHO_2025, network: 'offline' });

    act(() => networkStatus.setOnline(true));

    expect(getDrawnEdgesDeg()).toEqual([[240, 270]]);
  });
});
