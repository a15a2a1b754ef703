import type { savedDays as ja } from '../ja/savedDays';

export const savedDays: typeof ja = {
  title: 'Saved days',
  upcoming: 'Upcoming',
  past: 'Past',
  showAll: 'All saved days',
  empty: {
    title: 'No saved days yet',
    message: 'Choose “Save this day” on any day’s page. Hiyori lists it here and counts down to it.',
  },
  findDay: 'Find a lucky day',
  save: 'Save this day',
  saved: 'Saved day',
  editNote: 'Edit note',
  note: {
    label: 'Note (optional, up to {{maxLength}} characters)',
    name: 'Note',
    placeholder: 'e.g. Register our marriage',
    tooLong: 'A note can have up to {{maxLength}} characters.',
  },
  remove: {
    label: 'Remove saved day',
    title: 'Remove this saved day?',
    message: 'Its note will be deleted too.',
  },
  share: 'Share',
  addToCalendar: 'Add to your phone’s calendar',
  calendarDenied: {
    title: 'Calendar access is off',
    message: 'To add this day, allow Hiyori to use your calendar in your phone’s settings.',
    action: 'Open phone settings',
  },
  almanacText: {
    line: '{{label}}: {{value}}',
    signature: '— Hiyori',
  },
};
