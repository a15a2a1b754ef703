import { createSlice } from '@reduxjs/toolkit';

import type { DirectionPreset } from '@/domain/direction';
import { PRESETS_TABLE } from '@/services/storage/tables';
import type { Transaction } from '@/services/storage/Transaction';

const initialState: DirectionPreset[] = [];

export function readPresetsState(transaction: Transaction): Promise<DirectionPreset[]> {
  return transaction.readRows(PRESETS_TABLE);
}

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {},
  selectors: { selectPresets: (state) => state },
});

export const { selectPresets } = presetsSlice.selectors;
