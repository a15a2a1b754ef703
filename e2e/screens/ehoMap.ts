import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/test';

const EHO_MAP = { path: 'eho', profile: 'home' } as const;

function declineHomePoint(page: Page, t: TFunction): Promise<void> {
  return pressButton(page, t('map.homePoint.decline'));
}

function openOriginSheet(page: Page, t: TFunction): Promise<void> {
  return pressButton(page, new RegExp(`^${t('map.location.origin')},`));
}

export const states: ScreenState[] = [
  { name: 'eho', ...EHO_MAP, prepare: declineHomePoint },
  { name: 'eho-firstVisit', ...EHO_MAP, path: 'eho/2026' },
  { name: 'eho-newYear', ...EHO_MAP, now: '2025-02-02', prepare: declineHomePoint },
  {
    name: 'eho-expanded',
    ...EHO_MAP,
    async prepare(page, t) {
      await declineHomePoint(page, t);
      await pressButton(page, t('map.results.expand'));
    },
  },
  {
    name: 'eho-place',
    ...EHO_MAP,
    async prepare(page, t) {
      await declineHomePoint(page, t);
      await page.getByRole('button', { name: /°$/ }).first().click();
    },
  },
  { name: 'eho-year', ...EHO_MAP, prepare: (page) => pressButton(page, /, 2027年?$/) },
  { name: 'eho-origin', ...EHO_MAP, prepare: openOriginSheet },
  {
    name: 'eho-homePoint',
    ...EHO_MAP,
    async prepare(page, t) {
      await pressButton(page, t('map.homePoint.accept'));
      await page.getByRole('img', { name: t('map.location.pointMap') }).click({ delay: 100 });
    },
  },
  {
    name: 'eho-empty',
    ...EHO_MAP,
    path: 'eho/2024',
    async prepare(page, t) {
      await openOriginSheet(page, t);
      await page.getByRole('textbox').fill('銚子');
      await pressButton(page, /銚子市/);
    },
  },
  { name: 'eho-offline', ...EHO_MAP, network: 'offline' },
  { name: 'eho-unavailable-loading', ...EHO_MAP, map: 'unavailable', places: 'pending' },
  { name: 'eho-failure', ...EHO_MAP, places: 'failure', prepare: declineHomePoint },
  { name: 'eho-noHome', ...EHO_MAP, profile: 'skipped' },
];
