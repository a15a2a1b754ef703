import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { flushPromises } from './renderApp';

/** For a test with one refreshable screen mounted. The control has no role to be found by. */
export async function pullToRefresh(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushPromises();
}
