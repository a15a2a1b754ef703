import type { ArticleBodies } from '@/types/articleTexts';

export const may = {
  hachijuhachiya: {
    origin: `Count the start of spring as day one, and the eighty-eighth day brings you to the edge of summer. This marker was added to the almanac for Japanese farmers, who took it as the end of late frosts and the signal to sow.

The number is a happy one, since the characters for eight, ten and eight combine to make the one for rice, {米|kome}. A well-loved school song ties the day to tea picking. The harvest really varies by region, but leaves picked on this day are said to bring long life.`,
    customs: `Buy a small packet of new tea, {新茶|shincha}, and finish it within about two weeks, while it is fragrant.

1. Put two heaped teaspoons of leaves in the pot for two people.
2. Pour boiled water into the cups and let it cool to 70–80°C.
3. Tip it into the pot and wait about 40 seconds.
4. Fill the cups a little at a time, in turn, down to the last drop.

Sow morning glories and plant out summer vegetables from now. In cold districts, check the frost forecast first.`,
  },
  tango: {
    origin: `The fifth lunar month was wet and unhealthy, and in ancient China people warded off sickness on its fifth day with mugwort and the scented leaves of sweet flag, {菖蒲|shōbu}. The Japanese court did the same.

To the samurai, the plant’s name sounded like a word for martial spirit, and the day became a festival for boys. The townspeople of Edo added streamers shaped like the carp that, in legend, climbs a waterfall and turns into a dragon. In 1948 it was made a holiday for all children.`,
    customs: `Put up the helmet and streamers by mid-April, and pack them away on a dry day before the rains.

## A sweet flag bath

1. Buy the leaves from a greengrocer or florist. The flowering iris shares the name, but its leaves have no scent.
2. Tie about ten in a bundle and run the bath over them.
3. Soak and breathe in.

Kansai eats dumplings wrapped in bamboo leaves. Kantō prefers rice cakes in oak leaves, {柏餅|kashiwa-mochi}, because that oak keeps its old leaves until the new ones come, like a family line.`,
  },
  aoiMatsuri: {
    origin: `The festival of Kyoto’s two Kamo shrines is said to date from the sixth century, when storms ruined the crops and horses hung with bells were galloped to appease the deities. To Heian courtiers it was simply “the festival”. In The Tale of Genji, two ladies’ attendants come to blows over a place to park and watch.

The procession lapsed after the Ōnin War and was revived in the Edo period. Its popular name comes from the leaves of wild ginger, {葵|aoi}, that deck the costumes and ox carts.`,
    customs: `The procession usually leaves the Imperial Palace in the morning, stops at Shimogamo Shrine and reaches Kamigamo Shrine in the afternoon, about eight kilometres in all.

- Check the official notice the day before, as rain can postpone it.
- Book early if you want a seat.
- Bring a hat and water. Do not use flash, which startles the animals.

Watch for the woman who represents the imperial priestess, {斎王代|saiō-dai}, carried by in layered robes, and for the heart-shaped leaves on caps and collars.`,
  },
} satisfies Partial<ArticleBodies>;
