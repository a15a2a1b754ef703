import type { ArticleBodies } from '@/types/articleTexts';

export const april = {
  seimei: {
    origin: `The solar term after the spring equinox is named for the way that everything looks just now: clean, bright and newly made. Trees come into leaf, and the swallows return from the south.

In China this is Qingming, when families sweep their graves and walk out on the new grass. The custom is said to have reached the Ryūkyū Kingdom around the eighteenth century and became Okinawa’s {清明祭|shīmī}. Relatives still gather in front of the family tomb for a cheerful meal, with the ancestors counted among the company.`,
    customs: `Okinawan families usually choose a weekend in the next fortnight. They clean the tomb beforehand and pack boxes of pork belly, kelp, fish cake, fried tofu and rice cakes, which are offered first and then shared.

Anywhere else, try the spring walk that poets call “treading the green”, {踏青|tōsei}.

- On a fine morning, open every window and air the house.
- Take a packed lunch to a riverbank or park.
- On the way home, look under the eaves for swallows, and watch any nest from a distance.`,
  },
  hanamatsuri: {
    origin: `Japanese temples have marked the Buddha’s birth since the Asuka period, though the friendly name “flower festival” dates only from modern times.

Legend says that he was born in a garden at Lumbini, took seven steps and pointed to heaven and earth, while dragons poured pure water from the sky. Temples retell the story in miniature. A little pavilion roofed with flowers, {花御堂|hanamidō}, is the garden, and the sweet tea ladled over the infant’s statue is the rain. Some regions celebrate a month later, on 8 May.`,
    customs: `Most temples welcome anyone. Check the date, as some use the nearest weekend.

1. Pay your respects at the main hall, then find the flower pavilion.
2. Gently ladle sweet tea over the small statue.
3. Put your palms together, and accept a cup if one is offered.

The tea, {甘茶|amacha}, comes from a kind of hydrangea and is sweet without sugar. A strong brew can cause nausea, so at home use only two or three grams to a litre of water.`,
  },
  jusanMairi: {
    origin: `At thirteen by the old count, a child has been once round the twelve animals of the zodiac. It was seen as the threshold of adulthood, and as a year that called for some protection. So children are taken to ask a blessing of Kokūzō, the bodhisattva of wisdom and good fortune.

The day was once the thirteenth of the third lunar month and is now kept around 13 April. The custom is strongest in Kansai, above all at Hōrin-ji in Kyoto, but Ibaraki and Fukushima have it too.`,
    customs: `Go between March and May of the year in which the child turns twelve. Ask the temple how to book a blessing.

1. Together, choose one character for the gift that the child hopes for, such as wisdom or health.
2. Dress in school uniform or a first adult-sized kimono, tucked at the shoulders.
3. The child brushes the character and offers it before the prayers.

Whoever looks back on the way out is said to lose the wisdom again. At Hōrin-ji, that means eyes front until the far end of the bridge, {渡月橋|Togetsukyō}.`,
  },
} satisfies Partial<ArticleBodies>;
