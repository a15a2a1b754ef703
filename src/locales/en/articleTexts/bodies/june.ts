import type { ArticleBodies } from '@/types/articleTexts';

export const june = {
  koromogae: {
    origin: `On the first day of the fourth and tenth lunar months, the Heian court changed its robes and even its furnishings. The samurai of the Edo period did it four times a year, moving on fixed dates between padded, lined and unlined kimono.

Today’s dates, 1 June and 1 October, spread from the official uniforms of the Meiji era. Many schools and workplaces still follow them, with allowances for a long country: summer dress has a shorter season in Hokkaidō and a longer one in Okinawa.`,
    customs: `Take the date as a guide and wait for a dry day, so that you do not pack damp away with the clothes.

1. Wash everything, even if worn only once. Traces of sweat turn yellow and attract moths.
2. Remove dry-cleaning bags and air the clothes in the shade.
3. Wipe the drawers, let them dry and fill them loosely.
4. Lay moth repellent on top, and use only one kind.

In June, keep a cardigan out for chilly rain, {梅雨寒|tsuyuzamu}. In October, keep a short-sleeved shirt.`,
  },
  nyubai: {
    origin: `Before there were forecasts, rice farmers needed a date on which to expect the long rains. This is the almanac’s answer, now fixed as the day when the Sun reaches 80° of longitude. It is separate from the weather service’s announcement, which changes with the year and the region.

The season’s name, {梅雨|tsuyu}, is written “plum rain”. That may be because plums ripen now, or it may be a politer spelling of “mould rain”. Dreary as it is, it fills the paddies and stores up the summer’s water.`,
    customs: `Green plums, {青梅|aoume}, are in the shops for only a few weeks. Syrup is the easiest thing to make.

1. Take equal weights of plums and rock sugar, and a sterilised, dry jar.
2. Wash and dry the plums, and pick out the stalks.
3. Layer them with the sugar, keep the jar cool and shake it daily.
4. After two or three weeks, strain the syrup, bring it to the boil and refrigerate it.

Never eat green plums raw. Clear your gutters and balcony drains before the heavy rain comes.`,
  },
  kajo: {
    origin: `In 848, the story goes, Emperor Ninmyō offered sweets and rice cakes in sixteens to end an epidemic, and renamed the era Kajō, “good omen”. It is one of several accounts, and the true origin is unknown.

The shoguns certainly took the day seriously, covering the great hall of Edo Castle with confections to hand out to their lords. Townspeople spent sixteen coins on treats of their own. The custom faded in modern times, and returned in 1979 as a day for Japanese sweets, {和菓子|wagashi}.`,
    customs: `Call at a traditional confectioner and choose something seasonal, with a wish for a healthy summer.

- Some shops make a special set for this day alone. Ask about a week ahead.
- Sixteen sweets are a lot, so add the one and the six and share seven.
- Look for shapes such as hydrangeas and green plums. Each sweet has a poetic name, {菓銘|kamei}, which the staff will gladly explain.

Eat fresh sweets the same day, with carefully made tea, and look before you bite.`,
  },
  geshi: {
    origin: `At the solstice the Sun climbs highest and stays longest. Tokyo has about fourteen and a half hours of daylight, nearly five more than in midwinter, and Hokkaidō has over fifteen.

Much of it is spent behind rain clouds. Japan has few nationwide midsummer customs, perhaps because everyone was busy planting rice. One local exception is at Futami, in Mie, where the Sun now rises between the Wedded Rocks, {夫婦岩|meoto-iwa}, and worshippers wade into the sea at dawn to greet it.`,
    customs: `See the length of the day for yourself.

- Look up the time of sunset and plan an evening walk.
- If it is fine, measure your shadow at noon. Keep the figure to compare in December.
- Hang reed blinds, {簾|sudare}, and test the air conditioner before the real heat.

Food customs are local: parts of Kansai eat octopus between now and early July. After dark, turn the lights low and enjoy the year’s shortest night.`,
  },
  nagoshi: {
    origin: `On the last day of June, shrines clear away the faults and misfortunes of the past six months. The rite has a twin on the last day of December, and both were once ceremonies of state.

The great ring of grass, {茅の輪|chinowa}, recalls a poor man named Somin Shōrai, who gave a travelling god a bed for the night. His family were told to wear small grass rings at the waist, and the plague passed them by. Some shrines hold the rite by the lunar date, or at the end of July.`,
    customs: `Many shrines put up the ring in late June. The form varies, but a figure of eight is usual.

1. Bow, step through and circle round to the left.
2. Do the same to the right, then to the left again.
3. Step through once more and go on to pray.

If you are given a paper figure, write your name and age on it, brush it over your body, breathe on it and hand it in. Do not pull grass from the ring. In Kyoto, finish with a triangular sweet topped with red beans, {水無月|minazuki}.`,
  },
} satisfies Partial<ArticleBodies>;
