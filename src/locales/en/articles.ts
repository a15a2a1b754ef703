import type { articles as ja } from '../ja/articles';

export const articles: typeof ja = {
  range: { label: 'Months to show', current: 'This month and next', year: 'Whole year' },
  next: 'Next event',
  status: {
    past: 'Past',
    underWay: 'Under way',
  },
  period: '{{start}} – {{end}}',
  until: 'Until {{date}}',
  tabs: { label: 'Parts of the reading', origin: 'Origin', customs: 'What to do' },
  dates: { thisYear: 'This year, {{year}}', nextYear: 'Next year, {{year}}', otherYear: 'In {{year}}' },
  eho: {
    title: 'The lucky direction for {{year}}',
    note: 'On Setsubun, face the ehō of the almanac’s new year, which begins the next day.',
    openMap: 'Open the Ehō Map',
  },
  badLink: {
    articleId: 'Hiyori has no reading by that name.',
    year: 'Readings have dates for the years {{minYear}} to {{maxYear}}.',
  },
};
