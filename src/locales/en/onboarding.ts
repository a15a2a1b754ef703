import type { onboarding as ja } from '../ja/onboarding';

export const onboarding: typeof ja = {
  tagline: 'The almanac, weather and lucky directions, each morning.',
  start: 'Get started',
  skip: 'Skip for now',
  postalCodeMissing: 'Enter a postal code, or choose “Skip for now”.',
  skipInvalid: {
    title: 'Discard the entries with errors?',
    message: 'Everything else will be saved. You can add the rest later in Settings.',
    confirm: 'Discard and continue',
  },
};
