import type { articles as ja } from '../ja/articles';

export const articles: typeof ja = {
  range: { label: 'Months to show', current: 'This month and next', year: 'Whole year' },
  next: 'Up next',
  status: {
    past: 'Past',
    underWay: 'Under way',
  },
  period: '{{start}} – {{end}}',
  until: 'Until {{date}}',
  tabs: { label: 'Sections of this reading', origin: 'Origin', customs: 'What to do' },
  dates: { thisYear: 'This year, {{year}}', nextYear: 'Next year, {{year}}', otherYear: 'In {{year}}' },
  eho: {
    title: 'The lucky direction for {{year}}',
    note: 'This is the ehō of the almanac’s new year, which begins the day after Setsubun.',
    openMap: 'Open the Ehō Map',
  },
  badLink: {
    articleId: 'That reading could not be found.',
    year: 'Readings have dates for the years {{minYear}} to {{maxYear}}.',
  },
};
