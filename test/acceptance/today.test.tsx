import { act, screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/domain/time';
import { fillField, pressControl, renderApp, returnToForeground } from '@test/renderApp';

const ALMANAC_CARD = { name: /^Today’s almanac/ };

it('shows the sun times and the weather of Tokyo after Onboarding with 1000001', async () => {
  await renderApp();
  await fillField('Postal code', '1000001');

  await pressControl('Get started');

  expect(screen.getByText('4:36')).toBeOnTheScreen();
  expect(screen.getByText('18:58')).toBeOnTheScreen();
  expect(await screen.findByText('Tokyo Region')).toBeOnTheScreen();
});

it('leads from the prompt to the weather once a postal code is saved', async () => {
  await renderApp({ profile: 'skipped' });
  await pressControl(/^Add your postal code/);
  await fillField('Postal code', '1000001');

  await pressControl('Save');

  expect(await screen.findByText('Tokyo Region')).toBeOnTheScreen();
});

describe('the date header', () => {
  it('shows the era, the month name, the weekday and the rokuyō', async () => {
    await renderApp({ profile: 'home', language: 'ja' });

    expect(screen.getByText('令和9年 · 2027')).toBeOnTheScreen();
    expect(screen.getByText('文月')).toBeOnTheScreen();
    expect(screen.getByText('水曜日')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '六曜 仏滅' })).toBeOnTheScreen();
  });

  it('names a public holiday', async () => {
    await renderApp({ profile: 'home', language: 'ja', now: '2027-07-19' });

    expect(screen.getByText('海の日')).toBeOnTheScreen();
  });

  it('keeps the romanised rokuyō when furigana is off', async () => {
    await renderApp({ profile: 'home', furigana: 'off' });

    expect(screen.getByText('Butsumetsu')).toBeOnTheScreen();
  });
});

describe('the almanac card', () => {
  it('gives a screen reader every value', async () => {
    await renderApp({ profile: 'skipped', language: 'ja' });

    const name =
      '今日の暦, 小暑, 蓮始開, 旧暦 6月11日, 仏滅, 甲午, 天赦日, 一粒万倍日, 三隣亡, ' +
      '満月へ向かう月, 月齢 10.0, 水星 順行, ボイド 8:09〜9:33';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it.each([
    ['2024-02-04', 'Risshun begins'],
    ['2033-12-22', 'Lunar leap month 11, day 1'],
    ['2026-07-20', 'Doyō'],
    ['2026-04-29', 'Doyō exempt day'],
    ['2026-08-11', 'Hassen'],
    ['2026-02-11', 'Hassen exempt day'],
    ['2026-03-05', 'retrograde'],
    ['2026-01-03', 'none today'],
    ['2026-01-06', /^22:0\d – tomorrow 1:5\d$/],
    ['2026-01-26', /^yesterday 6:3\d – today 3:0\d$/],
    ['2026-04-20', /^[\d:]+ – [\d:]+\s[\d:]+ – 22 Apr [\d:]+$/],
  ])('on %s shows %s', async (now, expectedText) => {
    await renderApp({ profile: 'skipped', now });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens Day Detail', async () => {
    await renderApp({ profile: 'home' });

    await pressControl(ALMANAC_CARD.name);

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', ALMANAC_CARD)).not.toBeOnTheScreen();
  });
});

describe('a change of date', () => {
  afterEach(() => jest.useRealTimers());

  it('moves the header, the events and the weather to the new day at midnight', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const { calendarAccess, weatherClient } = await renderApp({
      profile: 'home',
      calendar: 'events',
      now: '2027-07-14T23:59:00+09:00',
    });
    const listEvents = jest.spyOn(calendarAccess, 'listEvents');

    await act(() => jest.advanceTimersByTimeAsync(MS_PER_MINUTE));

    expect(screen.getByRole('heading', { name: 'Thu 15 July 2027' })).toBeOnTheScreen();
    expect(listEvents).toHaveBeenLastCalledWith('2027-07-15');
    expect(weatherClient.requestedOfficeCodes).toHaveLength(2);
  });

  it('shows the new day from the cache on a return without a network', async () => {
    const { clock, weatherClient } = await renderApp({ profile: 'home' });
    weatherClient.mode = 'timeout';
    clock.setTime(new Date('2027-07-15T07:00:00+09:00'));

    await returnToForeground();

    expect(screen.getByText('Cloudy, then rain')).toBeOnTheScreen();
    expect(screen.getByText(/as of yesterday 7:00/)).toBeOnTheScreen();
  });

  it('follows a clock that was set back', async () => {
    const { clock } = await renderApp({ profile: 'home' });
    clock.setTime(new Date('2024-02-10T07:00:00+09:00'));

    await returnToForeground();

    expect(screen.getByText('Lunar month 1, day 1')).toBeOnTheScreen();
    expect(screen.getByText('Tokyo Region')).toBeOnTheScreen();
  });
});

it.each([
  ['1600-01-01', 'Sat 1 January 1600'],
  ['2200-12-31', 'Wed 31 December 2200'],
])('shows every card on the supported date %s', async (now, name) => {
  await renderApp({ profile: 'full', calendar: 'events', now });

  expect(await screen.findByRole('button', { name: /^Today’s almanac.*Void/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByText('Tokyo Region')).toBeOnTheScreen();
  expect(screen.getByText('母と夕食')).toBeOnTheScreen();
});

describe('the ad slot', () => {
  it.each([
    ['2027-07-13', /^Ad, Planning a big day/, /lucky day/i],
    ['2027-07-14', /^Ad, Head the lucky way/, 'Ehō Map'],
    ['2027-07-15', /^Ad, Customs of the season/, 'Readings'],
  ])('on %s opens the feature that it advertises', async (now, adName, name) => {
    await renderApp({ profile: 'home', ad: 'house', now });

    await pressControl(adName);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('collapses when it reports a failure', async () => {
    await renderApp({ profile: 'home', ad: 'failure' });

    expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
  });

  it('leaves Today in place when it throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const AdSlot = () => {
      throw new Error('render failure');
    };

    await renderApp({ profile: 'home', services: { AdSlot } });

    expect(screen.getByRole('button', ALMANAC_CARD)).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
