import type { ArticleHeadings } from '@/types/articleTexts';

import { createTerm } from '../almanacTerms/createTerm';
import { solarTerms, zassetsu } from '../almanacTerms/seasons';

export const headings: ArticleHeadings = {
  shogatsu: {
    title: createTerm('正月', 'shōgatsu', 'New Year'),
    summary: 'Three days to welcome the year’s deity',
  },
  hatsumode: {
    title: createTerm('初詣', 'hatsumōde', 'First shrine visit'),
    summary: 'The year’s first prayer at a shrine or temple',
  },
  kanNoIri: {
    title: createTerm('寒の入り', 'kan no iri', 'Start of the cold'),
    summary: 'The coldest weeks of the year begin',
  },
  nanakusa: {
    title: createTerm('七草', 'nanakusa', 'Seven herbs'),
    summary: 'A bowl of green porridge for a healthy year',
  },
  kagamibiraki: {
    title: createTerm('鏡開き', 'kagami-biraki', 'Opening the rice cakes'),
    summary: 'The New Year offering is shared out',
  },
  koshogatsu: {
    title: createTerm('小正月', 'koshōgatsu', 'Little New Year'),
    summary: 'Red bean porridge and bonfires end the season',
  },
  kyushogatsu: {
    title: createTerm('旧正月', 'kyūshōgatsu', 'Lunar New Year'),
    summary: 'The year begins again, by the moon',
  },
  setsubun: { title: zassetsu.setsubun, summary: 'Throw beans to drive out the demons' },
  risshun: { title: solarTerms.risshun, summary: 'The almanac’s year begins' },
  hatsuuma: {
    title: createTerm('初午', 'hatsuuma', 'First Day of the Horse'),
    summary: 'The festival of Inari, deity of rice',
  },
  hariKuyo: {
    title: createTerm('針供養', 'hari-kuyō', 'Memorial for needles'),
    summary: 'Worn needles are thanked and laid to rest',
  },
  hinamatsuri: {
    title: createTerm('雛祭り', 'hinamatsuri', 'Doll Festival'),
    summary: 'Dolls and peach blossom for a girl’s future',
  },
  keichitsu: { title: solarTerms.keichitsu, summary: 'Small creatures stir underground' },
  springHigan: { title: zassetsu.springHigan, summary: 'Seven days for visiting family graves' },
  shanichi: {
    title: createTerm('社日', 'shanichi', 'Day of the land’s deity'),
    summary: 'A prayer in spring, thanks in autumn',
  },
  hanami: {
    title: createTerm('花見', 'hanami', 'Blossom viewing'),
    summary: 'Gathering under the cherry trees',
  },
  seimei: { title: solarTerms.seimei, summary: 'Fresh light, and Okinawa’s family picnics' },
  hanamatsuri: {
    title: createTerm('花祭り', 'hanamatsuri', 'The Buddha’s birthday'),
    summary: 'Flowers and sweet tea at the temple',
  },
  jusanMairi: {
    title: createTerm('十三参り', 'jūsan-mairi', 'Temple visit at thirteen'),
    summary: 'Children ask for the gift of wisdom',
  },
  hachijuhachiya: { title: zassetsu.hachijuhachiya, summary: 'Time to pick new tea and sow seeds' },
  tango: {
    title: createTerm('端午の節句', 'tango no sekku', 'Children’s Day'),
    summary: 'Carp streamers and a sweet flag bath',
  },
  aoiMatsuri: {
    title: createTerm('葵祭', 'aoi matsuri', 'Kyoto’s Aoi Festival', 'Aoi Matsuri'),
    summary: 'A courtly procession through fresh green',
  },
  koromogae: {
    title: createTerm('衣替え', 'koromogae', 'Change of wardrobe'),
    summary: 'Clothes change over with the season',
  },
  nyubai: { title: zassetsu.nyubai, summary: 'The plums ripen and the rains set in' },
  kajo: {
    title: createTerm('嘉祥', 'kajō', 'Day of sweets'),
    summary: 'Eat something sweet to keep illness away',
  },
  geshi: { title: solarTerms.geshi, summary: 'The longest day of the year' },
  nagoshi: {
    title: createTerm('夏越の祓', 'nagoshi no harae', 'Midyear purification'),
    summary: 'Step through the grass ring and start afresh',
  },
  hangesho: { title: zassetsu.hangesho, summary: 'A rest once the paddies are planted' },
  tanabata: {
    title: createTerm('七夕', 'tanabata', 'Star Festival'),
    summary: 'Wishes tied to bamboo under the stars',
  },
  chugen: {
    title: createTerm('中元', 'chūgen', 'Midsummer gifts'),
    summary: 'Thanks for half a year of kindness',
  },
  doyoNoUshi: {
    title: createTerm('土用の丑の日', 'doyō no ushi no hi', 'Midsummer Day of the Ox'),
    summary: 'Eel and other foods to outlast the heat',
  },
  taisho: { title: solarTerms.taisho, summary: 'The hottest days of the year' },
  risshu: { title: solarTerms.risshu, summary: 'The first hint of autumn, in full heat' },
  obon: {
    title: createTerm('お盆', 'obon', 'Festival of the ancestors'),
    summary: 'A small fire welcomes the ancestors home',
  },
  okuribi: {
    title: createTerm('送り火', 'okuribi', 'Farewell fires'),
    summary: 'Lighting the ancestors’ way back',
  },
  shosho: { title: solarTerms.shosho, summary: 'Summer begins to loosen its hold' },
  nihyakutoka: { title: zassetsu.nihyakutoka, summary: 'Prepare for the season of storms' },
  hakuro: { title: solarTerms.hakuro, summary: 'Morning dew shines on the grass' },
  choyo: {
    title: createTerm('重陽の節句', 'chōyō no sekku', 'Chrysanthemum Festival'),
    summary: 'Chrysanthemums for a long life',
  },
  jugoya: {
    title: createTerm('十五夜', 'jūgoya', 'Harvest moon'),
    summary: 'An evening with the mid-autumn moon',
  },
  autumnHigan: { title: zassetsu.autumnHigan, summary: 'A week to remember those who have gone' },
  kanro: { title: solarTerms.kanro, summary: 'Clear skies and lengthening nights' },
  jusanya: {
    title: createTerm('十三夜', 'jūsan’ya', 'The later moon'),
    summary: 'A second viewing, just short of full',
  },
  kannamesai: {
    title: createTerm('神嘗祭', 'kannamesai', 'First rice at Ise'),
    summary: 'The first ears go to the sun goddess',
  },
  ebisuko: {
    title: createTerm('恵比寿講', 'ebisu-kō', 'Feast of Ebisu'),
    summary: 'Thanks to the god who stays at home',
  },
  inoko: {
    title: createTerm('亥の子', 'inoko', 'Day of the young boar'),
    summary: 'Rice cakes, and the winter’s first fire',
  },
  tokanya: {
    title: createTerm('十日夜', 'tōkanya', 'The tenth night'),
    summary: 'Seeing the field deity back to the hills',
  },
  toriNoIchi: {
    title: createTerm('酉の市', 'tori no ichi', 'Rooster Day fair'),
    summary: 'Rake in good fortune for the coming year',
  },
  shichigosan: {
    title: createTerm('七五三', 'shichi-go-san', 'Seven, five, three'),
    summary: 'Giving thanks for growing children',
  },
  niinamesai: {
    title: createTerm('新嘗祭', 'niinamesai', 'Harvest thanksgiving'),
    summary: 'The new rice is offered and tasted',
  },
  shogatsuKotohajime: {
    title: createTerm('正月事始め', 'shōgatsu kotohajime', 'New Year preparations'),
    summary: 'Sweep the house and begin to get ready',
  },
  toji: { title: solarTerms.toji, summary: 'A yuzu bath on the longest night' },
  omisoka: {
    title: createTerm('大晦日', 'ōmisoka', 'New Year’s Eve'),
    summary: 'Noodles and temple bells close the year',
  },
};
