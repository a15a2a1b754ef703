import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { Coordinates } from '@/domain/geo';
import { EMPTY_PROFILE, type Profile } from '@/domain/profile';
import { writeHome, writeProfile } from '@/services/storage/profileStorage';

import { getThunkCreator } from './thunk';

interface ProfileState {
  /** `null` until Onboarding has saved a profile, even an empty one. */
  saved: Profile | null;
}

const initialState: ProfileState = { saved: null };

const createThunk = getThunkCreator<{ profile: ProfileState }>();

export const saveProfile = createThunk(
  'profile/save',
  async (profile: Profile, { extra: { database, secureStorage }, getState }): Promise<Profile> => {
    const previousPerson = getState().profile.saved?.person;
    if (previousPerson && JSON.stringify(previousPerson) === JSON.stringify(profile.person)) {
      // Keeping the person, and its identity in the state, keeps the day's fortune readings.
      await database.transact((transaction) => writeHome(transaction, profile.home));
      return { home: profile.home, person: previousPerson };
    }
    await writeProfile(database, secureStorage, profile);
    return profile;
  },
);

/** @param exactPoint `null` returns the home to its municipality's centre. */
export const saveHomePoint = createThunk(
  'profile/saveHomePoint',
  async (exactPoint: Coordinates | null, { extra: { database }, getState }): Promise<Profile> => {
    const { saved } = getState().profile;
    if (!saved?.home) throw new Error('exactPoint cannot be saved without a home');
    const home = { ...saved.home, exactPoint };
    await database.transact((transaction) => writeHome(transaction, home));
    return { ...saved, home };
  },
);

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(saveProfile.fulfilled, saveHomePoint.fulfilled), (_state, { payload }) => ({
      saved: payload,
    }));
  },
  selectors: {
    selectIsOnboarded: (state) => state.saved !== null,
    selectProfile: (state) => state.saved ?? EMPTY_PROFILE,
    selectHome: (state) => state.saved?.home ?? null,
    selectPerson: (state) => (state.saved ?? EMPTY_PROFILE).person,
  },
});

export const { selectIsOnboarded, selectProfile, selectHome, selectPerson } = profileSlice.selectors;
