import type { Microseason } from '@/domain/almanac';
import { getCyclicItem } from '@/domain/cycle';
import type { Term } from '@/types/term';

import { createTerm } from './createTerm';

/** Indexed by `Microseason`, with the names of the 略本暦 of 1874. */
const MICROSEASONS: readonly Term[] = [
  // risshun
  createTerm('{東風解凍|はるかぜこおりをとく}'),
  createTerm('{黄鶯睍睆|うぐいすなく}'),
  createTerm('{魚上氷|うおこおりをいずる}'),
  // usui
  createTerm('{土脉潤起|つちのしょううるおいおこる}'),
  createTerm('{霞始靆|かすみはじめてたなびく}'),
  createTerm('{草木萌動|そうもくめばえいずる}'),
  // keichitsu
  createTerm('{蟄虫啓戸|すごもりむしとをひらく}'),
  createTerm('{桃始笑|ももはじめてさく}'),
  createTerm('{菜虫化蝶|なむしちょうとなる}'),
  // shunbun
  createTerm('{雀始巣|すずめはじめてすくう}'),
  createTerm('{桜始開|さくらはじめてひらく}'),
  createTerm('{雷乃発声|かみなりすなわちこえをはっす}'),
  // seimei
  createTerm('{玄鳥至|つばめきたる}'),
  createTerm('{鴻雁北|こうがんかえる}'),
  createTerm('{虹始見|にじはじめてあらわる}'),
  // kokuu
  createTerm('{葭始生|あしはじめてしょうず}'),
  createTerm('{霜止出苗|しもやみてなえいずる}'),
  createTerm('{牡丹華|ぼたんはなさく}'),
  // rikka
  createTerm('{蛙始鳴|かわずはじめてなく}'),
  createTerm('{蚯蚓出|みみずいずる}'),
  createTerm('{竹笋生|たけのこしょうず}'),
  // shoman
  createTerm('{蚕起食桑|かいこおきてくわをはむ}'),
  createTerm('{紅花栄|べにばなさかう}'),
  createTerm('{麦秋至|むぎのときいたる}'),
  // boshu
  createTerm('{螳螂生|かまきりしょうず}'),
  createTerm('{腐草為蛍|くされたるくさほたるとなる}'),
  createTerm('{梅子黄|うめのみきばむ}'),
  // geshi
  createTerm('{乃東枯|なつかれくさかるる}'),
  createTerm('{菖蒲華|あやめはなさく}'),
  createTerm('{半夏生|はんげしょうず}'),
  // shousho
  createTerm('{温風至|あつかぜいたる}'),
  createTerm('{蓮始開|はすはじめてひらく}'),
  createTerm('{鷹乃学習|たかすなわちわざをならう}'),
  // taisho
  createTerm('{桐始結花|きりはじめてはなをむすぶ}'),
  createTerm('{土潤溽暑|つちうるおうてむしあつし}'),
  createTerm('{大雨時行|たいうときどきふる}'),
  // risshu
  createTerm('{涼風至|すずかぜいたる}'),
  createTerm('{寒蝉鳴|ひぐらしなく}'),
  createTerm('{蒙霧升降|ふかききりまとう}'),
  // shosho
  createTerm('{綿柎開|わたのはなしべひらく}'),
  createTerm('{天地始粛|てんちはじめてさむし}'),
  createTerm('{禾乃登|こくものすなわちみのる}'),
  // hakuro
  createTerm('{草露白|くさのつゆしろし}'),
  createTerm('{鶺鴒鳴|せきれいなく}'),
  createTerm('{玄鳥去|つばめさる}'),
  // shubun
  createTerm('{雷乃収声|かみなりすなわちこえをおさむ}'),
  createTerm('{蟄虫坏戸|むしかくれてとをふさぐ}'),
  createTerm('{水始涸|みずはじめてかるる}'),
  // kanro
  createTerm('{鴻雁来|こうがんきたる}'),
  createTerm('{菊花開|きくのはなひらく}'),
  createTerm('{蟋蟀在戸|きりぎりすとにあり}'),
  // soko
  createTerm('{霜始降|しもはじめてふる}'),
  createTerm('{霎時施|こさめときどきふる}'),
  createTerm('{楓蔦黄|もみじつたきばむ}'),
  // ritto
  createTerm('{山茶始開|つばきはじめてひらく}'),
  createTerm('{地始凍|ちはじめてこおる}'),
  createTerm('{金盞香|きんせんかさく}'),
  // shosetsu
  createTerm('{虹蔵不見|にじかくれてみえず}'),
  createTerm('{朔風払葉|きたかぜこのはをはらう}'),
  createTerm('{橘始黄|たちばなはじめてきばむ}'),
  // taisetsu
  createTerm('{閉塞成冬|そらさむくふゆとなる}'),
  createTerm('{熊蟄穴|くまあなにこもる}'),
  createTerm('{鱖魚群|さけのうおむらがる}'),
  // toji
  createTerm('{乃東生|なつかれくさしょうず}'),
  createTerm('{麋角解|さわしかのつのおつる}'),
  createTerm('{雪下出麦|ゆきわたりてむぎのびる}'),
  // shokan
  createTerm('{芹乃栄|せりすなわちさかう}'),
  createTerm('{水泉動|しみずあたたかをふくむ}'),
  createTerm('{雉始雊|きじはじめてなく}'),
  // daikan
  createTerm('{款冬華|ふきのはなさく}'),
  createTerm('{水沢腹堅|さわみずこおりつめる}'),
  createTerm('{鶏始乳|にわとりはじめてとやにつく}'),
];

export function getMicroseasonTerm(microseason: Microseason): Term {
  return getCyclicItem(MICROSEASONS, microseason);
}
