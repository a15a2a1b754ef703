import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as monthGrid from '@/domain/monthGrid/monthGrid';
import { openDeepLink } from '@test/openDeepLink';
import { fillField, openDrawerEntry, pressControl, renderApp, type RenderAppOptions } from '@test/renderApp';

function renderCalendar(month = '2027-07', options?: RenderAppOptions) {
  return renderApp({ path: `calendar/${month}`, profile: 'home', ...options });
}

async function swipePager(translationX: number, velocityX = 0): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('monthPager'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
}

function expectVisibleMonth(month: string): void {
  expect(screen.getByLabelText(`${month}, choose a month`)).toBeOnTheScreen();
}

function listHighlightedDays(): string[] {
  return screen
    .queryAllByLabelText(/highlighted$/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

it('opens on the current month', async () => {
  await renderApp({ path: 'calendar', profile: 'home' });

  expectVisibleMonth('July 2027');
});

it('leads from a month of 2033 to a lunar date and rokuyō, offline', async () => {
  await renderCalendar('2027-07', { network: 'offline' });
  await pressControl('July 2027, choose a month');
  await fillField('Year', '2033');
  await pressControl('Dec');

  await pressControl(/^22 December/);

  expect(screen.getByText('Leap month 11, day 1')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rokuyō, Taian/)).toBeOnTheScreen();
});

describe('a cell', () => {
  it.each([
    '14 July, butsumetsu, tenshanichi, ichiryū, sanrinbō, today',
    '19 July, senbu, Marine Day',
    '23 July, senshō, taisho',
    '26 July, butsumetsu, ichiryū, sanrinbō, saved',
  ])('reads as "%s"', async (name) => {
    await renderCalendar('2027-07', { saved: 'sample' });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('is hidden from screen readers on a neighbouring page', async () => {
    await renderCalendar();

    expect(screen.getByLabelText(/^15 August/, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^15 August/)).toBeNull();
  });
});

it('lets only the cells of the visible month take keyboard focus after a swipe', async () => {
  await renderCalendar();

  await swipePager(-400);

  expect(screen.getByLabelText(/^15 August/)).toHaveProp('tabIndex', 0);
  expect(screen.getByLabelText(/^15 July/, { includeHiddenElements: true })).toHaveProp('tabIndex', -1);
});

describe('the filter chips', () => {
  it('highlight the days that carry any selected mark', async () => {
    await renderCalendar();

    await pressControl('Tenshanichi', 'checkbox');
    await pressControl('Taian', 'checkbox');

    expect(listHighlightedDays()).toEqual(['9 July', '14 July', '15 July', '21 July', '27 July']);
  });

  it('highlight nothing after a second press', async () => {
    await renderCalendar();
    await pressControl('Taian', 'checkbox');

    await pressControl('Taian', 'checkbox');

    expect(listHighlightedDays()).toEqual([]);
  });

  it('say when the month has no matching day', async () => {
    await renderCalendar();
    await pressControl('Tenshanichi', 'checkbox');

    await pressControl('Next month');

    expect(screen.getByText('No matching days in August.')).toBeOnTheScreen();
  });
});

describe('a swipe', () => {
  it.each([
    ['a long drag to the left', -400, 0, 'August 2027'],
    ['a long drag to the right', 400, 0, 'June 2027'],
    ['a short flick', -30, -1500, 'August 2027'],
    ['a short, slow drag', -30, 0, 'July 2027'],
  ])('after %s (%i points at %i a second) shows %s', async (_name, translationX, velocityX, month) => {
    await renderCalendar();

    await swipePager(translationX, velocityX);

    expectVisibleMonth(month);
  });

  it('renders only the entering page', async () => {
    await renderCalendar();
    // Each render of a page computes its grid.
    const getMonthGrid = jest.spyOn(monthGrid, 'getMonthGrid');

    await swipePager(-400);

    expect(getMonthGrid.mock.calls).toEqual([[{ year: 2027, month: 9 }]]);
    getMonthGrid.mockRestore();
  });

  it('stops at the last month', async () => {
    await renderCalendar('2200-12');

    await swipePager(-400);

    expectVisibleMonth('December 2200');
  });
});

describe('changing the month', () => {
  it('steps back across a new year', async () => {
    await renderCalendar('2027-01');

    await pressControl('Previous month');

    expectVisibleMonth('December 2026');
  });

  it('returns to today', async () => {
    await renderCalendar('1900-03');

    await pressControl('Back to today');

    expectVisibleMonth('July 2027');
  });

  it('closes the picker when a link opens another screen', async () => {
    await renderCalendar();
    await pressControl('July 2027, choose a month');

    await openDeepLink('settings');

    expect(screen.queryByText('Choose a month', { includeHiddenElements: true })).toBeNull();
  });

  it('offers no month of an unsupported year', async () => {
    await renderCalendar();
    await pressControl('July 2027, choose a month');

    await fillField('Year', '2201');

    expect(screen.getByRole('button', { name: 'Jan' })).toBeDisabled();
  });

  it.each([
    ['1600-01', 'The almanac begins with January 1600.', 'Previous month'],
    ['2200-12', 'The almanac ends with December 2200.', 'Next month'],
  ])('says that %s is an end of the range', async (month, message, buttonName) => {
    await renderCalendar(month);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });
});

describe('a link to a month', () => {
  it('applies again after the user has moved on', async () => {
    await renderCalendar();
    await openDeepLink('calendar/2033-12');
    await pressControl('Next month');

    await openDeepLink('calendar/2033-12');

    expectVisibleMonth('December 2033');
  });

  it.each([
    ['2027-13', /could not be read/],
    ['1599-12', /covers 1600 to 2200/],
  ])('names what is wrong with %s', async (month, message) => {
    await renderCalendar(month);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('leaves Calendar usable when it was bad', async () => {
    await renderCalendar('2027-13');
    await pressControl('Go to Today');

    await openDrawerEntry('Calendar');

    expectVisibleMonth('July 2027');
  });
});

describe('the best days', () => {
  it('name every unlucky mark that overlaps', async () => {
    await renderCalendar();

    expect(screen.getByText('Also falls on Butsumetsu, Sanrinbō, Jushinichi.')).toBeOnTheScreen();
  });

  it('open Day Detail', async () => {
    await renderCalendar();

    await pressControl(/^Wed 14 July 2027/);

    expect(screen.getByRole('heading', { name: 'Wed 14 July' })).toBeOnTheScreen();
  });

  it('have an empty state', async () => {
    await renderCalendar('2027-08');

    expect(screen.getByText(/^This month has no tenshanichi/)).toBeOnTheScreen();
  });
});

it('opens the lucky-day search from the header', async () => {
  await renderCalendar();

  await pressControl('Find a lucky day');

  expect(await screen.findAllByLabelText(/^\w{3} \d+ \w+ 202\d, /)).not.toHaveLength(0);
  expect(screen.getByRole('heading', { name: 'Find a lucky day' })).toBeOnTheScreen();
});

it('opens the saved days from the header', async () => {
  await renderCalendar();

  await pressControl('Saved days');

  expect(screen.getByRole('heading', { name: 'Saved days' })).toBeOnTheScreen();
});
