import type { Services } from '@/services/Services';
import { NewerSchemaError, openDatabase } from '@/services/storage/openDatabase';
import { readProfile } from '@/services/storage/profileStorage';
import { readSettings } from '@/services/storage/settingsStorage';
import type { Transaction } from '@/services/storage/Transaction';

import { createStore, type AppStore, type RootState } from './createStore';
import { readPresetsState } from './presetsSlice';
import { readSavedDaysState } from './savedDaysSlice';
import { readWeatherState } from './weatherSlice';

export type OpenStoreFailure = 'newerVersion' | 'unreadable';

export type OpenStoreResult =
  | { status: 'ready'; store: AppStore; close(): Promise<void> }
  | { status: 'failed'; reason: OpenStoreFailure };

/**
 * Opens the database and creates a store from its contents. A store lives as long as its database:
 * after `close`, work in flight can reach neither the disk nor the next store.
 */
export async function openStore(services: Services): Promise<OpenStoreResult> {
  try {
    const database = await openDatabase(services);
    const state = await database
      .transact((transaction) => readState(transaction, services))
      .catch(async (error: unknown) => {
        await database.close();
        throw error;
      });

    const abortController = new AbortController();
    return {
      status: 'ready',
      store: createStore({ ...services, database, storeSignal: abortController.signal }, state),
      close: () => {
        abortController.abort();
        return database.close();
      },
    };
  } catch (error) {
    return { status: 'failed', reason: error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable' };
  }
}

async function readState(transaction: Transaction, services: Services): Promise<Partial<RootState>> {
  const state = {
    settings: await readSettings(transaction),
    profile: { saved: await readProfile(transaction, services.secureStorage) },
    weather: await readWeatherState(transaction),
    presets: await readPresetsState(transaction),
    savedDays: await readSavedDaysState(transaction),
  };
  return {
    ...state,
    notice: { current: transaction.malformedValueCount > 0 ? { id: 'malformedData' } : null },
  };
}
