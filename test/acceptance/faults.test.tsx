import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, returnToForeground } from '@test/renderApp';

it('opens the stored data on a retry once the secure store is readable', async () => {
  const { secureStorage } = await renderApp({
    path: 'settings',
    profile: 'full',
    secureStorage: 'unreadable',
  });
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  secureStorage.fault = undefined;

  await pressControl('Try again');

  expect(await screen.findByText('山田 花子')).toBeOnTheScreen();
});

it('offers a fresh start when the database is corrupt', async () => {
  await renderApp({ profile: 'full', database: 'corrupt' });

  await pressControl('Clear all data');
  await pressControl('Clear everything');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer version', async () => {
  await renderApp({ profile: 'full', database: 'newerVersion' });

  expect(screen.getByText('Please update Hiyori')).toBeOnTheScreen();
});

it('reports a malformed row and opens the rest', async () => {
  await renderApp({ path: 'settings', profile: 'full', database: 'malformedRow' });

  expect(screen.getByText(/^Some saved data could not be read/)).toBeOnTheScreen();
  expect(screen.getByText('山田 花子')).toBeOnTheScreen();
});

it.each(['1599-12-31', '2201-01-01'])('asks to check the date when the clock reads %s', async (now) => {
  await renderApp({ profile: 'home', now });

  expect(screen.getByText('Check your phone’s date')).toBeOnTheScreen();
});

it('carries on once the clock is corrected', async () => {
  const { clock } = await renderApp({ profile: 'home', now: '2201-01-01' });
  clock.setTime(new Date('2027-07-14T07:00:00+09:00'));

  await returnToForeground();

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('leads from an unknown link to Today', async () => {
  await renderApp({ path: 'no/such/page', profile: 'home' });

  await pressControl('Go to Today');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('shows the screen again on a retry after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({ profile: 'home' });
  const readVersion = jest.fn<string, []>(() => {
    throw new Error('render failure');
  });
  Object.defineProperty(app.system, 'appVersion', { get: readVersion });
  await app.relaunchApp('about');
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  readVersion.mockReturnValue('1.0.0');

  await pressControl('Try again');

  expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('clears all data after the app was remounted in a running process', async () => {
  const app = await renderApp({ profile: 'full' });
  await app.relaunchApp('settings');

  await pressControl('Clear all data');
  await pressControl('Clear everything');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
