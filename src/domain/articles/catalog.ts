import type { DateRule } from './dateRule';

/** In the order of the year, which also orders articles that start on the same date. */
// prettier-ignore
export const ARTICLE_IDS = [
  'shogatsu', 'hatsumode', 'kanNoIri', 'nanakusa', 'kagamibiraki', 'koshogatsu', 'kyushogatsu', 'setsubun',
  'risshun', 'hatsuuma', 'hariKuyo', 'hinamatsuri', 'keichitsu', 'springHigan', 'shanichi', 'hanami',
  'seimei', 'hanamatsuri', 'jusanMairi', 'hachijuhachiya', 'tango', 'aoiMatsuri', 'koromogae', 'nyubai',
  'kajo', 'geshi', 'nagoshi', 'hangesho', 'tanabata', 'chugen', 'doyoNoUshi', 'taisho', 'risshu', 'obon',
  'okuribi', 'shosho', 'nihyakutoka', 'hakuro', 'choyo', 'jugoya', 'autumnHigan', 'kanro', 'jusanya',
  'kannamesai', 'ebisuko', 'inoko', 'tokanya', 'toriNoIchi', 'shichigosan', 'niinamesai',
  'shogatsuKotohajime', 'toji', 'omisoka',
] as const;
export type ArticleId = (typeof ARTICLE_IDS)[number];

export function isArticleId(value: unknown): value is ArticleId {
  return ARTICLE_IDS.some((articleId) => articleId === value);
}

/** An article that is kept twice a year has two rules, in date order. */
export const ARTICLE_DATE_RULES: Record<ArticleId, readonly DateRule[]> = {
  shogatsu: [{ kind: 'fixed', month: 1, day: 1, dayCount: 3 }],
  hatsumode: [{ kind: 'fixed', month: 1, day: 1, dayCount: 7 }],
  kanNoIri: [{ kind: 'solarLongitude', longitudeDeg: 285 }],
  nanakusa: [{ kind: 'fixed', month: 1, day: 7 }],
  kagamibiraki: [{ kind: 'fixed', month: 1, day: 11 }],
  koshogatsu: [{ kind: 'fixed', month: 1, day: 15 }],
  kyushogatsu: [{ kind: 'lunar', month: 1, day: 1 }],
  setsubun: [{ kind: 'zassetsu', zassetsu: 'setsubun' }],
  risshun: [{ kind: 'solarLongitude', longitudeDeg: 315 }],
  hatsuuma: [{ kind: 'firstBranchDay', branch: '午', from: { kind: 'fixed', month: 2, day: 1 } }],
  hariKuyo: [
    { kind: 'fixed', month: 2, day: 8 },
    { kind: 'fixed', month: 12, day: 8 },
  ],
  hinamatsuri: [{ kind: 'fixed', month: 3, day: 3 }],
  keichitsu: [{ kind: 'solarLongitude', longitudeDeg: 345 }],
  springHigan: [{ kind: 'zassetsu', zassetsu: 'springHigan' }],
  shanichi: [
    { kind: 'nearestStemDay', stem: '戊', longitudeDeg: 0 },
    { kind: 'nearestStemDay', stem: '戊', longitudeDeg: 180 },
  ],
  hanami: [{ kind: 'fixed', month: 3, day: 25, dayCount: 17 }],
  seimei: [{ kind: 'solarLongitude', longitudeDeg: 15 }],
  hanamatsuri: [{ kind: 'fixed', month: 4, day: 8 }],
  jusanMairi: [{ kind: 'fixed', month: 4, day: 13 }],
  hachijuhachiya: [{ kind: 'zassetsu', zassetsu: 'hachijuhachiya' }],
  tango: [{ kind: 'fixed', month: 5, day: 5 }],
  aoiMatsuri: [{ kind: 'fixed', month: 5, day: 15 }],
  koromogae: [
    { kind: 'fixed', month: 6, day: 1 },
    { kind: 'fixed', month: 10, day: 1 },
  ],
  nyubai: [{ kind: 'zassetsu', zassetsu: 'nyubai' }],
  kajo: [{ kind: 'fixed', month: 6, day: 16 }],
  geshi: [{ kind: 'solarLongitude', longitudeDeg: 90 }],
  nagoshi: [{ kind: 'fixed', month: 6, day: 30 }],
  hangesho: [{ kind: 'zassetsu', zassetsu: 'hangesho' }],
  tanabata: [{ kind: 'fixed', month: 7, day: 7 }],
  chugen: [{ kind: 'fixed', month: 7, day: 15 }],
  doyoNoUshi: [{ kind: 'everyBranchDay', branch: '丑', within: { kind: 'doyo', season: 'summer' } }],
  taisho: [{ kind: 'solarLongitude', longitudeDeg: 120 }],
  risshu: [{ kind: 'solarLongitude', longitudeDeg: 135 }],
  obon: [{ kind: 'fixed', month: 8, day: 13, dayCount: 4 }],
  okuribi: [{ kind: 'fixed', month: 8, day: 16 }],
  shosho: [{ kind: 'solarLongitude', longitudeDeg: 150 }],
  nihyakutoka: [{ kind: 'zassetsu', zassetsu: 'nihyakutoka' }],
  hakuro: [{ kind: 'solarLongitude', longitudeDeg: 165 }],
  choyo: [{ kind: 'fixed', month: 9, day: 9 }],
  jugoya: [{ kind: 'lunar', month: 8, day: 15 }],
  autumnHigan: [{ kind: 'zassetsu', zassetsu: 'autumnHigan' }],
  kanro: [{ kind: 'solarLongitude', longitudeDeg: 195 }],
  jusanya: [{ kind: 'lunar', month: 9, day: 13 }],
  kannamesai: [{ kind: 'fixed', month: 10, day: 15, dayCount: 3 }],
  ebisuko: [{ kind: 'fixed', month: 10, day: 20 }],
  inoko: [{ kind: 'firstBranchDay', branch: '亥', from: { kind: 'lunar', month: 10, day: 1 } }],
  tokanya: [{ kind: 'lunar', month: 10, day: 10 }],
  toriNoIchi: [
    { kind: 'everyBranchDay', branch: '酉', within: { kind: 'fixed', month: 11, day: 1, dayCount: 30 } },
  ],
  shichigosan: [{ kind: 'fixed', month: 11, day: 15 }],
  niinamesai: [{ kind: 'fixed', month: 11, day: 23 }],
  shogatsuKotohajime: [{ kind: 'fixed', month: 12, day: 13 }],
  toji: [{ kind: 'solarLongitude', longitudeDeg: 270 }],
  omisoka: [{ kind: 'fixed', month: 12, day: 31 }],
};
