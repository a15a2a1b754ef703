import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { FORTUNE_METHODS } from '@/domain/fortune';
import type { ProfileFormValues } from '@/domain/profile';

import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/test';

/** Follows a reading's prompt to the profile, and saves `values` there. */
async function completeProfile(
  page: Page,
  t: TFunction,
  action: string,
  values: Partial<Record<keyof ProfileFormValues, string>>,
) {
  await pressButton(page, action);
  for (const field of ['birthDate', 'familyName', 'givenName'] as const) {
    await page.getByRole('textbox', { name: t(`profile.${field}`), exact: true }).fill(values[field] ?? '');
  }
  await pressButton(page, t('common.save'));
  await pressButton(page, t('common.dismiss'));
}

export const states: ScreenState[] = [
  { name: 'fortune-entry', path: 'fortune', profile: 'home' },
  { name: 'fortune-overview', path: 'fortune', profile: 'full' },
  ...FORTUNE_METHODS.map((method): ScreenState => ({
    name: `fortune-${method}`,
    path: `fortune/${method}`,
    profile: 'full',
  })),
  { name: 'fortune-noHourPillar', path: 'fortune/fourPillars', profile: 'birthDate', writer: 'slow' },
  {
    name: 'fortune-noPalaces',
    path: 'fortune/ziwei',
    profile: 'birthDate',
    writer: 'aiText',
    prepare: (page, t) => pressButton(page, t('fortune.glossary')),
  },
  {
    name: 'fortune-changingSign',
    path: 'fortune/sun',
    profile: 'home',
    prepare: (page, t) =>
      completeProfile(page, t, t('fortune.missing.addBirthDate'), { birthDate: '2017/3/20' }),
  },
  {
    name: 'fortune-unknownCharacter',
    path: 'fortune/nameAnalysis',
    profile: 'birthDate',
    prepare: (page, t) =>
      completeProfile(page, t, t('fortune.missing.addName'), {
        birthDate: '1990/5/17',
        familyName: '山田',
        givenName: 'Amy',
      }),
  },
];
