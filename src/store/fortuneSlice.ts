import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FortuneReading } from '@/services/fortune';

import { saveProfile } from './profileSlice';

export interface ReadingEntry {
  /** While the status is `generating`, the template's reading. */
  reading: FortuneReading;
  status: 'generating' | 'complete' | 'saveFailed';
}

const initialState: ReadingEntry[] = [];

export const fortuneSlice = createSlice({
  name: 'fortune',
  initialState,
  reducers: {
    /** Replaces the entry with the same id, and drops the entries of other dates. */
    setReadingEntry: (state, { payload: entry }: PayloadAction<ReadingEntry>) => [
      ...state.filter(
        ({ reading }) => reading.date === entry.reading.date && reading.id !== entry.reading.id,
      ),
      entry,
    ],
  },
  extraReducers: (builder) => {
    // When the person is unchanged, the database keeps the readings and they are loaded again.
    builder.addCase(saveProfile.fulfilled, () => initialState);
  },
  selectors: {
    selectReadingEntry: (state, id: string) => state.find(({ reading }) => reading.id === id),
  },
});

export const { setReadingEntry } = fortuneSlice.actions;
export const { selectReadingEntry } = fortuneSlice.selectors;
