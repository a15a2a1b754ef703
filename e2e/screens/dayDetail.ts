import { getAlmanacTerms } from '@/locales/almanacTerms';

import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/test';

export const states: ScreenState[] = [
  { name: 'dayDetail', path: 'day/2027-07-14', profile: 'full' },
  { name: 'dayDetail-noProfile', path: 'day/1852-04-19', profile: 'skipped' },
  { name: 'dayDetail-projectedHoliday', path: 'day/2033-09-23', profile: 'full' },
  {
    name: 'dayDetail-explanation',
    path: 'day/2027-07-14',
    profile: 'full',
    prepare: (page, _t, language) =>
      pressButton(page, new RegExp(`^${getAlmanacTerms(language).flags.tenshanichi.label},`)),
  },
  { name: 'dayDetail-badLink', path: 'day/2025-02-30', profile: 'home' },
];
