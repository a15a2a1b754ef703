import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const ClearAllDataContext = createContext<(() => void) | null>(null);

export function useClearAllData(): () => void {
  return useRequiredContext(ClearAllDataContext, 'ClearAllDataContext');
}
