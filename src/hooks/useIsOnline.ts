import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkStatus.subscribe(setIsOnline), [networkStatus]);
  return isOnline;
}
