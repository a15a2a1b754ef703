import type { Era, LunarDate, MonthName, MoonPhase } from '@/domain/almanac';
import type { Term } from '@/types/term';

import { createTerm } from './createTerm';

export function getLunarDateTerm({ lunarMonth, lunarDay, isLeapMonth }: LunarDate): Term {
  return createTerm(`${isLeapMonth ? '{閏|うるう}' : ''}${lunarMonth}月${lunarDay}日`);
}

export const monthNames: Record<MonthName, Term> = {
  mutsuki: createTerm('{睦月|むつき}'),
  kisaragi: createTerm('{如月|きさらぎ}'),
  yayoi: createTerm('{弥生|やよい}'),
  uzuki: createTerm('{卯月|うづき}'),
  satsuki: createTerm('{皐月|さつき}'),
  minazuki: createTerm('{水無月|みなづき}'),
  fumizuki: createTerm('{文月|ふみづき}'),
  hazuki: createTerm('{葉月|はづき}'),
  nagatsuki: createTerm('{長月|ながつき}'),
  kannazuki: createTerm('{神無月|かんなづき}'),
  shimotsuki: createTerm('{霜月|しもつき}'),
  shiwasu: createTerm('{師走|しわす}'),
};

export const eras: Record<Era, Term> = {
  meiji: createTerm('{明治|めいじ}'),
  taisho: createTerm('{大正|たいしょう}'),
  showa: createTerm('{昭和|しょうわ}'),
  heisei: createTerm('{平成|へいせい}'),
  reiwa: createTerm('{令和|れいわ}'),
};

export const moonPhases: Record<MoonPhase, Term> = {
  newMoon: createTerm('{新月|しんげつ}'),
  waxingCrescent: createTerm('{上弦|じょうげん}へ向かう月'),
  firstQuarter: createTerm('{上弦|じょうげん}'),
  waxingGibbous: createTerm('{満月|まんげつ}へ向かう月'),
  fullMoon: createTerm('{満月|まんげつ}'),
  waningGibbous: createTerm('{下弦|かげん}へ向かう月'),
  lastQuarter: createTerm('{下弦|かげん}'),
  waningCrescent: createTerm('{新月|しんげつ}へ向かう月'),
};
