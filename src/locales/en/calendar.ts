import type { calendar as ja } from '../ja/calendar';

export const calendar: typeof ja = {
  openSearch: 'Find a lucky day',
  openSavedDays: 'Saved days',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  backToToday: 'Back to today',
  chooseMonth: '{{month}}, choose a month',
  pickerTitle: 'Choose a month',
  firstMonth: 'The almanac begins with {{month}}.',
  lastMonth: 'The almanac ends with {{month}}.',
  chips: { tigerDay: 'Tiger', snakeDay: 'Snake' },
  matchCount: 'Matching days in {{month}}: {{dayCount}}',
  noMatch: 'No matching days in {{month}}.',
  cell: {
    today: 'today',
    saved: 'saved',
    highlighted: 'highlighted',
    shortRokuyo: {
      taian: 'Taian',
      shakko: 'Shakkō',
      sensho: 'Senshō',
      tomobiki: 'Tomo.',
      senbu: 'Senbu',
      butsumetsu: 'Butsu.',
    },
  },
  highlights: {
    title: 'Best days in {{month}}',
    overlap: 'Also falls on {{marks}}.',
    noOverlap: 'No unlucky day falls on this date.',
    empty: 'This month has no tenshanichi, and no day that is both taian and ichiryū.',
    search: 'Find a day for a purpose',
  },
  badLink: {
    malformed: 'The month in this link could not be read. It should look like 2027-07.',
    outOfRange: 'The month in this link is outside the almanac, which covers {{minYear}} to {{maxYear}}.',
  },
};
