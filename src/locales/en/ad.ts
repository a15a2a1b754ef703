import type { ad as ja } from '../ja/ad';

export const ad: typeof ja = {
  label: 'Ad',
  luckyDaySearch: { title: 'Planning a big day?', message: 'Find a lucky date for it' },
  ehoMap: { title: 'Head the lucky way', message: 'Find shrines on the Ehō Map' },
  articles: { title: 'Customs of the season', message: 'Their origins, and what to do' },
};
