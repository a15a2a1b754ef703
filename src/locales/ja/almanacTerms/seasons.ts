import type { Season, SolarTerm, Zassetsu } from '@/domain/almanac';
import type { Term } from '@/types/term';

import { createTerm } from './createTerm';

export const solarTerms: Record<SolarTerm, Term> = {
  risshun: createTerm('{立春|りっしゅん}'),
  usui: createTerm('{雨水|うすい}'),
  keichitsu: createTerm('{啓蟄|けいちつ}'),
  shunbun: createTerm('{春分|しゅんぶん}'),
  seimei: createTerm('{清明|せいめい}'),
  kokuu: createTerm('{穀雨|こくう}'),
  rikka: createTerm('{立夏|りっか}'),
  shoman: createTerm('{小満|しょうまん}'),
  boshu: createTerm('{芒種|ぼうしゅ}'),
  geshi: createTerm('{夏至|げし}'),
  shousho: createTerm('{小暑|しょうしょ}'),
  taisho: createTerm('{大暑|たいしょ}'),
  risshu: createTerm('{立秋|りっしゅう}'),
  shosho: createTerm('{処暑|しょしょ}'),
  hakuro: createTerm('{白露|はくろ}'),
  shubun: createTerm('{秋分|しゅうぶん}'),
  kanro: createTerm('{寒露|かんろ}'),
  soko: createTerm('{霜降|そうこう}'),
  ritto: createTerm('{立冬|りっとう}'),
  shosetsu: createTerm('{小雪|しょうせつ}'),
  taisetsu: createTerm('{大雪|たいせつ}'),
  toji: createTerm('{冬至|とうじ}'),
  shokan: createTerm('{小寒|しょうかん}'),
  daikan: createTerm('{大寒|だいかん}'),
};

export const seasons: Record<Season, Term> = {
  spring: createTerm('{春|はる}'),
  summer: createTerm('{夏|なつ}'),
  autumn: createTerm('{秋|あき}'),
  winter: createTerm('{冬|ふゆ}'),
};

export const doyo: Record<Season, Term> = {
  spring: createTerm('{春|はる}の{土用|どよう}'),
  summer: createTerm('{夏|なつ}の{土用|どよう}'),
  autumn: createTerm('{秋|あき}の{土用|どよう}'),
  winter: createTerm('{冬|ふゆ}の{土用|どよう}'),
};

export const zassetsu: Record<Zassetsu, Term> = {
  setsubun: createTerm('{節分|せつぶん}'),
  springHigan: createTerm('{春|はる}の{彼岸|ひがん}'),
  hachijuhachiya: createTerm('{八十八夜|はちじゅうはちや}'),
  nyubai: createTerm('{入梅|にゅうばい}'),
  hangesho: createTerm('{半夏生|はんげしょう}'),
  nihyakutoka: createTerm('{二百十日|にひゃくとおか}'),
  autumnHigan: createTerm('{秋|あき}の{彼岸|ひがん}'),
};
