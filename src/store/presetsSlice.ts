import { createSlice } from '@reduxjs/toolkit';

import type { DirectionPreset } from '@/domain/direction';
import { PRESETS_TABLE } from '@/services/storage/tables';
import type { Transaction } from '@/services/storage/Transaction';

import { getThunkCreator } from './thunk';

const initialState: DirectionPreset[] = [];

export function readPresetsState(transaction: Transaction): Promise<DirectionPreset[]> {
  return transaction.readRows(PRESETS_TABLE);
}

/** Adds `preset`, or replaces the one with its `id`. The state changes only after the write. */
export const savePreset = getThunkCreator()(
  'presets/save',
  async (preset: DirectionPreset, { extra: { database } }) => {
    await database.transact((transaction) => transaction.writeRow(PRESETS_TABLE, preset.id, preset));
    return preset;
  },
);

export const deletePreset = getThunkCreator()(
  'presets/delete',
  async (id: string, { extra: { database } }) => {
    await database.transact((transaction) => transaction.deleteRow(PRESETS_TABLE.name, id));
    return id;
  },
);

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(savePreset.fulfilled, (state, { payload }) => {
      const index = state.findIndex(({ id }) => id === payload.id);
      if (index === -1) state.push(payload);
      else state[index] = payload;
    });
    builder.addCase(deletePreset.fulfilled, (state, { payload }) => state.filter(({ id }) => id !== payload));
  },
  selectors: { selectPresets: (state) => state },
});

export const { selectPresets } = presetsSlice.selectors;
