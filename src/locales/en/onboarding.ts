import type { onboarding as ja } from '../ja/onboarding';

export const onboarding: typeof ja = {
  tagline: 'The almanac, weather and lucky directions, each morning.',
  start: 'Get started',
  skip: 'Skip for now',
  postalCodeMissing: 'Enter a postal code, or choose “Skip for now”.',
};
