import { useEffect, useState } from 'react';

/**
 * Runs `compute` after the screen has painted, and returns `undefined` until then. An error reaches
 * the error boundary. `compute` must be memoised: a new function starts a new computation.
 */
export function useDeferredResult<Result>(compute: () => Result): Result | undefined {
  const [state, setState] = useState<{ compute: () => Result; result: Result }>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setState(() => ({ compute, result: compute() })));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [compute]);

  return state?.compute === compute ? state.result : undefined;
}
