import { getAlmanacTerms } from '@/locales/almanacTerms';

import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/test';

export const states: ScreenState[] = [
  { name: 'calendar', path: 'calendar', profile: 'home', saved: 'sample' },
  {
    name: 'calendar-filtered',
    path: 'calendar/2026-05',
    profile: 'home',
    async prepare(page, _t, language) {
      const { flags, rokuyo } = getAlmanacTerms(language);
      await page.getByRole('checkbox', { name: flags.ichiryu.label }).click();
      await page.getByRole('checkbox', { name: rokuyo.taian.label }).click();
    },
  },
  {
    name: 'calendar-noMatch',
    path: 'calendar/2027-11',
    profile: 'home',
    prepare: (page, _t, language) =>
      page.getByRole('checkbox', { name: getAlmanacTerms(language).flags.tenshanichi.label }).click(),
  },
  { name: 'calendar-firstMonth', path: 'calendar/1600-01', profile: 'home' },
  {
    name: 'calendar-picker',
    path: 'calendar',
    profile: 'home',
    prepare: (page, t) => pressButton(page, new RegExp(t('calendar.chooseMonth', { month: '' }))),
  },
];
