import { createAsyncThunk, type Dispatch } from '@reduxjs/toolkit';

import type { Services } from '@/services/Services';
import type { Database } from '@/services/storage/Database';

export interface ThunkServices extends Services {
  database: Database;
  /** Aborts when all data is cleared; requests and generations in flight stop with it. */
  storeSignal: AbortSignal;
}

/** `createAsyncThunk` for a slice that reads only `State`, which keeps slices free of import cycles. */
export function getThunkCreator<State = unknown>() {
  return createAsyncThunk.withTypes<{ state: State; dispatch: Dispatch; extra: ThunkServices }>();
}
