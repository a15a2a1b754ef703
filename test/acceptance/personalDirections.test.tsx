import { screen } from '@testing-library/react-native';

import {
  createPlaceFromHome,
  getDrawnEdgesDeg,
  getPointFromHome,
  listResultNames,
  longPressMap,
  pickMunicipality,
  renderMap,
  tapMap,
} from '@test/mapHelpers';
import { fillField, pressControl } from '@test/renderApp';

// The sample birth date has star 1. In July 2027, both boards have 9 at the centre and the branch 未.
const DIRECTION_MAP = { path: 'directions', profile: 'birthDate' } as const;
const DESTINATION = { path: 'destination', profile: 'birthDate' } as const;

async function selectNineStars(): Promise<void> {
  await pressControl(/^Directions,/);
  await pressControl('Nine stars', 'radio');
}

async function choosePoint(bearingDeg: number, distanceKm: number): Promise<void> {
  await pressControl('Choose a destination');
  await pressControl('Choose a point on the map');
  await tapMap(getPointFromHome(bearingDeg, distanceKm));
  await pressControl('Use this point');
}

describe('the nine-star system', () => {
  it('selects the lucky directions, and lists the places inside them', async () => {
    const places = [createPlaceFromHome('East', 100, 5), createPlaceFromHome('North', 0, 5)];
    await renderMap(DIRECTION_MAP, places);

    await selectNineStars();
    await pressControl('Done');

    expect(getDrawnEdgesDeg()).toEqual([
      [75, 105],
      [195, 255],
    ]);
    expect(listResultNames()).toEqual(['East']);
  });

  it('names the reasons against another direction, by board', async () => {
    await renderMap(DIRECTION_MAP);
    await selectNineStars();

    await pressControl('Move', 'radio');

    expect(screen.getByLabelText('North-east, Year: Year breaker, Month: Month breaker')).toBeOnTheScreen();
  });

  it('keeps a move out of the year’s Five Yellow in a month when a trip may go there', async () => {
    await renderMap(DIRECTION_MAP);
    await selectNineStars();
    await fillField('Date', '２０２７年８月２０日');
    expect(screen.getByRole('checkbox', { name: 'North, 0°' })).toBeChecked();

    await pressControl('Move', 'radio');

    expect(screen.getByRole('checkbox', { name: 'North, 0°' })).not.toBeChecked();
    expect(screen.getAllByText('No direction is lucky in this month.')).not.toHaveLength(0);
  });

  it('steps to the first date of the next solar month', async () => {
    await renderMap(DIRECTION_MAP);
    await selectNineStars();

    await pressControl('Next month');

    expect(screen.getByText('The same holds for 8 August – 7 September 2027.')).toBeOnTheScreen();
  });

  it.each([
    ['2027/2/30', /does not exist/],
    ['2201/1/1', /1600 to 31 December 2200/],
    ['soon', /needs its year, month and day/],
  ])('refuses the date "%s" and keeps the previous one', async (text, expectedMessage) => {
    await renderMap(DIRECTION_MAP);
    await selectNineStars();

    await fillField('Date', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getAllByText('Trip on 14 July 2027')).not.toHaveLength(0);
  });

  it('calls no direction lucky without a birth date', async () => {
    await renderMap({ ...DIRECTION_MAP, profile: 'home' });

    await selectNineStars();

    expect(getDrawnEdgesDeg()).toEqual([]);
    expect(screen.getByLabelText('North, Month: Five Yellow')).toBeOnTheScreen();
  });

  it('selects the lucky directions once a birth date is added', async () => {
    await renderMap({ ...DIRECTION_MAP, profile: 'home' });
    await selectNineStars();
    await pressControl('Add birth date');
    await fillField('Birth date', '1990/5/17');

    await pressControl('Save');

    expect(screen.getByText('Lucky: East, South-west')).toBeOnTheScreen();
  });
});

describe('the destination check', () => {
  it('starts from the origin of the Direction Map', async () => {
    await renderMap(DIRECTION_MAP);
    await longPressMap({ lat: 41.77, lon: 140.73 });

    await pressControl('Destination');

    expect(screen.getByRole('heading', { name: 'Check a destination' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Starting point, Point near Hakodate' })).toBeOnTheScreen();
  });

  it('gives the bearing and distance of a point', async () => {
    await renderMap(DESTINATION);

    await choosePoint(104, 100);

    expect(await screen.findByText('104.0°')).toBeOnTheScreen();
    expect(screen.getByText('100.0 km')).toBeOnTheScreen();
  });

  it('gives the sector in each system, and warns near a boundary', async () => {
    await renderMap(DESTINATION);

    await choosePoint(104, 100);

    const rows = await screen.findAllByLabelText(/from the boundary/);
    expect(rows.map(({ props }) => props['aria-label'])).toEqual([
      '8 points, East, 8.5° (14.8 km) from the boundary with South-east',
      '12 points, U, Only 1.0° (1.7 km) from the boundary with Tatsu',
      '24 points, Kinoto, 6.5° (11.3 km) from the boundary with U',
      'Nine stars, East, Only 1.0° (1.7 km) from the boundary with South-east',
    ]);
  });

  it.each([
    ['Trip', 'Travel or car'],
    ['Move', 'Moving house'],
  ])('opens the lucky-day search for a month that is lucky for a %s', async (purpose, expectedPurpose) => {
    await renderMap(DESTINATION);
    await choosePoint(90, 100);
    await pressControl(purpose, 'radio');

    await pressControl('8 October – 7 November 2027');

    expect(screen.getByRole('radio', { name: expectedPurpose })).toBeChecked();
    expect(screen.getByText(/8 Oct.*7 Nov/)).toBeOnTheScreen();
  });

  it('says so when no month is lucky', async () => {
    await renderMap(DESTINATION);
    await choosePoint(270, 100);

    await pressControl('Move', 'radio');

    expect(screen.getByText(/^None of the next 36 months/)).toBeOnTheScreen();
  });

  it('asks for a birth date in place of the months', async () => {
    await renderMap({ ...DESTINATION, profile: 'home' });
    await pressControl('Choose a destination');

    await pickMunicipality('nara', /^Nara, Nara/);

    expect(await screen.findByRole('button', { name: 'Add birth date' })).toBeOnTheScreen();
  });

  it('gives no bearing for the origin itself', async () => {
    await renderMap(DESTINATION);
    await pressControl('Choose a destination');

    await pickMunicipality('千代田区', /^Chiyoda, Tokyo/);

    expect(await screen.findByText(/so it has no bearing/)).toBeOnTheScreen();
  });

  it('refuses a link with an unknown origin', async () => {
    await renderMap({ path: 'destination?origin=99,200' });

    expect(screen.getByText(/neither a municipality code nor/)).toBeOnTheScreen();
  });
});
