import type { NineStar } from '@/domain/almanac';
import type { GlossaryEntry } from '@/types/glossary';

export const nineStars: Record<NineStar, GlossaryEntry> = {
  1: {
    summary: 'Said to stand for the suppleness of water.',
    explanation:
      'Its element is water and its home is the north. Like water taking the shape of its vessel, it is linked with adaptability and deep thought.',
  },
  2: {
    summary: 'Said to stand for the nurturing earth.',
    explanation:
      'Its element is earth and its home is the south-west. Like a field that raises crops, it is linked with steady work and support.',
  },
  3: {
    summary: 'Said to stand for the vigour of a young tree.',
    explanation:
      'Its element is wood and its home is the east. Like spring thunder and new shoots, it is linked with beginnings and initiative.',
  },
  4: {
    summary: 'Said to stand for ties carried on the wind.',
    explanation:
      'Its element is wood and its home is the south-east. Like a breeze that reaches everywhere, it is linked with harmony, trust and connections.',
  },
  5: {
    summary: 'Said to stand for the power at the centre.',
    explanation:
      'Its element is earth and its home is the centre. Like the ground that takes everything back and brings it forth again, it is linked with strength and renewal.',
  },
  6: {
    summary: 'Said to stand for the height of heaven.',
    explanation:
      'Its element is metal and its home is the north-west. Like the sky that turns without rest, it is linked with duty and decision.',
  },
  7: {
    summary: 'Said to stand for the joy of harvest.',
    explanation:
      'Its element is metal and its home is the west. Like the autumn harvest, it is linked with pleasure, conversation and plenty.',
  },
  8: {
    summary: 'Said to stand for the steadiness of a mountain.',
    explanation:
      'Its element is earth and its home is the north-east. Like a mountain built up layer by layer, it is linked with saving, inheritance and turning points.',
  },
  9: {
    summary: 'Said to stand for the brightness of fire.',
    explanation:
      'Its element is fire and its home is the south. Like the midday sun, it is linked with insight and beauty.',
  },
};
