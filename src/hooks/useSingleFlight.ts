import { useRef } from 'react';

/** Wraps `action` so that a call is ignored while an earlier one is pending, as on a double tap. */
export function useSingleFlight(action: () => Promise<void>): () => Promise<void> {
  const isPendingRef = useRef(false);
  return async () => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await action();
    } finally {
      isPendingRef.current = false;
    }
  };
}
