import type { fortune as ja } from '../ja/fortune';

export const fortune: typeof ja = {
  teaser: {
    title: 'Today’s fortune',
    notFact: 'Not fact',
    invitation: 'Add your birth date for a new reading every day.',
  },
};
