import type { NumberMeanings } from '@/types/fortuneTexts';

export const numbers: NumberMeanings = {
  lifePaths: {
    1: 'This is the number of beginnings, and of first footprints in fresh snow. Hard work barely feels hard when the choice was yours. Look over your shoulder sometimes; more people are following than you think.',
    2: 'This is the number of connection. You notice the slightest change in someone, and smooth the places where people rub. Somebody near you does their best because you are there, so listen to your own wishes just as closely.',
    3: 'This is the number of creation, able to make an occasion out of a Tuesday. Your words and your face are lively, and heavy moods lift around you. Finishing one of your many ideas will do wonders for your confidence.',
    4: 'This is the number of foundations. You go step by step and build things that stay up, and your reputation for it is your fortune. Leave a gap in the diary, so that luck has somewhere to get in.',
    5: 'This is the number of change. You think on the move, feel at home in new places and bring fresh air to stale ones. Having one place to return to will make you freer still.',
    6: 'This is the number of harmony. You keep the people and places around you in good heart, and being needed gives you energy. Your love gets through even on days when you only stand by.',
    7: 'This is the number of inquiry. The surface explanation never satisfies you, and your thinking and your craft both sharpen in solitude. Show someone a half-finished thought; you may find an unexpected ally.',
    8: 'This is the number of harvest. You set large goals and gather the people and means to reach them, growing calmer as things get harder. Each time you share the crop, your field gets bigger.',
    9: 'This is the number of completion. You can see why each side feels as it does, and you act for reasons larger than gain. When you let a finished thing go, the next one is never far behind.',
    11: 'This is the master number of inspiration. You sense answers before reasons, and a passing remark of yours can light someone’s way. So fine an instrument needs regular quiet.',
    22: 'This is the master number of building. You have both the eye for a grand design and the hands to lay it brick by brick. If it is taking a long time, that is because it is large.',
    33: 'This is the master number of compassion. You make little distinction between family and strangers, and your kindness ignores the usual limits. Fill your own cup first; the overflow will be plenty.',
  },
  personalYears: {
    1: 'A nine-year cycle is opening, so sow something new, however small.',
    2: 'Roots are spreading out of sight, so be patient and value your helpers.',
    3: 'The shoots are up, and it is time to let people see what you enjoy.',
    4: 'The stem is thickening, and the habits you form now will hold for years.',
    5: 'At the midpoint of the cycle, surprises and invitations send out new branches.',
    6: 'Things are in flower, and home and the people in it repay your attention.',
    7: 'The fruit is ripening quietly, which makes it a time for study and reflection.',
    8: 'It is harvest time, so accept the results of your efforts without apology.',
    9: 'A cycle is closing, and you can choose which seeds to carry into the next.',
  },
};
