import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { EMPTY_PERSON, type Person, type Profile } from '@/domain/profile';
import { fillField, openDrawerEntry, pressControl, renderApp } from '@test/renderApp';

function createProfile(person: Partial<Person>): Profile {
  return { home: null, person: { ...EMPTY_PERSON, birthDate: '1990-05-17', ...person } };
}

function expectFocusedField(label: string): void {
  expect(screen.getByLabelText(label)).toHaveProp('autoFocus', true);
}

describe('without a birth date', () => {
  it('acceptance check 8: shows the entry form, then readings with their inputs and the banner', async () => {
    await renderApp({ profile: 'home' });
    await openDrawerEntry('Fortune');
    expect(screen.queryByRole('heading', { name: 'Inputs used' })).not.toBeOnTheScreen();

    await fillField('Birth date', '1990/5/17');
    await pressControl('Save and read');

    expect(await screen.findByRole('heading', { name: 'Inputs used' })).toBeOnTheScreen();
    expect(screen.getByText('壬午 (Water Horse)')).toBeOnTheScreen();
    expect(screen.getByText(/^Not fact\./)).toBeOnTheScreen();
  });

  it('asks for the birth date when the form is saved without one', async () => {
    await renderApp({ path: 'fortune', profile: 'home' });

    await pressControl('Save and read');

    expect(screen.getByText('Enter your birth date to see your readings.')).toBeOnTheScreen();
  });

  it('keeps the typed birth date when it cannot be saved', async () => {
    await renderApp({ path: 'fortune', profile: 'home', secureStorage: 'unwritable' });
    await fillField('Birth date', '1990/5/17');

    await pressControl('Save and read');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('1990/5/17');
  });

  it('offers the birth date on a linked reading', async () => {
    await renderApp({ path: 'fortune/sun', profile: 'home' });

    await pressControl('Add birth date');

    expectFocusedField('Birth date');
  });
});

it('lists the combined reading first, then each other method with its key value', async () => {
  await renderApp({ path: 'fortune', profile: 'full' });

  const cards = await screen.findAllByRole('button', { name: /, / });

  expect(cards.map(({ props }) => props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Combined reading, /),
    'Sun sign, Taurus',
    'Moon sign, Aquarius',
    'Four pillars, Water Horse',
    'Numerology, 5',
    'Sanmeigaku, Explorer',
    'Name analysis, 18 strokes',
    expect.stringMatching(/^Zi wei dou shu, /),
  ]);
});

it.each([
  ['Combined reading', 'Central star'],
  ['Sun sign', 'Today’s Moon (noon)'],
  ['Moon sign', 'Today’s Moon (noon)'],
  ['Four pillars', 'Hour pillar'],
  ['Numerology', 'Personal day'],
  ['Sanmeigaku', 'North star'],
  ['Name analysis', 'Whole total'],
  ['Zi wei dou shu', 'Today’s palace'],
])('opens %s with the banner, the text, its writer and the input "%s"', async (title, inputLabel) => {
  await renderApp({ path: 'fortune', profile: 'full' });

  await pressControl(new RegExp(`^${title}, `));

  expect(await screen.findByRole('heading', { name: 'Today, 14 July' })).toBeOnTheScreen();
  expect(screen.getByText(/^Not fact\./)).toBeOnTheScreen();
  expect(screen.getByText('Written from Hiyori’s templates')).toBeOnTheScreen();
  expect(screen.getByText(inputLabel)).toBeOnTheScreen();
});

it('names the cause of a link to an unknown method', async () => {
  await renderApp({ path: 'fortune/tarot', profile: 'full' });

  expect(screen.getByText('Hiyori has no fortune reading by that name.')).toBeOnTheScreen();
});

it('expands the method’s glossary', async () => {
  await renderApp({ path: 'fortune/numerology', profile: 'full' });

  await pressControl('About this method');

  expect(screen.getByText(/^Adds all the digits of your birth date/)).toBeOnTheScreen();
});

it('names the stars of the selected palace', async () => {
  const customProfile = createProfile({ birthDate: '2006-09-06', birthTime: { hour: 8, minute: 27 } });
  await renderApp({ path: 'fortune/ziwei', customProfile });

  await pressControl('Career, Emperor, Treasurer, Musician', 'radio');

  expect(screen.getByText('the Musician')).toBeOnTheScreen();
});

it('shows the tenchūsatsu branches with the sanmeigaku chart', async () => {
  await renderApp({ path: 'fortune/sanmeigaku', customProfile: createProfile({ birthDate: '1972-03-10' }) });

  expect(await screen.findByText('辰, 巳')).toBeOnTheScreen();
});

describe('at twice the text size', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [312, 11],
    [432, 16.5],
    [800, 22],
  ])('in a window %i wide, sets a palace’s 11-point name at %d', async (width, fontSize) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 900, scale: 2, fontScale: 2 });

    await renderApp({ path: 'fortune/ziwei', profile: 'full', fontScale: 2 });

    expect(await screen.findByText('Career')).toHaveStyle({ fontSize });
  });
});

describe('with an incomplete profile', () => {
  it.each(['combined', 'fourPillars', 'ziwei'])(
    'reads %s without a birth time and offers the field',
    async (method) => {
      await renderApp({ path: `fortune/${method}`, profile: 'birthDate' });
      expect(await screen.findByRole('heading', { name: 'Your nature' })).toBeOnTheScreen();

      await pressControl('Add birth time');

      expectFocusedField('Birth time');
    },
  );

  it('gives both signs and the time of the change', async () => {
    await renderApp({ path: 'fortune/sun', customProfile: createProfile({ birthDate: '2017-03-20' }) });

    expect(await screen.findByText(/^Pisces gave way to Aries at 19:2[89], Japan time/)).toBeOnTheScreen();
  });

  it('offers the part of the name that is missing', async () => {
    await renderApp({ path: 'fortune/nameAnalysis', customProfile: createProfile({ familyName: '山田' }) });

    await pressControl('Add your name');

    expectFocusedField('Given name');
  });

  it('names a character without a stroke count and offers its field', async () => {
    const customProfile = createProfile({ familyName: '山田', givenName: '花☆' });
    await renderApp({ path: 'fortune/nameAnalysis', customProfile });
    expect(await screen.findByText(/^Hiyori has no stroke count for ☆\./)).toBeOnTheScreen();

    await pressControl('Edit your name');

    expectFocusedField('Given name');
  });

  it('shows the fuller reading after the missing field is saved', async () => {
    await renderApp({ path: 'fortune/fourPillars', profile: 'birthDate' });
    await pressControl('Add birth time');
    await fillField('Birth time', '8:30');

    await pressControl('Save');

    expect(await screen.findByText('Hour pillar')).toBeOnTheScreen();
  });
});

describe('Today’s teaser', () => {
  it('leads to the combined reading, which holds its line', async () => {
    const line = 'People gather round when you stop trying so hard.';
    await renderApp({ profile: 'full' });

    await pressControl(`Today’s fortune, Not fact, ${line}`);

    expect(await screen.findByRole('heading', { name: 'Today, 14 July' })).toBeOnTheScreen();
    expect(screen.getByText(line, { exact: false })).toBeOnTheScreen();
  });

  it('leads to the entry form without a birth date', async () => {
    await renderApp({ profile: 'home' });

    await pressControl(/^Today’s fortune/);

    expect(screen.getByRole('button', { name: 'Save and read' })).toBeOnTheScreen();
  });
});
