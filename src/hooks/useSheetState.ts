import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * The state of a screen's open sheet. It resets to `null` when the screen loses focus, because the
 * sheet would cover the screen that a deep link opens. Not for a sheet that holds unsaved text.
 */
export function useSheetState<State>() {
  const [state, setState] = useState<State | null>(null);
  useFocusEffect(useCallback(() => () => setState(null), []));
  return [state, setState] as const;
}
