import type { faults as ja } from '../ja/faults';

export const faults: typeof ja = {
  render: {
    title: 'This screen could not be shown',
    message: 'Your saved data is safe.',
  },
  clock: {
    title: 'Check your phone’s date',
    message:
      'Hiyori covers the years {{minYear}} to {{maxYear}}. Correct the date in your phone’s settings to carry on.',
  },
  unreadable: {
    title: 'Your data could not be opened',
    message:
      'Nothing has been deleted. Check that your phone is unlocked and has free space, then try again.',
  },
  newerVersion: {
    title: 'Please update Hiyori',
    message: 'Your data was saved by a newer version. Update the app and it will open as you left it.',
  },
  badLink: {
    title: 'This link cannot be opened',
    message: 'Hiyori has no page at that address.',
    action: 'Go to Today',
  },
};
