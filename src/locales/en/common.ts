import type { common as ja } from '../ja/common';

export const common: typeof ja = {
  appName: 'Hiyori',
  appNameWithReading: '{日和|Hiyori}',
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  back: 'Back',
  close: 'Close',
  dismiss: 'Dismiss',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  retry: 'Try again',
  kilometres: '{{value}} km',
  year: {
    label: 'Year',
    previous: 'Previous year',
    next: 'Next year',
    range: 'Enter a year from {{minYear}} to {{maxYear}}.',
  },
  countdown: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    future: 'In {{dayCount}} days',
    past: '{{dayCount}} days ago',
  },
  discard: {
    keepEditing: 'Keep editing',
    title: 'Discard what you typed?',
    message: 'It has not been saved yet.',
    confirm: 'Discard',
  },
};
