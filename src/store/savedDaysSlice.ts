import { createSlice } from '@reduxjs/toolkit';

import type { SavedDay } from '@/domain/savedDays';
import { SAVED_DAYS_TABLE } from '@/services/storage/tables';
import type { Transaction } from '@/services/storage/Transaction';

const initialState: SavedDay[] = [];

export function readSavedDaysState(transaction: Transaction): Promise<SavedDay[]> {
  return transaction.readRows(SAVED_DAYS_TABLE);
}

export const savedDaysSlice = createSlice({
  name: 'savedDays',
  initialState,
  reducers: {},
  selectors: { selectSavedDays: (state) => state },
});

export const { selectSavedDays } = savedDaysSlice.selectors;
