import type { Era, LunarDate, MonthName, MoonPhase } from '@/domain/almanac';
import type { Term } from '@/types/term';

import { createTerm, createTranslatedTerm } from './createTerm';

export function getLunarDateTerm({ lunarMonth, lunarDay, isLeapMonth }: LunarDate): Term {
  const label = `${isLeapMonth ? 'Leap month' : 'Month'} ${lunarMonth}, day ${lunarDay}`;
  return { ruby: label, label };
}

export const monthNames: Record<MonthName, Term> = {
  mutsuki: createTerm('睦月', 'mutsuki', 'Month of gathering'),
  kisaragi: createTerm('如月', 'kisaragi', 'Month of extra layers'),
  yayoi: createTerm('弥生', 'yayoi', 'Month of new growth'),
  uzuki: createTerm('卯月', 'uzuki', 'Month of deutzia'),
  satsuki: createTerm('皐月', 'satsuki', 'Month of rice seedlings'),
  minazuki: createTerm('水無月', 'minazuki', 'Month of water'),
  fumizuki: createTerm('文月', 'fumizuki', 'Month of letters'),
  hazuki: createTerm('葉月', 'hazuki', 'Month of leaves'),
  nagatsuki: createTerm('長月', 'nagatsuki', 'Month of long nights'),
  kannazuki: createTerm('神無月', 'kannazuki', 'Month of the gods'),
  shimotsuki: createTerm('霜月', 'shimotsuki', 'Month of frost'),
  shiwasu: createTerm('師走', 'shiwasu', 'Month of hurrying priests'),
};

export const eras: Record<Era, Term> = {
  meiji: createTerm('明治', 'Meiji', 'Era from 1868'),
  taisho: createTerm('大正', 'Taishō', 'Era from 1912'),
  showa: createTerm('昭和', 'Shōwa', 'Era from 1926'),
  heisei: createTerm('平成', 'Heisei', 'Era from 1989'),
  reiwa: createTerm('令和', 'Reiwa', 'Era from 2019'),
};

export const moonPhases: Record<MoonPhase, Term> = {
  newMoon: createTranslatedTerm('新月', 'shingetsu', 'New moon'),
  waxingCrescent: { ruby: 'Waxing crescent', label: 'Waxing crescent' },
  firstQuarter: createTranslatedTerm('上弦', 'jōgen', 'First quarter'),
  waxingGibbous: { ruby: 'Waxing gibbous', label: 'Waxing gibbous' },
  fullMoon: createTranslatedTerm('満月', 'mangetsu', 'Full moon'),
  waningGibbous: { ruby: 'Waning gibbous', label: 'Waning gibbous' },
  lastQuarter: createTranslatedTerm('下弦', 'kagen', 'Last quarter'),
  waningCrescent: { ruby: 'Waning crescent', label: 'Waning crescent' },
};
