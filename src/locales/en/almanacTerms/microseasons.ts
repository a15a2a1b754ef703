import type { Microseason } from '@/domain/almanac';
import { getCyclicItem } from '@/domain/cycle';
import type { Term } from '@/types/term';

import { createTranslatedTerm } from './createTerm';

/** Indexed by `Microseason`, with the names of the 略本暦 of 1874. */
const MICROSEASONS: readonly Term[] = [
  // risshun
  createTranslatedTerm('東風解凍', 'harukaze kōri o toku', 'Spring wind thaws the ice'),
  createTranslatedTerm('黄鶯睍睆', 'uguisu naku', 'Bush warblers sing'),
  createTranslatedTerm('魚上氷', 'uo kōri o izuru', 'Fish rise through the ice'),
  // usui
  createTranslatedTerm('土脉潤起', 'tsuchi no shō uruoi okoru', 'Rain softens the soil'),
  createTranslatedTerm('霞始靆', 'kasumi hajimete tanabiku', 'Haze begins to drift'),
  createTranslatedTerm('草木萌動', 'sōmoku mebae izuru', 'Grass and trees bud'),
  // keichitsu
  createTranslatedTerm('蟄虫啓戸', 'sugomori mushi to o hiraku', 'Insects open their doors'),
  createTranslatedTerm('桃始笑', 'momo hajimete saku', 'Peach trees blossom'),
  createTranslatedTerm('菜虫化蝶', 'namushi chō to naru', 'Caterpillars take wing'),
  // shunbun
  createTranslatedTerm('雀始巣', 'suzume hajimete sukuu', 'Sparrows begin to nest'),
  createTranslatedTerm('桜始開', 'sakura hajimete hiraku', 'Cherry blossom opens'),
  createTranslatedTerm('雷乃発声', 'kaminari sunawachi koe o hassu', 'Thunder finds its voice'),
  // seimei
  createTranslatedTerm('玄鳥至', 'tsubame kitaru', 'Swallows arrive'),
  createTranslatedTerm('鴻雁北', 'kōgan kaeru', 'Wild geese head north'),
  createTranslatedTerm('虹始見', 'niji hajimete arawaru', 'The first rainbow appears'),
  // kokuu
  createTranslatedTerm('葭始生', 'ashi hajimete shōzu', 'Reeds begin to sprout'),
  createTranslatedTerm('霜止出苗', 'shimo yamite nae izuru', 'Frost ends, seedlings rise'),
  createTranslatedTerm('牡丹華', 'botan hana saku', 'Tree peonies flower'),
  // rikka
  createTranslatedTerm('蛙始鳴', 'kawazu hajimete naku', 'Frogs begin to call'),
  createTranslatedTerm('蚯蚓出', 'mimizu izuru', 'Earthworms come up'),
  createTranslatedTerm('竹笋生', 'takenoko shōzu', 'Bamboo shoots appear'),
  // shoman
  createTranslatedTerm('蚕起食桑', 'kaiko okite kuwa o hamu', 'Silkworms wake and feed'),
  createTranslatedTerm('紅花栄', 'benibana sakau', 'Safflowers flourish'),
  createTranslatedTerm('麦秋至', 'mugi no toki itaru', 'The wheat harvest comes'),
  // boshu
  createTranslatedTerm('螳螂生', 'kamakiri shōzu', 'Mantises hatch'),
  createTranslatedTerm('腐草為蛍', 'kusaretaru kusa hotaru to naru', 'Old grass turns to fireflies'),
  createTranslatedTerm('梅子黄', 'ume no mi kibamu', 'Plums ripen to yellow'),
  // geshi
  createTranslatedTerm('乃東枯', 'natsukarekusa karuru', 'Self-heal fades'),
  createTranslatedTerm('菖蒲華', 'ayame hana saku', 'Irises flower'),
  createTranslatedTerm('半夏生', 'hange shōzu', 'Crow-dipper comes up'),
  // shousho
  createTranslatedTerm('温風至', 'atsukaze itaru', 'Hot winds arrive'),
  createTranslatedTerm('蓮始開', 'hasu hajimete hiraku', 'Lotuses begin to open'),
  createTranslatedTerm('鷹乃学習', 'taka sunawachi waza o narau', 'Young hawks learn to fly'),
  // taisho
  createTranslatedTerm('桐始結花', 'kiri hajimete hana o musubu', 'Paulownias set seed'),
  createTranslatedTerm('土潤溽暑', 'tsuchi uruōte mushiatsushi', 'Damp earth, sultry air'),
  createTranslatedTerm('大雨時行', 'taiu tokidoki furu', 'Downpours come and go'),
  // risshu
  createTranslatedTerm('涼風至', 'suzukaze itaru', 'Cool breezes arrive'),
  createTranslatedTerm('寒蝉鳴', 'higurashi naku', 'Evening cicadas call'),
  createTranslatedTerm('蒙霧升降', 'fukaki kiri matō', 'Deep fog gathers'),
  // shosho
  createTranslatedTerm('綿柎開', 'wata no hanashibe hiraku', 'Cotton bolls open'),
  createTranslatedTerm('天地始粛', 'tenchi hajimete samushi', 'Sky and earth begin to cool'),
  createTranslatedTerm('禾乃登', 'kokumono sunawachi minoru', 'The grain ripens'),
  // hakuro
  createTranslatedTerm('草露白', 'kusa no tsuyu shiroshi', 'Dew whitens the grass'),
  createTranslatedTerm('鶺鴒鳴', 'sekirei naku', 'Wagtails call'),
  createTranslatedTerm('玄鳥去', 'tsubame saru', 'Swallows depart'),
  // shubun
  createTranslatedTerm('雷乃収声', 'kaminari sunawachi koe o osamu', 'Thunder falls silent'),
  createTranslatedTerm('蟄虫坏戸', 'mushi kakurete to o fusagu', 'Insects close their doors'),
  createTranslatedTerm('水始涸', 'mizu hajimete karuru', 'The paddies are drained'),
  // kanro
  createTranslatedTerm('鴻雁来', 'kōgan kitaru', 'Wild geese arrive'),
  createTranslatedTerm('菊花開', 'kiku no hana hiraku', 'Chrysanthemums open'),
  createTranslatedTerm('蟋蟀在戸', 'kirigirisu to ni ari', 'Crickets at the door'),
  // soko
  createTranslatedTerm('霜始降', 'shimo hajimete furu', 'The first frost falls'),
  createTranslatedTerm('霎時施', 'kosame tokidoki furu', 'Light showers pass'),
  createTranslatedTerm('楓蔦黄', 'momiji tsuta kibamu', 'Maple and ivy turn'),
  // ritto
  createTranslatedTerm('山茶始開', 'tsubaki hajimete hiraku', 'Sasanqua camellias open'),
  createTranslatedTerm('地始凍', 'chi hajimete kōru', 'The ground begins to freeze'),
  createTranslatedTerm('金盞香', 'kinsenka saku', 'Narcissus scents the air'),
  // shosetsu
  createTranslatedTerm('虹蔵不見', 'niji kakurete miezu', 'Rainbows are seen no more'),
  createTranslatedTerm('朔風払葉', 'kitakaze konoha o harau', 'North wind strips the leaves'),
  createTranslatedTerm('橘始黄', 'tachibana hajimete kibamu', 'Wild citrus turns yellow'),
  // taisetsu
  createTranslatedTerm('閉塞成冬', 'sora samuku fuyu to naru', 'Skies close, winter comes'),
  createTranslatedTerm('熊蟄穴', 'kuma ana ni komoru', 'Bears take to their dens'),
  createTranslatedTerm('鱖魚群', 'sake no uo muragaru', 'Salmon crowd the rivers'),
  // toji
  createTranslatedTerm('乃東生', 'natsukarekusa shōzu', 'Self-heal comes up'),
  createTranslatedTerm('麋角解', 'sawashika no tsuno otsuru', 'Great deer drop their antlers'),
  createTranslatedTerm('雪下出麦', 'yuki watarite mugi nobiru', 'Wheat grows under the snow'),
  // shokan
  createTranslatedTerm('芹乃栄', 'seri sunawachi sakau', 'Water parsley thrives'),
  createTranslatedTerm('水泉動', 'shimizu atataka o fukumu', 'Springs stir underground'),
  createTranslatedTerm('雉始雊', 'kiji hajimete naku', 'Pheasants begin to call'),
  // daikan
  createTranslatedTerm('款冬華', 'fuki no hana saku', 'Butterbur buds appear'),
  createTranslatedTerm('水沢腹堅', 'sawamizu kōri tsumeru', 'Streams freeze hard'),
  createTranslatedTerm('鶏始乳', 'niwatori hajimete toya ni tsuku', 'Hens begin to lay'),
];

export function getMicroseasonTerm(microseason: Microseason): Term {
  return getCyclicItem(MICROSEASONS, microseason);
}
