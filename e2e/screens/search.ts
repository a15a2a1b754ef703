import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/test';

const openPeriod = (page: Page, t: TFunction) =>
  pressButton(page, new RegExp(`^${t('search.period.title')},`));
const openFilters = (page: Page, t: TFunction) =>
  pressButton(page, new RegExp(`^${t('search.filters.title')},`));

export const states: ScreenState[] = [
  { name: 'search-results', path: 'search', now: '2026-01-01', profile: 'home' },
  {
    name: 'search-filtered',
    path: 'search?purpose=building&startDate=2026-01-01&endDate=2028-12-31',
    profile: 'full',
    async prepare(page, t) {
      await openFilters(page, t);
      await page.getByRole('switch', { name: t('search.filters.excludeCautions') }).click();
      await page.getByRole('switch', { name: t('search.filters.excludeTenchusatsu') }).click();
      await pressButton(page, t('search.showResults'));
    },
  },
  { name: 'search-empty', path: 'search?startDate=2026-07-19&endDate=2026-07-19', profile: 'home' },
  {
    name: 'search-periodTooLong',
    path: 'search',
    profile: 'home',
    async prepare(page, t) {
      await openPeriod(page, t);
      await page.getByRole('textbox', { name: t('search.period.endDate') }).fill('2031/1/1');
      await pressButton(page, t('search.showResults'));
    },
  },
  {
    name: 'search-monthPicker',
    path: 'search',
    profile: 'home',
    async prepare(page, t) {
      await openPeriod(page, t);
      await pressButton(page, t('search.period.pickMonth.startDate'));
    },
  },
  {
    name: 'search-filters',
    path: 'search',
    profile: 'full',
    async prepare(page, t) {
      await openFilters(page, t);
      await page.getByRole('radio', { name: t('search.filters.dayTypes.daysOff') }).click();
    },
  },
  { name: 'search-filtersWithoutBirthDate', path: 'search', profile: 'home', prepare: openFilters },
  {
    name: 'search-rules',
    path: 'search?purpose=building',
    profile: 'home',
    prepare: (page, t) => pressButton(page, t('search.rules.open')),
  },
  { name: 'search-badLink', path: 'search?startDate=2026-01-01&endDate=2030-01-01', profile: 'home' },
];
