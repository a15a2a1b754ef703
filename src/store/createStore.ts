import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { fortuneSlice } from './fortuneSlice';
import { noticeSlice } from './noticeSlice';
import { presetsSlice } from './presetsSlice';
import { profileSlice } from './profileSlice';
import { savedDaysSlice } from './savedDaysSlice';
import { settingsSlice } from './settingsSlice';
import type { ThunkServices } from './thunk';
import { weatherSlice } from './weatherSlice';

const rootReducer = combineSlices(
  fortuneSlice,
  noticeSlice,
  presetsSlice,
  profileSlice,
  savedDaysSlice,
  settingsSlice,
  weatherSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export function createStore(services: ThunkServices, preloadedState: Partial<RootState>) {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // The state holds the profile, which must not reach a debugger or a log.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
