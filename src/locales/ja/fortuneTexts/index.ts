import type { FortuneTexts } from '@/types/fortuneTexts';

import { combined } from './combined';
import { home, partnership, resources, rest, self, study } from './innerThemes';
import { inputs } from './inputs';
import { methods } from './methods';
import { names } from './names';
import { numbers } from './numbers';
import { action, conversation, duty, exploration, friends, play } from './outerThemes';
import { phrases } from './phrases';
import { pillars } from './pillars';
import { prompt } from './prompt';
import { sanmeigaku } from './sanmeigaku';
import { signs } from './signs';
import { terms } from './terms';
import { ziwei } from './ziwei';

export const fortuneTexts: FortuneTexts = {
  terms,
  methods,
  inputs,
  themes: {
    self,
    resources,
    conversation,
    home,
    play,
    action,
    partnership,
    study,
    exploration,
    duty,
    friends,
    rest,
  },
  pillars,
  sanmeigaku,
  ziwei,
  signs,
  numbers,
  names,
  combined,
  phrases,
  prompt,
};
