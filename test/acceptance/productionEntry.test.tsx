import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { FakeSecureStorage } from '@dev/fakes/FakeSecureStorage';
import { restoreDatabaseFixture } from '@test/databaseFixtures';
import { SqlJsDatabaseFile } from '@test/fakes/SqlJsDatabaseFile';
import fixture from '@test/fixtures/database/version1.json';

const mockDatabaseFile = new SqlJsDatabaseFile();
const mockSecureStorage = new FakeSecureStorage();

// The entry runs with its real services; only the libraries' native ends are replaced.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('axios', () => ({
  ...jest.requireActual('axios'),
  create: () => ({ get: () => new Promise(() => {}) }),
}));
jest.mock('expo-calendar', () => ({ getCalendarPermissions: async () => ({ status: 'undetermined' }) }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: (key: never) => mockSecureStorage.get(key),
}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { execute, run, query, close } = await mockDatabaseFile.open();
    return { execAsync: execute, runAsync: run, getAllAsync: query, closeAsync: close };
  },
}));

const DEFERRED_MODULE_PATTERN =
  /assets\/data\/|\/(ja|en)\/(fortuneTexts|glossary|articleTexts)\/|node_modules\/(react-native-maps|@gorhom|@shopify|@turf)\//;

function listLoadedModules(): string[] {
  return Object.keys(require.cache);
}

beforeAll(async () => {
  await restoreDatabaseFixture(fixture, { databaseFile: mockDatabaseFile, secureStorage: mockSecureStorage });
  require('../../index');
  // No frame ever ends, so that the work which follows the first paint does not start.
  jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
});

beforeEach(async () => {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall ?? [];
  if (!RootComponent) throw new Error('index.ts registered no root component');
  render(createElement(RootComponent));
  await screen.findByRole('heading', { name: '今日' });
  await act(async () => {});
});

it('opens Today for the stored home', () => {
  expect(screen.getByText('東京都千代田区', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('paints Today without loading bundled data, long texts or the maps', () => {
  expect(listLoadedModules()).toContainEqual(expect.stringContaining('TodayScreen'));
  expect(listLoadedModules().filter((path) => DEFERRED_MODULE_PATTERN.test(path))).toEqual([]);
});
