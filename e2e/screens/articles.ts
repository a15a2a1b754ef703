import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'articles', path: 'readings', profile: 'skipped', now: '2027-07-16' },
  { name: 'articles-underWay', path: 'readings', profile: 'skipped', now: '2027-04-08' },
  {
    name: 'articles-wholeYear',
    path: 'readings',
    profile: 'skipped',
    now: '2027-01-20',
    prepare: (page, t) => page.getByRole('radio', { name: t('articles.range.year') }).click(),
  },
  { name: 'article-origin', path: 'readings/obon', profile: 'skipped' },
  {
    name: 'article-customs',
    path: 'readings/doyoNoUshi',
    profile: 'skipped',
    prepare: (page, t) => page.getByRole('tab', { name: t('articles.tabs.customs') }).click(),
  },
  {
    name: 'article-setsubun',
    path: 'readings/setsubun',
    profile: 'skipped',
    now: '2025-02-02',
    prepare: (page, t) => page.getByRole('tab', { name: t('articles.tabs.customs') }).click(),
  },
];
