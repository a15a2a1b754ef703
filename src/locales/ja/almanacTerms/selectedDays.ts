import type { DayFlag, MinorFlag, Rokuyo } from '@/domain/almanac';
import type { Term } from '@/types/term';

import { createTerm } from './createTerm';

export const rokuyo: Record<Rokuyo, Term> = {
  taian: createTerm('{大安|たいあん}'),
  shakko: createTerm('{赤口|しゃっこう}'),
  sensho: createTerm('{先勝|せんしょう}'),
  tomobiki: createTerm('{友引|ともびき}'),
  senbu: createTerm('{先負|せんぶ}'),
  butsumetsu: createTerm('{仏滅|ぶつめつ}'),
};

export const flags: Record<DayFlag | MinorFlag, Term> = {
  tenshanichi: createTerm('{天赦日|てんしゃにち}'),
  ichiryu: createTerm('{一粒万倍日|いちりゅうまんばいび}'),
  tigerDay: createTerm('{寅|とら}の{日|ひ}'),
  snakeDay: createTerm('{巳|み}の{日|ひ}'),
  fujoju: createTerm('{不成就日|ふじょうじゅび}'),
  sanrinbo: createTerm('{三隣亡|さんりんぼう}'),
  tsuchinotoMi: createTerm('{己巳|つちのとみ}の{日|ひ}'),
  kinoeNe: createTerm('{甲子|きのえね}の{日|ひ}'),
  kishuku: createTerm('{鬼宿日|きしゅくにち}'),
  daimyo: createTerm('{大明日|だいみょうにち}'),
  tenon: createTerm('{天恩日|てんおんにち}'),
  boso: createTerm('{母倉日|ぼそうにち}'),
  kamiyoshi: createTerm('{神吉日|かみよしにち}'),
  jushi: createTerm('{受死日|じゅしにち}'),
  jisshi: createTerm('{十死日|じっしにち}'),
};
