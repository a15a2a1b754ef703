import { fireEvent, screen } from '@testing-library/react-native';
import { LinearGradient } from 'react-native-svg';

import * as articleTexts from '@/locales/articleTexts';
import { openDrawerEntry, pressControl, renderApp, type RenderAppOptions } from '@test/renderApp';

function openList(now: string, options?: RenderAppOptions) {
  return renderApp({ path: 'readings', profile: 'skipped', now, ...options });
}

function openArticle(articlePath: string, options?: RenderAppOptions) {
  return renderApp({ path: `readings/${articlePath}`, profile: 'skipped', ...options });
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function listMonthHeadings(): string[] {
  return screen.getAllByRole('heading', { name: /^\w+ \d{4}$/ }).map(({ props }) => props.children);
}

afterEach(() => jest.restoreAllMocks());

describe('the list', () => {
  it('opens from the drawer on this month and next', async () => {
    await renderApp({ profile: 'skipped', now: '2025-07-16' });

    await openDrawerEntry('Readings');

    expect(listMonthHeadings()).toEqual(['July 2025', 'August 2025']);
  });

  it('leads with the next event and its countdown', async () => {
    await openList('2025-07-16');

    expect(getButton(/^Up next, Doyō no ushi no hi.*Sat 19 July, In 3 days$/)).toBeOnTheScreen();
  });

  it('says tomorrow for a countdown of one day', async () => {
    await openList('2025-10-05');

    expect(getButton(/^Up next, Jūgoya.*Mon 6 October, Tomorrow$/)).toBeOnTheScreen();
  });

  it('lists both Days of the Ox', async () => {
    await openList('2025-07-16');

    expect(getButton(/^Sat 19 July 2025, Doyō no ushi no hi/)).toBeOnTheScreen();
    expect(getButton(/^Thu 31 July 2025, Doyō no ushi no hi/)).toBeOnTheScreen();
  });

  it.each([
    ['today’s event', /^Tue 8 April 2025, Hanamatsuri.*, Today$/],
    ['a period from last month', /^Tue 25 March 2025, Hanami.*, Until 10 April, Under way$/],
    ['a past event', /^Fri 4 April 2025, Seimei.*, Past$/],
  ])('marks %s', async (_, expectedName) => {
    await openList('2025-04-08');

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  it('continues from December into January of the next year', async () => {
    await openList('2025-12-20');

    expect(listMonthHeadings()).toEqual(['December 2025', 'January 2026']);
  });

  it('ends with December in 2200', async () => {
    await openList('2200-12-20');

    expect(listMonthHeadings()).toEqual(['December 2200']);
  });

  it('starts the whole year at January', async () => {
    await openList('2025-07-16');

    await pressControl('Whole year', 'radio');

    expect(listMonthHeadings()[0]).toBe('January 2025');
  });

  it('opens a past event for its own year', async () => {
    await openList('2025-02-10');

    await pressControl(/^Sun 2 February 2025, Setsubun/);

    expect(screen.getByRole('heading', { name: 'The lucky direction for 2025' })).toBeOnTheScreen();
  });

  it('loads no article body', async () => {
    const getArticleBody = jest.spyOn(articleTexts, 'getArticleBody');

    await openList('2025-07-16');

    expect(getArticleBody).not.toHaveBeenCalled();
  });

  it('shares no gradient id with an article that is open above it', async () => {
    await openList('2025-07-16');

    await pressControl(/^Up next/);

    const ids = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);
    expect(new Set(ids).size).toBe(2);
  });
});

describe('an article', () => {
  it('opens on Origin', async () => {
    await openArticle('jugoya');

    expect(screen.getByRole('tab', { name: 'Origin' })).toBeSelected();
    expect(screen.getByText(/^The fifteenth night of the eighth lunar month/)).toBeOnTheScreen();
  });

  it('replaces Origin with What to do', async () => {
    await openArticle('jugoya');

    await pressControl('What to do', 'tab');

    expect(screen.getByText(/^Stack them nine, four and two/)).toBeOnTheScreen();
    expect(screen.queryByText(/^The fifteenth night/)).not.toBeOnTheScreen();
  });

  it('shows a Markdown subheading as a heading', async () => {
    await openArticle('doyoNoUshi');

    await pressControl('What to do', 'tab');

    expect(screen.getByRole('heading', { name: 'Beyond eel' })).toBeOnTheScreen();
  });

  it.each([
    ['on', 1],
    ['off', 0],
  ] as const)('with furigana %s shows a hard term’s reading %i times', async (furigana, expectedCount) => {
    await openArticle('setsubun', { language: 'ja', furigana });

    expect(screen.queryAllByText('ついな', { includeHiddenElements: true })).toHaveLength(expectedCount);
  });

  it('lists its date this year and next', async () => {
    await openArticle('jugoya', { now: '2025-07-16' });

    expect(screen.getByRole('heading', { name: 'This year, 2025' })).toBeOnTheScreen();
    expect(getButton('Mon 6 October')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Next year, 2026' })).toBeOnTheScreen();
    expect(getButton('Fri 25 September')).toBeOnTheScreen();
  });

  it('lists a period with both of its ends', async () => {
    await openArticle('springHigan', { now: '2025-01-10' });

    expect(getButton('Mon 17 March – Sun 23 March')).toBeOnTheScreen();
  });

  it('lists no year after 2200', async () => {
    await openArticle('omisoka?year=2200');

    expect(screen.getAllByRole('heading', { name: /\d{4}$/ })).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'In 2200' })).toBeOnTheScreen();
  });

  it('opens once on a double tap', async () => {
    await openList('2025-07-16');
    const nextEvent = getButton(/^Up next/);

    fireEvent.press(nextEvent);
    fireEvent.press(nextEvent);
    await pressControl('Back');

    expect(screen.queryByRole('tab', { name: 'Origin' })).not.toBeOnTheScreen();
  });

  it.each(['unknown', 'constructor'])('names the cause for the id "%s"', async (articleId) => {
    await openArticle(articleId);

    expect(screen.getByText('That reading could not be found.')).toBeOnTheScreen();
  });

  it.each(['1599', '2201', 'soon', '2025&year=2026'])('names the cause for the year "%s"', async (year) => {
    await openArticle(`setsubun?year=${year}`);

    expect(screen.getByText('Readings have dates for the years 1600 to 2200.')).toBeOnTheScreen();
  });
});

describe('the Setsubun article', () => {
  it('shows the new year’s ehō, 255°, on 2025-02-02', async () => {
    await openArticle('setsubun', { now: '2025-02-02' });

    expect(screen.getByText('255°')).toBeOnTheScreen();
  });

  it('opens the Ehō Map for 2025 on 2025-02-02, when the map’s own year is 2024', async () => {
    await openArticle('setsubun', { now: '2025-02-02', profile: 'home' });

    await pressControl('Open the Ehō Map');

    expect(await screen.findByRole('button', { name: 'Year, 2025' })).toBeOnTheScreen();
  });

  it('shows the next Setsubun’s ehō, 165°, from 2025-02-03', async () => {
    await openArticle('setsubun', { now: '2025-02-03' });

    expect(screen.getByRole('heading', { name: 'The lucky direction for 2026' })).toBeOnTheScreen();
    expect(screen.getByText('165°')).toBeOnTheScreen();
  });
});
