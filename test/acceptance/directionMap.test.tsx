import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getDestination } from '@/domain/geo/destination';
import { createPlaceRecord } from '@test/fakes/FakePlaceSource';
import {
  createPlaceFromHome,
  getDrawnEdgesDeg,
  getMapProps,
  listResultLabels,
  listResultNames,
  longPressMap,
  renderMap,
} from '@test/mapHelpers';
import { fillField, flushPromises, pressControl } from '@test/renderApp';

const DIRECTION_MAP = { path: 'directions' };
const KYOTO = { lat: 35.0116, lon: 135.7681 };

async function selectDirections(system: string, ...bearingsDeg: number[]): Promise<void> {
  await pressControl(/^Directions,/);
  await pressControl(system, 'radio');
  for (const bearingDeg of bearingsDeg) await pressControl(new RegExp(`, ${bearingDeg}°$`), 'checkbox');
  await pressControl('Done');
}

async function startSavingPreset(name: string): Promise<void> {
  await pressControl('Presets');
  await pressControl('Save the current map');
  await fillField('Preset name', name);
}

it('asks for a direction at first', async () => {
  await renderMap(DIRECTION_MAP);

  expect(screen.getByText('Choose a direction to see the places inside it.')).toBeOnTheScreen();
});

it('draws two of the 24 sectors from a long-pressed point, and lists the places of both', async () => {
  const places = [45, 90, 240].map((bearingDeg) =>
    createPlaceRecord({
      name: 'Kyoto',
      ...getDestination(KYOTO, { bearingDeg, distanceKm: bearingDeg / 10 }),
    }),
  );
  await renderMap(DIRECTION_MAP, places);
  await selectDirections('24 points', 45, 240);

  await longPressMap(KYOTO);

  expect(getMapProps().origin).toMatchObject(KYOTO);
  expect(getDrawnEdgesDeg()).toEqual([
    [37.5, 52.5],
    [232.5, 247.5],
  ]);
  expect(listResultLabels()).toEqual([
    'Kyoto, Shrine, 艮, 4.5 km, 45.0°',
    'Kyoto, Shrine, 申, 24.0 km, 240.0°',
  ]);
});

it('gives each sector its own colour, which its markers carry', async () => {
  await renderMap(DIRECTION_MAP, [createPlaceFromHome('North', 0, 5), createPlaceFromHome('East', 90, 9)]);

  await selectDirections('12 points', 0, 90);

  const { sectors = [], markers = [] } = getMapProps();
  expect(new Set(sectors.map(({ color }) => color)).size).toBe(2);
  expect(markers.map(({ color }) => color)).toEqual(sectors.map(({ color }) => color));
});

it('changes direction without a query', async () => {
  const { placeSource } = await renderMap(DIRECTION_MAP, [createPlaceFromHome('East', 90, 9)]);
  await selectDirections('8 points', 0);

  await selectDirections('8 points', 0, 90);

  expect(listResultNames()).toEqual(['East']);
  expect(placeSource.queries).toHaveLength(1);
});

it('starts a new system with no direction', async () => {
  await renderMap(DIRECTION_MAP);
  await selectDirections('24 points', 345);

  await selectDirections('8 points');

  expect(getDrawnEdgesDeg()).toEqual([]);
});

it('collapses the expanded list on the back button, which only Android has', async () => {
  await renderMap(DIRECTION_MAP);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Expand the list');

  act(() =>
    addListener.mock.calls.forEach(([, onBack]) => onBack({ type: 'hardwareBackPress', timeStamp: 0 })),
  );

  const expectedName = Platform.OS === 'android' ? 'Expand the list' : 'Back to the map';
  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

describe('a preset', () => {
  const SAMPLE = { ...DIRECTION_MAP, saved: 'sample' } as const;

  it('restores its origin, system and directions after a restart', async () => {
    const app = await renderMap(DIRECTION_MAP);
    await selectDirections('12 points', 30);
    await longPressMap(KYOTO);
    await startSavingPreset('Kyoto');
    await pressControl('Save');
    await app.relaunchApp('directions');

    await pressControl('Presets');
    await pressControl(/^Kyoto,/);

    expect(getMapProps().origin).toMatchObject(KYOTO);
    expect(getDrawnEdgesDeg()).toEqual([[15, 45]]);
  });

  it('restores its radius', async () => {
    await renderMap(SAMPLE, [createPlaceFromHome('Hakone', 225, 110)]);

    await pressControl('Presets');
    await pressControl(/^週末の温泉,/);

    expect(await screen.findByText('Hakone')).toBeOnTheScreen();
  });

  it('keeps quotes, emoji, percent signs and markup in its name as text', async () => {
    const name = `O'"%s♨️{{name}}$t(map){a|b}`;
    const app = await renderMap(SAMPLE);
    await pressControl('Presets');
    await pressControl('Rename 週末の温泉');
    await fillField('Preset name', ` ${name} `);
    await pressControl('Save');

    await app.relaunchApp('directions');
    await pressControl('Presets');

    expect(
      screen.getAllByRole('button', { name: /^Rename/ }).map(({ props }) => props.accessibilityLabel),
    ).toEqual([`Rename ${name}`]);
  });

  it('stays deleted after a restart', async () => {
    const app = await renderMap(SAMPLE);
    await pressControl('Presets');
    await pressControl('Delete 週末の温泉');
    await pressControl('Delete');

    await app.relaunchApp('directions');
    await pressControl('Presets');

    expect(screen.getByText(/^Save a starting point/)).toBeOnTheScreen();
  });

  it('stays, with a message, when it cannot be deleted', async () => {
    await renderMap({ ...SAMPLE, database: 'full' });
    await pressControl('Presets');
    await pressControl('Delete 週末の温泉');

    await pressControl('Delete');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    await pressControl('Cancel');
    expect(screen.getByText('週末の温泉')).toBeOnTheScreen();
  });

  it('keeps the typed name, with a message, when it cannot be saved', async () => {
    await renderMap({ ...DIRECTION_MAP, database: 'full' });
    await selectDirections('8 points', 0);
    await startSavingPreset('North');

    await pressControl('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('North');
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['あ'.repeat(31), 'A name can have up to 30 characters.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await renderMap(DIRECTION_MAP);
    await selectDirections('8 points', 0);
    await startSavingPreset(name);

    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is saved once on a double tap', async () => {
    await renderMap(DIRECTION_MAP);
    await selectDirections('8 points', 0);
    await startSavingPreset('Twice');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushPromises();
    await pressControl('Presets');

    expect(screen.getAllByText('Twice')).toHaveLength(1);
  });

  it('asks before a typed name is lost', async () => {
    await renderMap(DIRECTION_MAP);
    await selectDirections('8 points', 0);
    await startSavingPreset('North');

    await pressControl('Close');
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();

    await pressControl('Keep editing');
    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('North');
  });

  it('closes its sheet when the typed name is discarded', async () => {
    await renderMap(DIRECTION_MAP);
    await selectDirections('8 points', 0);
    await startSavingPreset('North');
    await pressControl('Close');

    await pressControl('Discard');

    expect(screen.queryByLabelText('Close')).toBeNull();
  });

  it('cannot be saved without a direction', async () => {
    await renderMap(DIRECTION_MAP);

    await pressControl('Presets');

    expect(screen.getByRole('button', { name: 'Save the current map' })).toBeDisabled();
  });
});
