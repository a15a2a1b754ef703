import type { DirectionTerms } from '@/types/directionTerms';
import type { Term } from '@/types/term';

import { createTerm } from './almanacTerms/createTerm';
import { branches, stems } from './almanacTerms/sexagenary';

/** A compass point is labelled in English, unlike the traditional names. */
function createCompassTerm(kanji: string, reading: string, name: string): Term {
  return createTerm(kanji, reading, name, name);
}

export const directionTerms: DirectionTerms = {
  compassPoints: {
    north: createCompassTerm('北', 'kita', 'North'),
    northeast: createCompassTerm('北東', 'hokutō', 'North-east'),
    east: createCompassTerm('東', 'higashi', 'East'),
    southeast: createCompassTerm('南東', 'nantō', 'South-east'),
    south: createCompassTerm('南', 'minami', 'South'),
    southwest: createCompassTerm('南西', 'nansei', 'South-west'),
    west: createCompassTerm('西', 'nishi', 'West'),
    northwest: createCompassTerm('北西', 'hokusei', 'North-west'),
  },
  mountainPoints: {
    ...stems,
    ...branches,
    艮: createTerm('艮', 'ushitora', 'Ox and Tiger'),
    巽: createTerm('巽', 'tatsumi', 'Dragon and Snake'),
    坤: createTerm('坤', 'hitsujisaru', 'Sheep and Monkey'),
    乾: createTerm('乾', 'inui', 'Dog and Boar'),
  },
  ehoPoints: {
    75: createCompassTerm('東北東', 'tōhokutō', 'East-north-east'),
    165: createCompassTerm('南南東', 'nannantō', 'South-south-east'),
    255: createCompassTerm('西南西', 'seinansei', 'West-south-west'),
    345: createCompassTerm('北北西', 'hokuhokusei', 'North-north-west'),
  },
  afflictions: {
    goosatsu: createTerm('五黄殺', 'goōsatsu', 'Five Yellow'),
    ankensatsu: createTerm('暗剣殺', 'ankensatsu', 'Hidden sword'),
    saiha: createTerm('歳破', 'saiha', 'Year breaker'),
    geppa: createTerm('月破', 'geppa', 'Month breaker'),
    honmeisatsu: createTerm('本命殺', 'honmeisatsu', 'Your own star'),
    honmeitekisatsu: createTerm('本命的殺', 'honmei-tekisatsu', 'Opposite your star'),
    elementConflict: createTerm('相剋', 'sōkoku', 'Clashing elements'),
  },
  afflictionExplanations: {
    goosatsu: 'The Five Yellow star sits here, which is said to bring anyone trouble of their own making.',
    ankensatsu:
      'This direction lies opposite the Five Yellow star, and is said to bring anyone sudden misfortune.',
    saiha: 'This direction lies opposite the year’s zodiac sign, and plans are said to fall through there.',
    geppa: 'This direction lies opposite the month’s zodiac sign, and plans are said to fall through there.',
    honmeisatsu: 'Your birth star sits here, which is said to be hard on your health.',
    honmeitekisatsu:
      'This direction lies opposite your birth star, and is said to bring worry and missed aims.',
    elementConflict:
      'The element of the star here clashes with that of your birth star, so it does not count as lucky.',
  },
};
