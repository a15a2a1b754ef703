import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import { App } from '@/App';
import type { Profile } from '@/domain/profile';
import type { Services } from '@/services/Services';
import { createFakeServices } from '@dev/createFakeServices';
import type { Scenario } from '@dev/scenario';
import { seedScenario } from '@dev/seedScenario';

import { SqlJsDatabaseFile } from './fakes/SqlJsDatabaseFile';

export interface RenderAppOptions extends Scenario {
  /** The deep link that launches the app, without its scheme: `day/2024-02-04`. */
  path?: string;
  /** Saved in place of a sample profile. */
  customProfile?: Profile;
  services?: Partial<Services>;
}

/** Launches the whole app on the real store and real SQL. By default: English, 2027-07-14 at 07:00. */
export async function renderApp({ path, customProfile, services, ...options }: RenderAppOptions = {}) {
  const scenario: Scenario = { now: '2027-07-14', language: 'en', ...options };
  const sqlFile = new SqlJsDatabaseFile();
  const fakes = createFakeServices(scenario, sqlFile);
  await seedScenario(fakes, scenario, customProfile);

  const launchApp = async (launchPath?: string) => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue(launchPath === undefined ? null : `hiyori://${launchPath}`);
    render(<App services={{ ...fakes, ...services }} />);
    await waitFor(() => expect(screen.getAllByRole('heading')).not.toHaveLength(0));
    await waitForDeferredWork();
  };
  await launchApp(path);

  return {
    ...fakes,
    sqlFile,
    /** Quits, and launches again on the stored data. */
    async relaunchApp(launchPath?: string) {
      screen.unmount();
      await launchApp(launchPath);
    },
  };
}

/** Lets the promises that are under way, such as a write to the database, settle. */
export async function flushPromises(): Promise<void> {
  await act(async () => {});
}

/** One frame renders deferred content, one its deferred results, and one the rows of a list of those. */
const DEFERRED_FRAME_COUNT = 3;

/** Waits for the work that follows a paint; see `useDeferredResult`. */
export async function waitForDeferredWork(): Promise<void> {
  // React renders when an `act` ends, so each frame needs its own.
  for (let frameIndex = 0; frameIndex < DEFERRED_FRAME_COUNT; frameIndex++) {
    await act(() => new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
  }
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForDeferredWork();
}

/** Replaces the field's text and leaves the field. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
  fireEvent(screen.getByLabelText(label), 'blur');
  await flushPromises();
}

export async function openDrawerEntry(name: string): Promise<void> {
  // The drawer stays hidden to queries, because its animation does not run.
  const entries = screen.getAllByRole('link', { includeHiddenElements: true });
  const entry = entries.find(({ props }) => props.accessibilityLabel === name);
  if (!entry) throw new Error(`The drawer has no entry with name "${name}"`);
  fireEvent.press(entry);
  await waitForDeferredWork();
}

export async function returnToForeground(): Promise<void> {
  await act(async () => {
    DeviceEventEmitter.emit('appState:change', 'active');
  });
  await waitForDeferredWork();
}
