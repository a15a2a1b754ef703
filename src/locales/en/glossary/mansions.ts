import type { Mansion } from '@/domain/almanac';
import type { GlossaryEntry } from '@/types/glossary';

export const mansions: Record<Mansion, GlossaryEntry> = {
  角: {
    summary: 'Held to be good for new clothes, building and weddings.',
    explanation:
      'This mansion lies around Spica in Virgo, and belongs to the Azure Dragon of the east. It is customary to put off funerals.',
  },
  亢: {
    summary: 'Held to be good for sowing, buying and tailoring.',
    explanation:
      'This mansion lies at the eastern end of Virgo, and belongs to the Azure Dragon of the east. It is customary to put off building.',
  },
  氐: {
    summary: 'Held to be good for weddings, openings and brewing.',
    explanation:
      'This mansion lies in Libra, and belongs to the Azure Dragon of the east. It is customary to put off wearing new clothes.',
  },
  房: {
    summary: 'Held to be good for weddings, travel and moving house.',
    explanation: 'This mansion lies at the head of Scorpius, and belongs to the Azure Dragon of the east.',
  },
  心: {
    summary: 'Held to be good for rites, moving house and travel.',
    explanation:
      'This mansion lies around Antares in Scorpius, and belongs to the Azure Dragon of the east. It is customary to put off building and weddings.',
  },
  尾: {
    summary: 'Held to be good for weddings, openings and building.',
    explanation:
      'This mansion lies in the tail of Scorpius, and belongs to the Azure Dragon of the east. It is customary to put off tailoring and wearing new clothes.',
  },
  箕: {
    summary: 'Held to be good for stocking up, collecting dues and renovating.',
    explanation:
      'This mansion lies in the south-west of Sagittarius, and belongs to the Azure Dragon of the east. It is customary to put off weddings and funerals.',
  },
  斗: {
    summary: 'Held to be good for breaking ground, openings and building.',
    explanation:
      'This mansion lies in the six-star dipper of Sagittarius, and belongs to the Black Tortoise of the north.',
  },
  牛: {
    summary: 'Held to be good for moving house, travel and talks about money.',
    explanation:
      'This mansion lies at the head of Capricornus, and belongs to the Black Tortoise of the north.',
  },
  女: {
    summary: 'Held to be good for first lessons and debuts.',
    explanation:
      'This mansion lies at the western end of Aquarius, and belongs to the Black Tortoise of the north. It is customary to put off disputes, weddings and funerals.',
  },
  虚: {
    summary: 'Held to be good for new clothes and starting studies.',
    explanation:
      'This mansion lies where Aquarius meets Equuleus, and belongs to the Black Tortoise of the north. It is customary to put off negotiations and building.',
  },
  危: {
    summary: 'Held to be good for plastering and brewing.',
    explanation:
      'This mansion lies where Aquarius meets Pegasus, and belongs to the Black Tortoise of the north. It is customary to put off tailoring and work at heights.',
  },
  室: {
    summary: 'Held to be good for prayers, weddings and celebrations.',
    explanation:
      'This mansion lies on the west side of the Square of Pegasus, and belongs to the Black Tortoise of the north.',
  },
  壁: {
    summary: 'Held to be good for openings, travel and weddings.',
    explanation:
      'This mansion lies on the east side of the Square of Pegasus, and belongs to the Black Tortoise of the north.',
  },
  奎: {
    summary: 'Held to be good for roof-raising, rites and travel.',
    explanation:
      'This mansion lies where Andromeda meets Pisces, and belongs to the White Tiger of the west.',
  },
  婁: {
    summary: 'Held to be good for matchmaking, contracts and making gardens.',
    explanation: 'This mansion lies at the head of Aries, and belongs to the White Tiger of the west.',
  },
  胃: {
    summary: 'Held to be good for openings, moving house and seeking work.',
    explanation: 'This mansion lies in the east of Aries, and belongs to the White Tiger of the west.',
  },
  昴: {
    summary: 'Held to be good for worship, celebrations and openings.',
    explanation:
      'This mansion lies in the Pleiades, known in Japan as Subaru, and belongs to the White Tiger of the west.',
  },
  畢: {
    summary: 'Held to be good for rites, weddings and roof-raising.',
    explanation: 'This mansion lies in the Hyades of Taurus, and belongs to the White Tiger of the west.',
  },
  觜: {
    summary: 'Held to be good for first lessons.',
    explanation:
      'This mansion lies at the head of Orion, and belongs to the White Tiger of the west. It is customary to put off building and wearing new clothes.',
  },
  参: {
    summary: 'Held to be good for stocking up, starting to trade and celebrations.',
    explanation: 'This mansion lies around Orion’s Belt, and belongs to the White Tiger of the west.',
  },
  井: {
    summary: 'Held to be good for worship and sowing.',
    explanation:
      'This mansion lies in Gemini, and belongs to the Vermilion Bird of the south. It is customary to put off tailoring.',
  },
  鬼: {
    summary: 'Held to be good for everything except weddings.',
    explanation: 'This mansion lies in the middle of Cancer, and belongs to the Vermilion Bird of the south.',
  },
  柳: {
    summary: 'Held to be good for saying no.',
    explanation:
      'This mansion lies at the head of Hydra, and belongs to the Vermilion Bird of the south. It is customary to put off weddings, openings and funerals.',
  },
  星: {
    summary: 'Held to be good for a first riding lesson and household repairs.',
    explanation:
      'This mansion lies around Alphard in Hydra, and belongs to the Vermilion Bird of the south. It is customary to put off celebrations and sowing.',
  },
  張: {
    summary: 'Held to be good for starting a job, matchmaking and celebrations.',
    explanation: 'This mansion lies in the middle of Hydra, and belongs to the Vermilion Bird of the south.',
  },
  翼: {
    summary: 'Held to be good for tilling, transplanting and sowing.',
    explanation:
      'This mansion lies around Crater, and belongs to the Vermilion Bird of the south. It is customary to put off weddings and work at heights.',
  },
  軫: {
    summary: 'Held to be good for ground-breaking, inaugurations and celebrations.',
    explanation:
      'This mansion lies in Corvus, and belongs to the Vermilion Bird of the south. It is customary to put off tailoring.',
  },
};
