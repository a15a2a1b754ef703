import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/test';

const DIRECTION_MAP = { path: 'directions', profile: 'birthDate', saved: 'sample' } as const;
const DESTINATION = { path: 'destination', profile: 'birthDate' } as const;

async function selectSystem(page: Page, t: TFunction, name: string): Promise<void> {
  await pressButton(page, t('map.homePoint.decline'));
  await pressButton(page, new RegExp(`^${t('map.directions.title')},`));
  await page.getByRole('radio', { name }).click();
}

async function chooseOsaka(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('personalDirections.destination.choose'));
  await page.getByRole('textbox').fill('大阪市北区');
  await pressButton(page, /大阪市北区/);
}

export const states: ScreenState[] = [
  {
    name: 'directions-none',
    ...DIRECTION_MAP,
    prepare: (page, t) => pressButton(page, t('map.homePoint.decline')),
  },
  {
    name: 'directions',
    ...DIRECTION_MAP,
    async prepare(page, t) {
      await pressButton(page, t('map.homePoint.decline'));
      await pressButton(page, t('map.presets.title'));
      await pressButton(page, /^週末の温泉,/);
    },
  },
  {
    name: 'directions-dial',
    ...DIRECTION_MAP,
    async prepare(page, t) {
      await selectSystem(page, t, t('map.directions.pointSystem', { pointCount: 24 }));
      for (const name of [', 45°', ', 240°', ', 255°']) await page.getByRole('checkbox', { name }).click();
    },
  },
  {
    name: 'directions-nineStarDial',
    ...DIRECTION_MAP,
    prepare: (page, t) => selectSystem(page, t, t('map.directions.nineStarSystem')),
  },
  {
    name: 'directions-nineStar',
    ...DIRECTION_MAP,
    async prepare(page, t) {
      await selectSystem(page, t, t('map.directions.nineStarSystem'));
      await pressButton(page, t('map.directions.done'));
    },
  },
  {
    name: 'directions-presets',
    ...DIRECTION_MAP,
    prepare: (page, t) => pressButton(page, t('map.presets.title')),
  },
  {
    name: 'directions-presetName',
    ...DIRECTION_MAP,
    database: 'full',
    async prepare(page, t) {
      await pressButton(page, t('map.presets.title'));
      await pressButton(page, t('map.presets.rename', { name: '週末の温泉' }));
      await pressButton(page, t('common.save'));
    },
  },
  { name: 'destination-empty', ...DESTINATION },
  { name: 'destination', ...DESTINATION, prepare: chooseOsaka },
  { name: 'destination-noBirthDate', ...DESTINATION, profile: 'home', prepare: chooseOsaka },
];
