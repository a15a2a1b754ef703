import type { ArticleBodies } from '@/types/articleTexts';

export const march = {
  hinamatsuri: {
    origin: `The third day of the third month was once a day for washing away bad luck at the water’s edge. In Japan, people passed their troubles to a figure of paper or grass, {人形|hitogata}, and let a river take it, as some in Tottori still do.

That rite is thought to have merged with the doll games of children at the Heian court. The dolls grew too fine to float away and were put on show instead. By the Edo period the day had become a celebration of daughters, also called the Peach Festival after the trees then in flower.`,
    customs: `Set out the dolls between the start of spring and late February. The emperor usually sits on your left in Tokyo and on your right in Kyoto.

- Offer peach blossom, rice puffs and diamond-shaped rice cakes, {菱餅|hishimochi}.
- Serve scattered sushi and clam soup. A clam shell fits only its own partner, so it stands for a good marriage.
- Give children alcohol-free amazake in place of white sake.

Putting the dolls away late delays no one’s wedding, whatever people say. Wait for a dry day and dust them first.`,
  },
  keichitsu: {
    origin: `The name of this solar term pictures creatures opening the doors of their winter burrows. “Insects” is too narrow a translation: the old word {虫|mushi} took in frogs, snakes and lizards too, and the characters for them still contain it.

Thunder heard about now is called “insect-rousing thunder”, as if it were knocking for the sleepers. When they really emerge depends on the place and the species. But the soil softens with each shower, and spring arrives from the ground up.`,
    customs: `Follow the creatures’ lead and come out of winter by degrees.

- At midday, look in sunny corners for ladybirds, ants and horsetail shoots. Put back any stone that you lift.
- Clear dead leaves from your pots and get soil ready for sowing.
- Buy butterbur buds, {蕗の薹|fukinotō}. Chop them, fry them at once and stir in miso and mirin for a bittersweet relish.

Some gardens now unwrap the straw mats from their pines. Cold snaps will return, so keep one warm coat out.`,
  },
  springHigan: {
    origin: `Higan is “the other shore”, a Buddhist name for enlightenment as seen from this troubled side of the river. It is also the week centred on each equinox.

The Sun now sets almost due west, where the Pure Land, {浄土|jōdo}, was believed to lie, and people watching it go down thought of their dead. Honouring ancestors in this week is a Japanese development, and one theory traces it to older sun worship. It is a turning point in the weather too: heat and cold, says the proverb, last only until Higan.`,
    customs: `Clean the household altar before the week begins, and visit the grave on any of the seven days. Take flowers, incense, matches and a cloth.

1. Clear the weeds and wash the stone with plain water.
2. Offer flowers and water, light the incense and put your palms together.
3. Make sure that nothing is left burning, and take any food home.

The sweet of the week is rice wrapped in bean paste, {牡丹餅|botamochi}, said to be named after the peony. If the grave is far away, set out a favourite food at home and share some memories.`,
  },
  shanichi: {
    origin: `Twice a year, farmers honoured the deity of their own soil. The day, which came from China, is the one nearest each equinox that bears the earth sign {戊|tsuchinoe}. In spring they prayed before sowing, and in autumn they offered the first ears of rice. In some districts the field deity is said to come down from the hills on the one and go back on the other.

When two such days are equally near, almanacs differ. This one takes the earlier if the equinox falls before noon, and the later otherwise.`,
    customs: `Visit the shrine of the place where you live or were born, and give thanks for the ground under your feet.

- In spring, offer rice or sake and pray for the seeds that you will sow.
- In autumn, offer new rice or the season’s vegetables.
- Some regions leave the soil undisturbed on this day. Skip the gardening and clean your tools.

Customs are very local. Villages in Tokushima gather at a stone pillar, and at Hakozaki Shrine in Fukuoka people take home sand from the beach to purify themselves.`,
  },
  hanami: {
    origin: `Japan’s earliest poets wrote more about plum than cherry. Tastes changed in the Heian period, and a banquet held by Emperor Saga in 812 is among the first cherry viewings on record. Villagers had their own spring picnics, and read the coming harvest in the blossom.

It became everyone’s pleasure in the Edo period, when the shogun Yoshimune had cherries planted at Asukayama and elsewhere. The dates shown here are only a guide, for the lowlands from Kantō to Kyūshū. The season varies each year, and reaches the north in April and May.`,
    customs: `The common cherry peaks about a week after its first flowers open. Watch the forecast from early March and keep two dates free in case of rain.

- Pack a mat, a hot drink, rubbish bags and a blanket.
- Check the park’s rules on food, flames and saving a spot.
- Cherries are easily hurt. Leave the branches alone and sit clear of the roots.

For quiet, go early in the morning. If you miss the peak, find a river and watch the rafts of fallen petals, {花筏|hanaikada}, drift by.`,
  },
} satisfies Partial<ArticleBodies>;
