import type { ArticleBodies } from '@/types/articleTexts';

export const august = {
  risshu: {
    origin: `Midway between the solstice and the equinox, in the fiercest heat, the almanac declares autumn. Whatever has reached its height has begun to decline, and from then on the weather is called “lingering heat”, {残暑|zansho}, however hot it gets.

The autumn poems of the Kokinshū, an anthology of the tenth century, open with one written on this day. Nothing that he can see tells him that autumn has come, says Fujiwara no Toshiyuki, and then he is startled by the sound of the wind.`,
    customs: `From this day, a summer postcard becomes a late-summer greeting, {残暑見舞い|zansho mimai}. Send it to arrive by the end of August.

1. Open, in larger writing, with your sympathy for the lingering heat.
2. Ask after the reader and add a line of your own news.
3. Wish them good health, and write “late summer” in place of the date.

Walk to the postbox when the Sun is low, and look for one sign of autumn on the way: an evening cicada, perhaps, or a thin, high cloud.`,
  },
  obon: {
    origin: `For a few days each summer, the dead come home. The festival’s Buddhist story tells of a disciple, Mokuren, who saw his late mother suffering among the hungry ghosts and freed her by feeding the monks on the fifteenth of the seventh month. In Japan it is thought to have blended with older ways of honouring ancestors.

Since the calendar changed in the Meiji era, most regions have kept Obon in August. Parts of Tokyo and Yokohama hold it in July, and Okinawa and Amami follow the lunar date.`,
    customs: `Clean the altar and the grave, and get out the lanterns, by the 12th.

1. On the morning of the 13th, set out flowers, fruit and noodles.
2. Give a cucumber and an aubergine stick legs: a horse to bring the ancestors quickly, and an ox to take them back slowly.
3. At dusk, light a welcoming fire, {迎え火|mukaebi}, of hemp stalks in a dish by the door. In a flat, use a battery lantern.

Offer water and meals daily until the 16th. Practice varies by region and school; Shin Buddhists usually light no fire.`,
  },
  okuribi: {
    origin: `When Obon ends, fires are lit so that the ancestors will not lose their way. They may be a handful of stalks at a doorway, lanterns set adrift on a river, or a whole hillside.

The most famous fires burn above Kyoto on the night of 16 August. First comes the character for “great”, {大|dai}, then two for the Buddha’s teaching, a boat, a second “great” and a shrine gate. Their origin is disputed, but they were being lit by the early Edo period. When they fade, summer is nearly over.`,
    customs: `Light the fire at dusk, where you lit the welcoming one. Some regions do so on the 15th, or in July.

1. Offer a last meal or some dumplings, and say goodbye together.
2. With a bucket of water at hand, burn a few hemp stalks in an earthenware dish, {焙烙|hōroku}.
3. Stay until they have burnt out, then douse the ash.

In a flat or on a windy day, say goodbye by switching off a lantern instead. Clear the altar by the next day. Share the offerings that are still fresh, and float nothing down the river.`,
  },
  shosho: {
    origin: `The name of this solar term means that the heat comes to a stop. Midday may not feel like it, but dusk falls earlier, crickets start up in the grass, and the ears of rice are growing heavy.

Around Kyoto and Osaka it is the time of {地蔵盆|jizō-bon}, a neighbourhood festival for Jizō, the guardian of children. His street-corner statues are washed and hung with lanterns, and children play and eat sweets in front of them in the last days of the holidays.`,
    customs: `Summer’s tiredness tends to show now. Ease back into an autumn routine.

- Add a hot soup to meals, and enjoy the first pears, grapes and figs.
- Take a warm bath in place of a shower, and go to bed earlier.
- Wash the sun hats and cotton kimono, {浴衣|yukata}, that you have finished with, and dry them well before storing.

After sunset, open a window and listen for insects. The days are still hot, so keep cool and keep drinking water.`,
  },
} satisfies Partial<ArticleBodies>;
