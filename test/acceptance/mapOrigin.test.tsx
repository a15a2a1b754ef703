import { screen } from '@testing-library/react-native';

import {
  getMapProps,
  getPointFromHome,
  longPressMap,
  pickMunicipality,
  renderMap,
  tapMap,
} from '@test/mapHelpers';
import { fillField, pressControl } from '@test/renderApp';

const EHO_MAP = { path: 'eho' };
const HOME_POINT = getPointFromHome(90, 2);

function expectOriginLabel(label: string): void {
  expect(screen.getByRole('button', { name: `Starting point, ${label}` })).toBeOnTheScreen();
}

async function markHome(point = HOME_POINT): Promise<void> {
  await pressControl('Mark my home');
  await tapMap(point);
  await pressControl('Use this point');
}

describe('without a home', () => {
  it('starts from the postal code that is then entered', async () => {
    await renderMap({ ...EHO_MAP, profile: 'skipped' });
    await pressControl('Enter postal code');
    await fillField('Postal code', '1000001');

    await pressControl('Save');

    expectOriginLabel('Home (centre of Chiyoda)');
  });

  it.each(['函館', 'はこだて', 'hakodate'])('starts from a city that is searched as %s', async (query) => {
    const { placeSource } = await renderMap({ ...EHO_MAP, profile: 'skipped' });
    await pressControl('Choose a city');

    await pickMunicipality(query, /^Hakodate/);

    expectOriginLabel('Hakodate, Hokkaido');
    expect(placeSource.queries).toMatchObject([
      { lat: expect.closeTo(41.8, 0), lon: expect.closeTo(140.7, 0) },
    ]);
  });
});

it('says so when no municipality matches', async () => {
  await renderMap(EHO_MAP);
  await pressControl(/^Starting point/);

  await fillField('Search for a city', 'zzzz');

  expect(screen.getByText(/^Nothing found/)).toBeOnTheScreen();
});

it('names a point far from every municipality by its coordinates', async () => {
  await renderMap(EHO_MAP);

  await longPressMap({ lat: 30, lon: 150 });

  expectOriginLabel('30.0000, 150.0000');
});

describe('the exact home point', () => {
  it('is offered until the user declines', async () => {
    const app = await renderMap(EHO_MAP);
    await pressControl('Later');

    await app.relaunchApp('directions');

    expect(screen.queryByText('Mark my home')).toBeNull();
  });

  it('is the origin after a restart', async () => {
    const app = await renderMap(EHO_MAP);
    await markHome();

    await app.relaunchApp('eho');

    expectOriginLabel('Home (Chiyoda)');
    expect(getMapProps().origin).toEqual(HOME_POINT);
  });

  it('can be set later from the origin picker', async () => {
    await renderMap(EHO_MAP);
    await pressControl('Later');
    await pressControl(/^Starting point/);
    await pressControl('Set exact home point');
    await tapMap(HOME_POINT);

    await pressControl('Use this point');

    expect(screen.getByText('Home point saved.')).toBeOnTheScreen();
  });

  it('can be reset to the centre', async () => {
    await renderMap(EHO_MAP);
    await markHome();
    await pressControl(/^Starting point/);

    await pressControl('Reset to the centre of Chiyoda');

    expectOriginLabel('Home (centre of Chiyoda)');
  });

  it('is reset by a new postal code', async () => {
    const app = await renderMap(EHO_MAP);
    await markHome();
    await app.relaunchApp('profile');
    await fillField('Postal code', '1600022');
    await pressControl('Save');

    await app.relaunchApp('eho');

    expectOriginLabel('Home (centre of Shinjuku)');
  });

  it.each([
    [getPointFromHome(270, 200), /too far from Chiyoda/],
    [{ lat: 89, lon: 140 }, 'Choose a point in Japan.'],
  ])('is refused at %j', async (point, expectedMessage) => {
    await renderMap(EHO_MAP);

    await markHome(point);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expectOriginLabel('Home (centre of Chiyoda)');
  });

  it('stays selected, with a message, when it cannot be saved', async () => {
    const app = await renderMap(EHO_MAP);
    await pressControl('Mark my home');
    await tapMap(HOME_POINT);
    app.databaseFile.fault = 'full';

    await pressControl('Use this point');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(getMapProps().origin).toEqual(HOME_POINT);
  });
});
