import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/test';

export const states: ScreenState[] = [
  { name: 'onboarding-empty' },
  {
    name: 'onboarding-filled',
    async prepare(page, t) {
      await page.getByLabel(t('profile.postalCode')).fill('1000001');
      await page.getByLabel(t('profile.birthDate'), { exact: true }).fill('H2.5.17');
    },
  },
  {
    name: 'onboarding-invalid',
    async prepare(page, t) {
      await page.getByLabel(t('profile.postalCode')).fill('100000');
      await page.getByLabel(t('profile.birthDate'), { exact: true }).fill('1990/2/30');
      await page.getByLabel(t('profile.familyNameKana')).fill('山田');
      await pressButton(page, t('onboarding.start'));
    },
  },
  {
    name: 'onboarding-skipInvalid',
    async prepare(page, t) {
      await page.getByLabel(t('profile.birthDate'), { exact: true }).fill('1990/2/30');
      await page.getByLabel(t('profile.birthDate'), { exact: true }).blur();
      await pressButton(page, t('onboarding.skip'));
    },
  },
  {
    name: 'onboarding-saveFailed',
    secureStorage: 'unwritable',
    prepare: (page, t) => pressButton(page, t('onboarding.skip')),
  },
];
