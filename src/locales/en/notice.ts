import type { notice as ja } from '../ja/notice';

export const notice: typeof ja = {
  saveFailed: 'Could not save. Nothing was changed. Check the free space on your phone and try again.',
  clearFailed: 'Some data could not be cleared. Please try again.',
  malformedData: 'Some saved data could not be read. The rest is intact.',
  openFailed: 'That could not be opened. Please try again.',
  profileSaved: 'Profile saved.',
  homePointSaved: 'Home point saved.',
  presetSaved: 'Preset saved.',
  daySaved: 'Day saved.',
  shareFailed: 'Could not share. Please try again.',
  calendarEventSaved: 'Added to your phone’s calendar.',
  calendarEditorFailed: 'Your phone’s calendar could not be opened.',
};
