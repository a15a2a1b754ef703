import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/test';

export const states: ScreenState[] = [
  { name: 'drawer', profile: 'home', prepare: (page, t) => pressButton(page, t('common.openMenu')) },
  { name: 'settings-full', path: 'settings', profile: 'full' },
  { name: 'settings-empty', path: 'settings', profile: 'skipped' },
  {
    name: 'settings-clear',
    path: 'settings',
    profile: 'full',
    prepare: (page, t) => pressButton(page, t('settings.clear.title')),
  },
  {
    name: 'settings-saveFailed',
    path: 'settings',
    profile: 'full',
    database: 'full',
    prepare: (page) => page.getByRole('switch').click(),
  },
  { name: 'profile-full', path: 'profile', profile: 'full' },
  {
    name: 'profile-discard',
    path: 'profile',
    profile: 'full',
    async prepare(page, t) {
      await page.getByLabel(t('profile.postalCode')).fill('0600000');
      await pressButton(page, t('common.back'));
    },
  },
  { name: 'about', path: 'about', profile: 'home' },
];
