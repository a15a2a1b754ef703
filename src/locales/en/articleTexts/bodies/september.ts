import type { ArticleBodies } from '@/types/articleTexts';

export const september = {
  nihyakutoka: {
    origin: `On the 210th day, counting the start of spring as the first, the rice is flowering and typhoons are on their way. One night’s wind could undo a year’s work, so the almanac marked the day as dangerous. Storms are no likelier on this date than on its neighbours; it is a reminder.

Many villages hold rites to calm the wind, {風祭|kazamatsuri}, and the night dances of Yatsuo, in Toyama, belong to the same season. The first of September, the date of the Great Kantō Earthquake, is also Disaster Prevention Day.`,
    customs: `Go over your emergency supplies while the sky is calm.

- Store food and water for at least three days, allowing three litres a person a day. Use and replace anything near its date.
- Test the torch and radio, and check batteries, emergency toilets and medicines.
- Clear the gutters, and decide where pots and laundry poles will go.
- Open the local hazard map and agree where to meet.

Once a storm has begun, never go out to look at a field or a river.`,
  },
  hakuro: {
    origin: `The nights are now cool enough for dew. It forms best under a clear, still sky, which is why a wet lawn is said to promise a fine day. It is called white for its shine, and white is also autumn’s colour in the Chinese scheme of five elements.

Poets compared dew to jewels and, since it is gone by mid-morning, to life itself. Bush clover, {萩|hagi}, spills over the paths, the silver grass puts out its plumes, and the swallows leave for the south.`,
    customs: `Get up a little early on a clear day and find a grassy path. Crouch facing the low sun to see the drops light up.

## Find the seven flowers of autumn

- Bush clover, kudzu and silver grass, {薄|susuki}, grow on banks and open ground.
- Fringed pink, golden lace, thoroughwort and balloon flower are easier to find in botanical and temple gardens.

Unlike the seven herbs of spring, these are for looking at. Back at home, get out a light quilt for the cooler nights.`,
  },
  choyo: {
    origin: `In Chinese thought odd numbers are yang, and the ninth day of the ninth month doubles the greatest of them. People climbed a hill and drank chrysanthemum wine to escape misfortune and live long.

The Heian court held poetry banquets among the flowers. Ladies covered the blooms overnight with silk floss, {被綿|kisewata}, and wiped their skin with the scented dew to keep age away; Murasaki Shikibu records such a gift in her diary. The lunar date fell in the flowers’ prime. The modern one comes a little early for them.`,
    customs: `Buy chrysanthemums for the vase and edible ones for the table. Never eat a florist’s flowers.

- Float a few petals on cold sake, {菊酒|kikuzake}, or on tea.
- Blanch more petals in water with a dash of vinegar, squeeze them and dress them with stock and soy sauce.
- Cook rice with chestnuts, as country people did on this day.

To try the court custom, lay a wisp of floss on a flower outdoors on the evening of the 8th, and smell it in the morning.`,
  },
  jugoya: {
    origin: `The fifteenth night of the eighth lunar month is the very middle of the old autumn. Moon-viewing parties came from China in the Heian period, when courtiers are said to have admired the reflection in a pond or a wine cup. In the villages it was a harvest thanksgiving, and the offering of new taro gave it the name “taro moon”, {芋名月|imo-meigetsu}.

The night often misses the true full moon by a day or two. Nor does cloud spoil it: poets have a word for enjoying the moon that cannot be seen.`,
    customs: `The Moon rises in the east around sunset, so set a small table by the window while it is light.

1. Knead dumpling flour with water until it is as soft as an earlobe, and roll fifteen balls, {団子|dango}.
2. Boil them until two or three minutes after they float, then cool them in water.
3. Stack them nine, four and two, beside taro and fruit.
4. Add silver grass to stand for ears of rice, and dim the lights.

Eat the offerings afterwards. Dumplings can choke small children, so take care.`,
  },
  autumnHigan: {
    origin: `Day and night are nearly equal again, and red spider lilies appear along the paddies and among the graves. The equinox is a public holiday, set aside by law for honouring ancestors and remembering the dead.

Buddhist teachers often give the middle day to gratitude, and each of the other six to one of the perfections, {六波羅蜜|roku-haramitsu}: generosity, discipline, patience, effort, calm and wisdom. The week is as much for looking at one’s own life as for looking back.`,
    customs: `Visit the family grave, clear the summer’s weeds and offer flowers and incense. The sweet of the week is rice in bean paste, {お萩|ohagi}, said to be named after the bush clover.

1. Cook 150 g of glutinous rice with a little ordinary rice.
2. While it is hot, pound it until half the grains are crushed, and shape about eight balls.
3. Wrap each in sweet bean paste, or roll it in roasted soya flour or sesame.

Eat them the same day. The spider lilies by the path are poisonous, so only look.`,
  },
} satisfies Partial<ArticleBodies>;
