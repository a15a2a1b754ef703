import { createSlice } from '@reduxjs/toolkit';

import type { SavedDay } from '@/domain/savedDays';
import type { IsoDate } from '@/domain/time';
import { SAVED_DAYS_TABLE } from '@/services/storage/tables';
import type { Transaction } from '@/services/storage/Transaction';

import { showNotice } from './noticeSlice';
import { getThunkCreator } from './thunk';

const initialState: SavedDay[] = [];

export function readSavedDaysState(transaction: Transaction): Promise<SavedDay[]> {
  return transaction.readRows(SAVED_DAYS_TABLE);
}

/** Adds the day, or replaces the note of a day that is already saved. */
export const saveDay = getThunkCreator()('savedDays/save', async (day: SavedDay, { extra: { database } }) => {
  await database.transact((transaction) => transaction.writeRow(SAVED_DAYS_TABLE, day.date, day));
  return day;
});

export const deleteSavedDay = getThunkCreator()(
  'savedDays/delete',
  async (date: IsoDate, { extra: { database }, dispatch }) => {
    try {
      await database.transact((transaction) => transaction.deleteRow(SAVED_DAYS_TABLE.name, date));
      return date;
    } catch (error) {
      dispatch(showNotice('saveFailed'));
      throw error;
    }
  },
);

export const savedDaysSlice = createSlice({
  name: 'savedDays',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(saveDay.fulfilled, (state, { payload: day }) => [
        ...state.filter(({ date }) => date !== day.date),
        day,
      ])
      .addCase(deleteSavedDay.fulfilled, (state, { payload }) =>
        state.filter(({ date }) => date !== payload),
      );
  },
  selectors: {
    selectSavedDays: (state) => state,
    selectSavedDay: (state, date: IsoDate) => state.find((day) => day.date === date),
  },
});

export const { selectSavedDays, selectSavedDay } = savedDaysSlice.selectors;
