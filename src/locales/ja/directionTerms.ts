import type { DirectionTerms } from '@/types/directionTerms';

import { createTerm } from './almanacTerms/createTerm';
import { branches, stems } from './almanacTerms/sexagenary';

export const directionTerms: DirectionTerms = {
  compassPoints: {
    north: createTerm('{北|きた}'),
    northeast: createTerm('{北東|ほくとう}'),
    east: createTerm('{東|ひがし}'),
    southeast: createTerm('{南東|なんとう}'),
    south: createTerm('{南|みなみ}'),
    southwest: createTerm('{南西|なんせい}'),
    west: createTerm('{西|にし}'),
    northwest: createTerm('{北西|ほくせい}'),
  },
  mountainPoints: {
    ...stems,
    ...branches,
    艮: createTerm('{艮|うしとら}'),
    巽: createTerm('{巽|たつみ}'),
    坤: createTerm('{坤|ひつじさる}'),
    乾: createTerm('{乾|いぬい}'),
  },
  ehoPoints: {
    75: createTerm('{東北東|とうほくとう}'),
    165: createTerm('{南南東|なんなんとう}'),
    255: createTerm('{西南西|せいなんせい}'),
    345: createTerm('{北北西|ほくほくせい}'),
  },
  afflictions: {
    goosatsu: createTerm('{五黄殺|ごおうさつ}'),
    ankensatsu: createTerm('{暗剣殺|あんけんさつ}'),
    saiha: createTerm('{歳破|さいは}'),
    geppa: createTerm('{月破|げっぱ}'),
    honmeisatsu: createTerm('{本命殺|ほんめいさつ}'),
    honmeitekisatsu: createTerm('{本命的殺|ほんめいてきさつ}'),
    elementConflict: createTerm('{相剋|そうこく}'),
  },
  afflictionExplanations: {
    goosatsu: '五黄土星が入る方位で、自ら災いを招くとして誰もが避けるものとされます。',
    ankensatsu: '五黄殺の正反対の方位で、思いがけない災難に遭うとして誰もが避けるものとされます。',
    saiha: 'その年の十二支の正反対の方位で、物事がまとまりにくいとされます。',
    geppa: 'その月の十二支の正反対の方位で、その月のあいだは物事がまとまりにくいとされます。',
    honmeisatsu: 'ご自身の本命星が入る方位で、体調を崩しやすいとされます。',
    honmeitekisatsu: '本命殺の正反対の方位で、気苦労が増え、目的を果たしにくいとされます。',
    elementConflict: 'この方位に入る星は、ご自身の本命星と五行の相性が合わないため、吉方位には数えません。',
  },
};
