import { fireEvent, screen, within } from '@testing-library/react-native';

import { openDeepLink } from '@test/openDeepLink';
import { pressControl, renderApp, waitForDeferredWork, type RenderAppOptions } from '@test/renderApp';

async function renderDay(date: string, options?: RenderAppOptions): Promise<void> {
  await renderApp({ path: `day/${date}`, profile: 'home', ...options });
}

async function openDayLink(date: string): Promise<void> {
  await openDeepLink(`day/${date}`);
  await waitForDeferredWork();
}

describe('the link hiyori://day/2024-02-04', () => {
  it('shows risshun at launch', async () => {
    await renderDay('2024-02-04');

    expect(screen.getByLabelText(/^Solar term, Risshun, from 4 Feb, 17:27/)).toBeOnTheScreen();
  });

  it('shows risshun while the app is running', async () => {
    await renderApp({ path: 'settings', profile: 'home' });

    await openDayLink('2024-02-04');

    expect(screen.getByLabelText(/^Solar term, Risshun/)).toBeOnTheScreen();
  });

  it('closes the explanation of another day', async () => {
    await renderDay('2027-07-14');
    await pressControl(/^Tenshanichi/);

    await openDayLink('2024-02-04');

    expect(screen.queryByText('The rule for this day')).toBeNull();
  });
});

it.each([
  ['tomorrow', /could not be read/],
  ['2025-02-30', 'There is no such date as 2025-02-30.'],
  ['2201-01-01', /^2201-01-01 is outside the almanac/],
])('names what is wrong with the date "%s"', async (date, message) => {
  await renderDay(date);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

describe('furigana', () => {
  it('shows the readings of hard terms when on', async () => {
    await renderDay('2024-02-04', { language: 'ja' });

    expect(screen.getAllByText('りっしゅん', { includeHiddenElements: true })).not.toHaveLength(0);
  });

  it('leaves the romanised name of a term in English when off', async () => {
    await renderDay('2027-07-14', { furigana: 'off' });

    expect(screen.getByText('Butsumetsu · Best spent quietly')).toBeOnTheScreen();
  });

  it('hides them once it is switched off in Settings', async () => {
    await renderApp({ path: 'settings', profile: 'home', language: 'ja' });
    await pressControl('ふりがな', 'switch');

    await openDayLink('2024-02-04');

    expect(within(screen.getByLabelText(/^二十四節気/)).getByText('立春')).toBeOnTheScreen();
    expect(screen.queryByText('りっしゅん', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the values', () => {
  it.each([
    ['2027-07-14', /^Day pillar, Kinoe-uma/],
    ['2027-07-14', /^Lunar date, Month 6, day 11, Minazuki$/],
    ['2027-07-14', /^Era name, Reiwa 9$/],
    ['2027-07-14', /^Microseason, .*12 Jul – 17 Jul, Lotus flowers open/],
    ['2027-07-14', /^Sunrise, 4:36$/],
    ['2027-07-14', /^Moon age, 10\.0$/],
    ['2027-07-14', /^Void of course, 8:09 – 9:33$/],
    ['2026-01-26', /^Void of course, 25 Jan 6:3\d – 26 Jan 3:0\d$/],
    ['2027-07-14', /^Hour pillar, Eve 23:00–1:00, Kinoe-ne$/],
    ['2027-07-14', /^Jushinichi/],
    ['2025-02-02', /^Seasonal marker, Setsubun, 2 Feb$/],
    ['2025-07-21', /^Doyō, .*19 Jul – 6 Aug$/],
    ['2025-07-21', /^Exempt day, Doyō exempt day/],
    ['2025-07-21', /^Mercury, Retrograde, 18 Jul – 11 Aug$/],
    ['2024-02-19', /^Hassen, In effect, 18 Feb – 29 Feb$/],
    ['2024-02-19', /^Exempt day, Hassen exempt day/],
    ['2024-01-01', /^Lunar mansion, Hitsu/],
    ['1872-12-31', /^Lunar date, .*Before 1873/],
    ['2033-09-23', /^Public holiday, .*projected/],
  ])('of %s include %s', async (date, label) => {
    await renderDay(date);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('name the animals of tenchūsatsu in English', async () => {
    await renderDay('2027-08-20', { profile: 'birthDate' });

    expect(screen.getByText('Monkey, Rooster')).toBeOnTheScreen();
  });

  it('give tenchūsatsu for the year, month and day', async () => {
    // The sample birth day is 壬午, whose tenchūsatsu is 申酉. 2027-08-20 is 丁未 year, 戊申 month, 辛未 day.
    await renderDay('2027-08-20', { profile: 'birthDate' });

    const labels = screen.getAllByLabelText(/^(Year|Month|Day),/).map(({ props }) => props['aria-label']);
    expect(labels).toEqual(['Year, Clear', 'Month, In effect', 'Day, Clear']);
  });
});

it.each([
  [/^Add your postal code/, 'Postal code'],
  [/^Add your birth date/, /^Birth date/],
])('leads from the prompt %s to the profile', async (prompt, fieldLabel) => {
  await renderDay('2027-07-14', { profile: 'skipped' });

  await pressControl(prompt);

  expect(screen.getByLabelText(fieldLabel)).toBeOnTheScreen();
});

it('states the rule that put a term on the day', async () => {
  await renderDay('2027-07-14');

  await pressControl(/^Tenshanichi/);

  expect(screen.getByText(/^In the almanac’s summer, it falls on 甲午/)).toBeOnTheScreen();
});

describe('stepping through days', () => {
  it('shows the new year after 31 December', async () => {
    await renderDay('2026-12-31');

    await pressControl('Next day');

    expect(screen.getByRole('heading', { name: 'Fri 1 January' })).toBeOnTheScreen();
    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  it('paints the next day before searching its void periods', async () => {
    await renderDay('2027-07-13');

    fireEvent.press(screen.getByLabelText('Next day'));

    expect(screen.getByLabelText('Void of course, Calculating…')).toBeOnTheScreen();
    await waitForDeferredWork();
  });

  it('does not grow the stack', async () => {
    await renderApp({ path: 'calendar', profile: 'home' });
    await pressControl(/^14 July/);
    await pressControl('Previous day');
    await pressControl('Previous day');

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
  });

  it.each([
    ['1600-01-01', 'Previous day'],
    ['2200-12-31', 'Next day'],
  ])('stops at %s', async (date, name) => {
    await renderDay(date, { profile: 'full' });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

it('opens the day’s month in Calendar', async () => {
  await renderDay('2024-02-04');

  await pressControl('See February 2024 in Calendar');

  expect(screen.getByLabelText('February 2024, choose a month')).toBeOnTheScreen();
});
