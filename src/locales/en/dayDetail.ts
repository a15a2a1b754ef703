import type { dayDetail as ja } from '../ja/dayDetail';

export const dayDetail: typeof ja = {
  shortTitle: '{{weekday}} {{date}}',
  previousDay: { label: 'Previous day', shortLabel: 'Prev' },
  nextDay: { label: 'Next day', shortLabel: 'Next' },
  openMonth: 'See {{month}} in Calendar',
  explanationHint: 'Opens an explanation',
  range: '{{start}} – {{end}}',
  inPeriod: 'In effect',
  selectedDays: {
    title: 'Lucky and unlucky days',
    empty: 'None of the main lucky or unlucky days falls on this date.',
  },
  calendar: {
    title: 'Almanac',
  },
  season: {
    title: 'Seasons and periods',
    start: 'from {{date}}, {{time}}',
  },
  sky: {
    title: 'Sun and moon',
    titleAtHome: 'Sun and moon in {{municipality}}',
    daylight: '{{hours}} h {{minutes}} min',
    computing: 'Calculating…',
    noVoid: 'None',
    mercury: 'Mercury',
    direct: 'Direct',
    retrograde: 'Retrograde',
  },
  tenchusatsu: {
    title: 'For you',
    unknown: 'Not set',
    notInPeriod: 'Clear',
    spans: { isYear: 'Year', isMonth: 'Month', isDay: 'Day' },
  },
  hourPillars: {
    title: 'Hour pillars',
    hours: '{{startHour}}:00–{{endHour}}:00',
    hoursFromEve: 'Eve {{startHour}}:00–{{endHour}}:00',
  },
  printedAlmanac: { title: 'More from the printed almanac' },
  prompts: {
    postalCode: {
      title: 'Add your postal code',
      description: 'See sunrise and sunset where you live.',
    },
    birthDate: {
      title: 'Add your birth date',
      description: 'See whether this year, month and day fall in your tenchūsatsu.',
    },
  },
  sheet: {
    rule: 'The rule for this day',
    background: '{{category}}',
  },
  badLink: {
    malformed: 'The date in this link could not be read. It should look like 2024-02-04.',
    outOfRange: '{{date}} is outside the almanac, which covers {{minYear}} to {{maxYear}}.',
    nonexistent: 'There is no such date as {{date}}.',
  },
};
