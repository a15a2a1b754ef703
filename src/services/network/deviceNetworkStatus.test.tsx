import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { deviceNetworkStatus } from './deviceNetworkStatus';

jest.mock('expo-network');

/** Subscribes, emits `events` at once, lets `initialState` arrive, and returns all that was reported. */
async function collectReports(initialState: Promise<NetworkState>, events: NetworkState[] = []) {
  const reports: boolean[] = [];
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  jest.mocked(addNetworkStateListener).mockImplementation((listener) => {
    events.forEach(listener);
    return { remove: jest.fn() };
  });
  deviceNetworkStatus.subscribe((isOnline) => reports.push(isOnline));
  await Promise.allSettled([initialState]);
  return reports;
}

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('reports the initial state %j as isOnline %s', async (state, expected) => {
  expect(await collectReports(Promise.resolve(state))).toEqual([expected]);
});

it('reports online when the state cannot be read', async () => {
  expect(await collectReports(Promise.reject(new Error('unavailable')))).toEqual([true]);
});

it('drops an initial state that arrives after a change', async () => {
  expect(await collectReports(Promise.resolve({ isConnected: true }), [{ isConnected: false }])).toEqual([
    false,
  ]);
});
