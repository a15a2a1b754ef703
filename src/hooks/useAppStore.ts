import { useCallback, useEffect, useRef, useState } from 'react';

import type { Services } from '@/services/Services';
import { deleteAllData } from '@/services/storage/openDatabase';
import { showNotice } from '@/store/noticeSlice';
import { openStore, type OpenStoreResult } from '@/store/openStore';

/** Owns the store's life: opens it at start-up, and replaces it on a retry or when all data is cleared. */
export function useAppStore(services: Services) {
  const [result, setResult] = useState<OpenStoreResult | null>(null);
  const isOpeningRef = useRef(false);

  const replaceStore = useCallback(async (open: () => Promise<OpenStoreResult>) => {
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    setResult(await open());
    isOpeningRef.current = false;
  }, []);

  const retry = useCallback(() => void replaceStore(() => openStore(services)), [replaceStore, services]);

  const clearAllData = useCallback(
    () => void replaceStore(() => clearAndOpenStore(services, result)),
    [replaceStore, services, result],
  );

  useEffect(retry, [retry]);

  // Android can remount the app in a running process, and an open connection would block a later clearing.
  useEffect(() => {
    if (result?.status === 'ready') return () => void result.close();
  }, [result]);

  return { result, retry, clearAllData };
}

async function clearAndOpenStore(services: Services, current: OpenStoreResult | null) {
  let isCleared = true;
  try {
    if (current?.status === 'ready') await current.close();
    await deleteAllData(services);
  } catch {
    isCleared = false;
  }

  const next = await openStore(services);
  if (!isCleared && next.status === 'ready') next.store.dispatch(showNotice('clearFailed'));
  return next;
}
