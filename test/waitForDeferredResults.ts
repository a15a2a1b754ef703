import { act } from '@testing-library/react-native';

/** Lets each `useDeferredResult` that is pending compute and render. */
export async function waitForDeferredResults(): Promise<void> {
  await act(() => new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
}
