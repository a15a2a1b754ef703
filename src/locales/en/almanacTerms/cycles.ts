import type { Choku, Mansion, NineStar } from '@/domain/almanac';
import type { Term } from '@/types/term';

import { createTerm } from './createTerm';

export const choku: Record<Choku, Term> = {
  建: createTerm('建', 'tatsu', 'Establish'),
  除: createTerm('除', 'nozoku', 'Remove'),
  満: createTerm('満', 'mitsu', 'Fill'),
  平: createTerm('平', 'taira', 'Level'),
  定: createTerm('定', 'sadan', 'Settle'),
  執: createTerm('執', 'toru', 'Take hold'),
  破: createTerm('破', 'yaburu', 'Break through'),
  危: createTerm('危', 'ayabu', 'Take care'),
  成: createTerm('成', 'naru', 'Complete'),
  納: createTerm('納', 'osan', 'Gather in'),
  開: createTerm('開', 'hiraku', 'Open'),
  閉: createTerm('閉', 'tozu', 'Close'),
};

export const mansions: Record<Mansion, Term> = {
  角: createTerm('角', 'kaku', 'Horn'),
  亢: createTerm('亢', 'kō', 'Neck'),
  氐: createTerm('氐', 'tei', 'Root'),
  房: createTerm('房', 'bō', 'Room'),
  心: createTerm('心', 'shin', 'Heart'),
  尾: createTerm('尾', 'bi', 'Tail'),
  箕: createTerm('箕', 'ki', 'Winnowing Basket'),
  斗: createTerm('斗', 'to', 'Dipper'),
  牛: createTerm('牛', 'gyū', 'Ox'),
  女: createTerm('女', 'jo', 'Maiden'),
  虚: createTerm('虚', 'kyo', 'Emptiness'),
  危: createTerm('危', 'ki', 'Rooftop'),
  室: createTerm('室', 'shitsu', 'House'),
  壁: createTerm('壁', 'heki', 'Wall'),
  奎: createTerm('奎', 'kei', 'Stride'),
  婁: createTerm('婁', 'rō', 'Bond'),
  胃: createTerm('胃', 'i', 'Stomach'),
  昴: createTerm('昴', 'bō', 'Pleiades'),
  畢: createTerm('畢', 'hitsu', 'Net'),
  觜: createTerm('觜', 'shi', 'Beak'),
  参: createTerm('参', 'shin', 'Three Stars'),
  井: createTerm('井', 'sei', 'Well'),
  鬼: createTerm('鬼', 'ki', 'Spirit'),
  柳: createTerm('柳', 'ryū', 'Willow'),
  星: createTerm('星', 'sei', 'Star'),
  張: createTerm('張', 'chō', 'Spread Net'),
  翼: createTerm('翼', 'yoku', 'Wings'),
  軫: createTerm('軫', 'shin', 'Chariot'),
};

export const nineStars: Record<NineStar, Term> = {
  1: createTerm('一白水星', 'ippaku suisei', 'One White Water', '1 White'),
  2: createTerm('二黒土星', 'jikoku dosei', 'Two Black Earth', '2 Black'),
  3: createTerm('三碧木星', 'sanpeki mokusei', 'Three Jade Wood', '3 Jade'),
  4: createTerm('四緑木星', 'shiroku mokusei', 'Four Green Wood', '4 Green'),
  5: createTerm('五黄土星', 'goō dosei', 'Five Yellow Earth', '5 Yellow'),
  6: createTerm('六白金星', 'roppaku kinsei', 'Six White Metal', '6 White'),
  7: createTerm('七赤金星', 'shichiseki kinsei', 'Seven Red Metal', '7 Red'),
  8: createTerm('八白土星', 'happaku dosei', 'Eight White Earth', '8 White'),
  9: createTerm('九紫火星', 'kyūshi kasei', 'Nine Purple Fire', '9 Purple'),
};
