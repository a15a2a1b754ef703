import { act, screen } from '@testing-library/react-native';

import { pullToRefresh } from '@test/pullToRefresh';
import { fillField, openDrawerEntry, pressControl, renderApp, returnToForeground } from '@test/renderApp';

const TOKYO_FORECAST = 'Forecast, Tokyo Region, Clear, cloudy at times, Rain 20%, High 30°, Low 22°';

function queryTokyoForecast() {
  return screen.queryByRole('button', { name: TOKYO_FORECAST });
}

async function moveHomeToSapporo(): Promise<void> {
  await openDrawerEntry('Settings');
  await pressControl(/^Postal code/);
  await fillField('Postal code', '0600000');
  await pressControl('Save');
}

describe('the cache', () => {
  it('shows while the request is pending', async () => {
    await renderApp({ profile: 'home', weatherCache: 'stale', weather: 'pending' });

    expect(queryTokyoForecast()).toBeOnTheScreen();
  });

  it('shows with "as of" while it is stale and the request is pending', async () => {
    await renderApp({ profile: 'home', weatherCache: 'stale', weather: 'pending' });

    expect(screen.getByText('Updating · as of 4:00')).toBeOnTheScreen();
  });

  it('shows without "as of" while it is fresh and the request is pending', async () => {
    const app = await renderApp({ profile: 'home' });
    app.weatherClient.mode = 'pending';

    await app.relaunchApp();

    expect(screen.queryByText(/as of/)).not.toBeOnTheScreen();
  });

  it('shows with "as of" in airplane mode', async () => {
    await renderApp({ profile: 'home', weatherCache: 'stale', network: 'offline' });

    expect(queryTokyoForecast()).toBeOnTheScreen();
    expect(screen.getByText('Offline. Forecast as of 4:00.')).toBeOnTheScreen();
  });

  it.each(['timeout', 'serviceUnavailable'] as const)('shows with "as of" after %s', async (weather) => {
    await renderApp({ profile: 'home', weatherCache: 'stale', weather });

    expect(screen.getByText('Could not update. Forecast as of 4:00.')).toBeOnTheScreen();
  });

  it('is stored for the next launch', async () => {
    const app = await renderApp({ profile: 'home' });
    app.weatherClient.mode = 'timeout';

    await app.relaunchApp();

    expect(queryTokyoForecast()).toBeOnTheScreen();
  });

  it('does not show when it lacks today', async () => {
    const { clock } = await renderApp({ profile: 'home', weatherCache: 'stale', weather: 'timeout' });
    clock.setTime(new Date('2027-07-25T07:00:00+09:00'));

    await returnToForeground();

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });

  it('does not show for a new home', async () => {
    await renderApp({ profile: 'home', weatherCache: 'stale', weather: 'timeout' });
    await moveHomeToSapporo();

    await openDrawerEntry('Today');

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });

  it('does not hide the fresh forecast when its write fails', async () => {
    await renderApp({ profile: 'home', database: 'full' });

    expect(queryTokyoForecast()).toBeOnTheScreen();
    expect(screen.getByText(/could not be stored for offline use/)).toBeOnTheScreen();
  });
});

it.each(['pending', 'timeout'] as const)(
  'shows the sun times with the request in mode %s',
  async (weather) => {
    await renderApp({ profile: 'home', weather });

    expect(screen.getByText('4:36')).toBeOnTheScreen();
  },
);

it('links the credit to JMA', async () => {
  const { system } = await renderApp({ profile: 'home', language: 'ja' });

  await pressControl('出典：気象庁ホームページ, 気象庁の情報を加工して作成', 'link');

  expect(system.openedUrls).toEqual(['https://www.jma.go.jp/bosai/forecast/']);
});

describe('a refresh', () => {
  it('starts on each launch, even with a fresh cache', async () => {
    const app = await renderApp({ profile: 'home' });

    await app.relaunchApp();

    expect(app.weatherClient.requestedOfficeCodes).toEqual(['130000', '130000']);
  });

  it.each([
    ['07:20', 1],
    ['07:40', 2],
  ])('on a return to the foreground at %s makes the request count %i', async (time, expectedCount) => {
    const { clock, weatherClient } = await renderApp({ profile: 'home' });
    clock.setTime(new Date(`2027-07-14T${time}:00+09:00`));

    await returnToForeground();

    expect(weatherClient.requestedOfficeCodes).toHaveLength(expectedCount);
  });

  it('does not repeat a pending request on a return to the foreground', async () => {
    const { weatherClient } = await renderApp({ profile: 'home', weather: 'pending' });

    await returnToForeground();

    expect(weatherClient.requestedOfficeCodes).toHaveLength(1);
  });

  it('starts on reconnecting, without waiting for the request that started offline', async () => {
    const app = await renderApp({ profile: 'home', network: 'offline', weather: 'pending' });
    app.weatherClient.mode = 'success';

    await act(async () => app.networkStatus.setOnline(true));

    expect(queryTokyoForecast()).toBeOnTheScreen();
  });

  it('starts on a pull, even with a fresh cache', async () => {
    const { weatherClient } = await renderApp({ profile: 'home' });

    await pullToRefresh();

    expect(weatherClient.requestedOfficeCodes).toHaveLength(2);
  });

  it('starts on a retry', async () => {
    const { weatherClient } = await renderApp({ profile: 'home', weather: 'serviceUnavailable' });
    weatherClient.mode = 'success';

    await pressControl('Try again');

    expect(queryTokyoForecast()).toBeOnTheScreen();
  });

  it('does not start without a home', async () => {
    const { weatherClient } = await renderApp({ profile: 'skipped' });

    await pullToRefresh();

    expect(weatherClient.requestedOfficeCodes).toEqual([]);
  });

  it('drops a late response for the previous home', async () => {
    const { weatherClient } = await renderApp({ profile: 'home', weather: 'pending' });
    await moveHomeToSapporo();
    weatherClient.mode = 'success';
    await openDrawerEntry('Today');
    const sapporoForecast = screen.getByRole('button', { name: /^Forecast/ }).props.accessibilityLabel;

    await act(async () => weatherClient.resumePendingRequests());

    expect(screen.getByRole('button', { name: sapporoForecast })).toBeOnTheScreen();
    expect(queryTokyoForecast()).not.toBeOnTheScreen();
  });

  it('stores nothing once all data has been cleared', async () => {
    const app = await renderApp({ profile: 'home', weather: 'pending' });
    await openDrawerEntry('Settings');
    await pressControl('Clear all data');
    await pressControl('Clear everything');

    await act(async () => app.weatherClient.resumePendingRequests());

    app.weatherClient.mode = 'timeout';
    await app.relaunchApp();
    await fillField('Postal code', '1000001');
    await pressControl('Get started');
    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });
});

describe('Forecast', () => {
  it('opens from the card with the six-hour rain chances', async () => {
    await renderApp({ profile: 'home' });

    await pressControl(TOKYO_FORECAST);

    expect(screen.getByRole('img', { name: 'Today, 0–6 h, Rain 0%' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Tomorrow, 18–24 h, Rain 60%' })).toBeOnTheScreen();
  });

  it('shows each day beside its rokuyō and lucky days', async () => {
    await renderApp({ path: 'forecast', profile: 'home' });

    const name = 'Sat 17 July, Cloudy, clear at times, Rain 30%, High 29°, Low 21°, Senshō, Ichiryū, Fujōju';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('ends the week on the last supported date', async () => {
    await renderApp({ path: 'forecast', profile: 'home', now: '2200-12-30' });

    expect(screen.getByText('Wed 31 December')).toBeOnTheScreen();
    expect(screen.queryByText(/January/)).not.toBeOnTheScreen();
  });

  it('asks for a postal code without a home', async () => {
    await renderApp({ path: 'forecast', profile: 'skipped' });

    expect(screen.getByRole('button', { name: /^Add your postal code/ })).toBeOnTheScreen();
  });
});
