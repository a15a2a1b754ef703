import { screen } from '@testing-library/react-native';

import * as articleTexts from '@/locales/articleTexts';
import { pressControl, renderApp } from '@test/renderApp';

const LINK_NAME = /^Readings, /;

function openDayDetail(date: string) {
  return renderApp({ path: `day/${date}`, profile: 'skipped', now: '2027-07-16' });
}

afterEach(() => jest.restoreAllMocks());

describe('Today', () => {
  it('opens the day’s article', async () => {
    await renderApp({ profile: 'skipped', now: '2025-02-02' });

    await pressControl(/^Readings, Setsubun/);

    expect(screen.getByRole('heading', { name: 'The lucky direction for 2025' })).toBeOnTheScreen();
  });

  it('has no link on a day without an article', async () => {
    await renderApp({ profile: 'skipped', now: '2025-05-20' });

    expect(screen.queryByRole('button', { name: LINK_NAME })).not.toBeOnTheScreen();
  });
});

describe('Day Detail', () => {
  it('opens the day’s article for that day’s year', async () => {
    await openDayDetail('2025-02-02');

    await pressControl(/^Readings, Setsubun/);

    expect(screen.getByRole('heading', { name: 'The lucky direction for 2025' })).toBeOnTheScreen();
  });

  it('links to the day’s event, then to the period that is under way', async () => {
    await openDayDetail('2025-08-16');

    const links = await screen.findAllByRole('button', { name: LINK_NAME });

    expect(links).toHaveLength(2);
    expect(links[0]).toHaveAccessibleName(/Okuribi/);
    expect(links[1]).toHaveAccessibleName(/Obon/);
  });

  it('loads no heading on a day without an article', async () => {
    const getArticleHeading = jest.spyOn(articleTexts, 'getArticleHeading');

    await openDayDetail('2025-05-20');

    expect(getArticleHeading).not.toHaveBeenCalled();
  });

  it('loads no body for a link', async () => {
    const getArticleBody = jest.spyOn(articleTexts, 'getArticleBody');

    await openDayDetail('2025-10-06');
    await screen.findByRole('button', { name: /^Readings, Jūgoya/ });

    expect(getArticleBody).not.toHaveBeenCalled();
  });
});
