import type { DayFlag, MinorFlag, Rokuyo } from '@/domain/almanac';
import type { Term } from '@/types/term';

import { createTerm, createTranslatedTerm } from './createTerm';

export const rokuyo: Record<Rokuyo, Term> = {
  taian: createTerm('大安', 'taian', 'Great peace'),
  shakko: createTerm('赤口', 'shakkō', 'Good only at noon'),
  sensho: createTerm('先勝', 'senshō', 'Good in the morning'),
  tomobiki: createTerm('友引', 'tomobiki', 'Drawing friends along'),
  senbu: createTerm('先負', 'senbu', 'Good in the afternoon'),
  butsumetsu: createTerm('仏滅', 'butsumetsu', 'Best spent quietly'),
};

export const flags: Record<DayFlag | MinorFlag, Term> = {
  tenshanichi: createTerm('天赦日', 'tenshanichi', 'Day of heaven’s pardon'),
  ichiryu: createTerm('一粒万倍日', 'ichiryū manbaibi', 'One grain, ten thousandfold', 'Ichiryū'),
  tigerDay: createTranslatedTerm('寅の日', 'tora no hi', 'Tiger day'),
  snakeDay: createTranslatedTerm('巳の日', 'mi no hi', 'Snake day'),
  fujoju: createTerm('不成就日', 'fujōjubi', 'Day to put off new starts', 'Fujōju'),
  sanrinbo: createTerm('三隣亡', 'sanrinbō', 'Day to put off building'),
  tsuchinotoMi: createTerm('己巳の日', 'tsuchinoto-mi no hi', 'Earth Snake day', 'Tsuchinoto-mi'),
  kinoeNe: createTerm('甲子の日', 'kinoe-ne no hi', 'Wood Rat day', 'Kinoe-ne'),
  kishuku: createTerm('鬼宿日', 'kishukunichi', 'Day of the best mansion'),
  daimyo: createTerm('大明日', 'daimyōnichi', 'Day of great light'),
  tenon: createTerm('天恩日', 'ten’onnichi', 'Day of heaven’s favour'),
  boso: createTerm('母倉日', 'bosōnichi', 'Day of a mother’s care'),
  kamiyoshi: createTerm('神吉日', 'kamiyoshinichi', 'Day for shrine visits'),
  jushi: createTerm('受死日', 'jushinichi', 'Day of the black dot'),
  jisshi: createTerm('十死日', 'jisshinichi', 'Day of restraint'),
};
