import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, type RenderAppOptions } from '@test/renderApp';

const YEAR_2026 = 'startDate=2026-01-01&endDate=2026-12-31';

function openSearch(query = YEAR_2026, options: RenderAppOptions = {}) {
  return renderApp({ path: `search?${query}`, profile: 'home', ...options });
}

function findLeadingDay() {
  return screen.findByRole('button', { name: /No\. 1 ·/ });
}

async function chooseFilter(name: string, role: string): Promise<void> {
  await pressControl(/^Filters/);
  await pressControl(name, role);
  await pressControl('Show results');
}

async function typePeriod(startText: string, endText: string): Promise<void> {
  await pressControl(/^Period/);
  await fillField('Start date', startText);
  await fillField('End date', endText);
  await pressControl('Show results');
}

/** By label, because the result cards behind the sheet also show month names as text. */
async function pickMonth(pickerName: string, monthName: string): Promise<void> {
  await pressControl(pickerName);
  fireEvent.press(screen.getByLabelText(monthName));
}

describe('results', () => {
  it('leads the wedding days of 2026 with 5 March, its reasons and its caution', async () => {
    await openSearch();

    expect(await findLeadingDay()).toHaveAccessibleName(
      'Thu 5 March 2026, No. 1 · 11 points, Tenshanichi, Taian, Ichiryū, Caution: Tiger day',
    );
  });

  it('counts the same tiger day as a reason for a wallet', async () => {
    await openSearch();

    await pressControl('Wallet or account', 'radio');

    expect(await findLeadingDay()).toHaveAccessibleName(
      /^Thu 5 March 2026, .*13 points, .*Ichiryū, Tiger day$/,
    );
  });

  it('continues the ranks below the excluded days', async () => {
    await openSearch();

    expect(await screen.findAllByRole('button', { name: /No\. [34] ·/ })).toHaveLength(2);
  });

  it('lists an excluded tenshanichi with its reason', async () => {
    await openSearch();

    expect(
      await screen.findByRole('button', { name: 'Thu 1 October 2026, Falls on Butsumetsu' }),
    ).toBeOnTheScreen();
  });

  it('expands a long list of excluded tenshanichi', async () => {
    await openSearch('startDate=2026-01-01&endDate=2028-12-31');

    await pressControl(/^Show all/);

    expect(screen.getByRole('button', { name: 'Wed 14 July 2027, Falls on Butsumetsu' })).toBeOnTheScreen();
  });

  it('opens a ranked day', async () => {
    await openSearch();

    await pressControl(/^Thu 5 March 2026/);

    expect(await screen.findByRole('heading', { name: /5 March/ })).toBeOnTheScreen();
  });

  it('presents the rules as custom, with their scores', async () => {
    await openSearch();

    await pressControl('How days rank');

    expect(screen.getByText(/^This is custom, not fact/)).toBeOnTheScreen();
    expect(screen.getByText('+6')).toBeOnTheScreen();
  });
});

it('keeps its choices over a visit to the saved days', async () => {
  await openSearch();
  await pressControl('Wallet or account', 'radio');
  await pressControl('Saved days');

  await pressControl('Find a lucky day');

  expect(screen.getByRole('radio', { name: 'Wallet or account' })).toBeChecked();
});

describe('filters', () => {
  it('keeps weekends and holidays', async () => {
    await openSearch();

    await chooseFilter('Weekends and holidays', 'radio');

    expect(await findLeadingDay()).toHaveAccessibleName(/^Mon 4 May 2026, Greenery Day/);
  });

  it('keeps a chosen day of the week', async () => {
    await openSearch();

    await chooseFilter('Wed', 'checkbox');

    expect(await findLeadingDay()).toHaveAccessibleName(/^Wed 16 December 2026/);
  });

  it('lists the chosen days of the week from Monday', async () => {
    await openSearch();

    await chooseFilter('Sun', 'checkbox');
    await chooseFilter('Sat', 'checkbox');

    expect(screen.getByRole('button', { name: 'Filters, Sat, Sun' })).toBeOnTheScreen();
  });

  it('excludes a day with a caution', async () => {
    await openSearch();

    await chooseFilter('Skip days with a caution', 'switch');

    expect(
      await screen.findByRole('button', { name: 'Thu 5 March 2026, Falls on Tiger day' }),
    ).toBeOnTheScreen();
  });

  it('excludes a tenchūsatsu day', async () => {
    // 1990-05-17 is 壬午, whose tenchūsatsu is 申酉; 2026-10-01 is 戊申.
    await openSearch(`purpose=moving&${YEAR_2026}`, { profile: 'birthDate' });

    await chooseFilter('Skip my tenchūsatsu days', 'switch');

    expect(
      await screen.findByRole('button', { name: 'Thu 1 October 2026, Falls on Tenchūsatsu' }),
    ).toBeOnTheScreen();
  });

  it('has no tenchūsatsu switch without a birth date', async () => {
    await openSearch();

    await pressControl(/^Filters/);

    expect(screen.queryByRole('switch', { name: 'Skip my tenchūsatsu days' })).not.toBeOnTheScreen();
  });

  it('offers the tenchūsatsu switch once a birth date has been added', async () => {
    await openSearch();
    await pressControl(/^Filters/);

    await pressControl(/^Add your birth date/);
    await fillField('Birth date', '1990/5/17');
    await pressControl('Save');
    await pressControl(/^Filters/);

    expect(screen.getByRole('switch', { name: 'Skip my tenchūsatsu days' })).toBeOnTheScreen();
  });

  it('clears the filters from the empty state', async () => {
    await openSearch('startDate=2026-03-05&endDate=2026-03-05');
    await chooseFilter('Weekends and holidays', 'radio');
    await screen.findByText('No matching days');

    await pressControl('Clear filters');

    expect(await findLeadingDay()).toHaveAccessibleName(/^Thu 5 March 2026/);
  });
});

describe('period', () => {
  it('starts as a year from today', async () => {
    await openSearch('');

    expect(await screen.findByText('14 July 2027 – 13 July 2028')).toBeOnTheScreen();
  });

  it('stops at the end of 2200', async () => {
    await openSearch('', { now: '2200-08-01' });

    expect(await screen.findByText('1 August 2200 – 31 December 2200')).toBeOnTheScreen();
  });

  it('takes a quick choice', async () => {
    await openSearch();
    await pressControl(/^Period/);

    await pressControl('Next year', 'radio');
    await pressControl('Show results');

    expect(await screen.findByText('1 January 2028 – 31 December 2028')).toBeOnTheScreen();
  });

  it('takes dates as they are typed in Japanese', async () => {
    await openSearch();

    await typePeriod('令和9年4月1日', '２０２７／６／３０');

    expect(await screen.findByText('1 April 2027 – 30 June 2027')).toBeOnTheScreen();
  });

  it('takes months that are tapped', async () => {
    await openSearch();
    await pressControl(/^Period/);

    await pickMonth('Choose the first month', 'Apr');
    await pickMonth('Choose the last month', 'Jun');
    await pressControl('Show results');

    expect(await screen.findByText('1 April 2026 – 30 June 2026')).toBeOnTheScreen();
  });

  it('asks before closing discards an invalid date', async () => {
    await openSearch();
    await pressControl(/^Period/);
    await fillField('End date', '2026/6/31');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('End date')).toHaveDisplayValue('2026/6/31');
  });

  it('keeps the period when an invalid date is discarded', async () => {
    await openSearch();
    await pressControl(/^Period/);
    await fillField('End date', '2026/6/31');

    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.getByText('1 January 2026 – 31 December 2026')).toBeOnTheScreen();
  });

  it('applies typed dates when the sheet is closed', async () => {
    await openSearch();
    await pressControl(/^Period/);
    await fillField('End date', '2026/6/30');

    await pressControl('Close');

    expect(await screen.findByText('1 January 2026 – 30 June 2026')).toBeOnTheScreen();
  });

  it.each([
    ['2026/1/1', '2029/1/1', /can run until 31 December 2028/],
    ['2200/1/1', '2201/1/1', /covers 1 January 1600 to 31 December 2200/],
  ])('names the limit that %s to %s exceeds', async (startText, endText, message) => {
    await openSearch();

    await typePeriod(startText, endText);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

it.each([
  ['purpose=funeral', /purpose that Hiyori does not offer/],
  ['startDate=2026-02-30', /does not exist/],
  ['startDate=2026-03-05&endDate=2026-03-04', /before the start date/],
  ['startDate=2026-01-01&startDate=2026-02-01', /needs its year, month and day/],
])('names the fault of the link %s', async (query, message) => {
  await openSearch(query);

  expect(screen.getByRole('heading', { name: 'This link cannot be opened' })).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});
