import type { Choku, Mansion, NineStar } from '@/domain/almanac';
import type { Term } from '@/types/term';

import { createTerm } from './createTerm';

export const choku: Record<Choku, Term> = {
  建: createTerm('{建|たつ}'),
  除: createTerm('{除|のぞく}'),
  満: createTerm('{満|みつ}'),
  平: createTerm('{平|たいら}'),
  定: createTerm('{定|さだん}'),
  執: createTerm('{執|とる}'),
  破: createTerm('{破|やぶる}'),
  危: createTerm('{危|あやぶ}'),
  成: createTerm('{成|なる}'),
  納: createTerm('{納|おさん}'),
  開: createTerm('{開|ひらく}'),
  閉: createTerm('{閉|とづ}'),
};

export const mansions: Record<Mansion, Term> = {
  角: createTerm('{角|かく}'),
  亢: createTerm('{亢|こう}'),
  氐: createTerm('{氐|てい}'),
  房: createTerm('{房|ぼう}'),
  心: createTerm('{心|しん}'),
  尾: createTerm('{尾|び}'),
  箕: createTerm('{箕|き}'),
  斗: createTerm('{斗|と}'),
  牛: createTerm('{牛|ぎゅう}'),
  女: createTerm('{女|じょ}'),
  虚: createTerm('{虚|きょ}'),
  危: createTerm('{危|き}'),
  室: createTerm('{室|しつ}'),
  壁: createTerm('{壁|へき}'),
  奎: createTerm('{奎|けい}'),
  婁: createTerm('{婁|ろう}'),
  胃: createTerm('{胃|い}'),
  昴: createTerm('{昴|ぼう}'),
  畢: createTerm('{畢|ひつ}'),
  觜: createTerm('{觜|し}'),
  参: createTerm('{参|しん}'),
  井: createTerm('{井|せい}'),
  鬼: createTerm('{鬼|き}'),
  柳: createTerm('{柳|りゅう}'),
  星: createTerm('{星|せい}'),
  張: createTerm('{張|ちょう}'),
  翼: createTerm('{翼|よく}'),
  軫: createTerm('{軫|しん}'),
};

export const nineStars: Record<NineStar, Term> = {
  1: createTerm('{一白水星|いっぱくすいせい}'),
  2: createTerm('{二黒土星|じこくどせい}'),
  3: createTerm('{三碧木星|さんぺきもくせい}'),
  4: createTerm('{四緑木星|しろくもくせい}'),
  5: createTerm('{五黄土星|ごおうどせい}'),
  6: createTerm('{六白金星|ろっぱくきんせい}'),
  7: createTerm('{七赤金星|しちせききんせい}'),
  8: createTerm('{八白土星|はっぱくどせい}'),
  9: createTerm('{九紫火星|きゅうしかせい}'),
};
