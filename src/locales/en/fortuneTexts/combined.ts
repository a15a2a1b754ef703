import type { CombinedMeanings } from '@/types/fortuneTexts';

export const combined: CombinedMeanings = {
  instincts: {
    木: 'principle',
    火: 'self-expression',
    土: 'care for others',
    金: 'achievement',
    水: 'curiosity',
  },
  pairs: {
    equal: {
      木: 'What you believe and what people see are the same, and old friends say you have not changed a bit. Keep one who disagrees with you, and your strength gains depth.',
      火: 'The more you let out, the more energy you have. Whether it is talking, making or entertaining, always keep one outlet open.',
      土: 'Knowing that you are of use to someone is what gets you up in the morning. Since you are so often the support, take your turn at leaning too.',
      金: 'It is a short step from your thoughts to your deeds, and each thing finished makes you surer. Leave a day for enjoying it before you set off again.',
      水: 'The moment when something makes sense is your favourite reward. Share it slightly before you feel ready, and your knowledge comes alive.',
    },
    generating: {
      木: 'Your convictions are the firewood for your voice. When the words are your own, they carry a long way.',
      火: 'Your enjoyment is itself a comfort to people. You help more by laughing with them than by setting out to cheer them up.',
      土: 'When there is someone to look after, your hesitation vanishes. On sluggish days, remember who will be glad of what you do.',
      金: 'What you try first, you come to understand deeply afterwards. Keep notes, and you will have a handbook that only you could write.',
      水: 'What you learn becomes the root that keeps you steady. Taking time to be convinced is your real short cut.',
    },
    controlling: {
      木: 'You want to go your own way, yet you cannot walk past someone in need. Set aside your own time first, and you can give the rest gladly.',
      火: 'Part of you wants to enjoy the journey while another part wants to arrive. Give each its own hours, and they improve each other as fire tempers steel.',
      土: 'You want to keep the home fires going, and you also want to see what is out there. Go, and bring something back; that satisfies both.',
      金: 'You are quick to answer a call, yet you hate to move until you are convinced. Put the reason into your own words before you agree, and both horses pull together.',
      水: 'Part of you wants to blurt it out, and part wants to check it first. Draft while warm and revise when cool, and your words will be both kind and true.',
    },
  },
  balanceSupport: {
    both: 'Your five elements bear out both stars.',
    sanmeigaku:
      'Your five elements lean towards the sanmeigaku star, so that is the side of you people see most.',
    ziwei: 'Your five elements lean towards the zi wei star, so that is the side of you people see most.',
    neither: 'Your five elements add something that the stars leave out.',
  },
};
