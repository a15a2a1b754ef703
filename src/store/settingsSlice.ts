import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_SETTINGS, writeSetting } from '@/services/storage/settingsStorage';
import type { Settings } from '@/types/settings';

import { showNotice } from './noticeSlice';
import { getThunkCreator } from './thunk';

type SettingChange = { [Key in keyof Settings]: { key: Key; value: Settings[Key] } }[keyof Settings];

/** The state changes only after the write, so a screen never shows a value that was not saved. */
export const saveSetting = getThunkCreator()(
  'settings/save',
  async (change: SettingChange, { extra: { database }, dispatch }) => {
    try {
      await database.transact((transaction) => writeSetting(transaction, change.key, change.value));
      return change;
    } catch (error) {
      dispatch(showNotice('saveFailed'));
      throw error;
    }
  },
);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_SETTINGS,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(saveSetting.fulfilled, (state, { payload }) => ({
      ...state,
      [payload.key]: payload.value,
    }));
  },
  selectors: { selectSettings: (state) => state },
});

export const { selectSettings } = settingsSlice.selectors;
