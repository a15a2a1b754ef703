import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Keys of the `notice` locale section. */
export type NoticeId =
  | 'saveFailed'
  | 'clearFailed'
  | 'malformedData'
  | 'openFailed'
  | 'profileSaved'
  | 'homePointSaved'
  | 'presetSaved'
  | 'daySaved'
  | 'shareFailed'
  | 'calendarEventSaved'
  | 'calendarEditorFailed';

interface NoticeState {
  current: { id: NoticeId } | null;
}

const initialState: NoticeState = { current: null };

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    showNotice: (_state, { payload: id }: PayloadAction<NoticeId>) => ({ current: { id } }),
    dismissNotice: () => initialState,
  },
  selectors: { selectNotice: (state) => state.current },
});

export const { showNotice, dismissNotice } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;
