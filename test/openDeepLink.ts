import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Delivers `hiyori://<path>` to the running app. */
export async function openDeepLink(path: string): Promise<void> {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  if (!listener) throw new Error('The app has not subscribed to the "url" event');
  await act(async () => listener({ url: `hiyori://${path}` }));
}
