import type { ArticleBodies } from '@/types/articleTexts';

export const november = {
  inoko: {
    origin: `The tenth lunar month is the month of the Boar, and a rice cake eaten on its first Day of the Boar was said in China to keep illness away. The Heian court took up the custom, hoping also for families as large as a boar’s litter. The cakes appear in The Tale of Genji.

In western Japan it became a harvest festival, when children go from door to door thumping the ground with a roped stone, {亥の子石|inoko-ishi}. The date here is the lunar one. Many places now use November’s first Day of the Boar, or a nearby weekend.`,
    customs: `Confectioners sell plump, piglet-shaped rice cakes from late October. Custom says to eat them in the hour of the Boar, between nine and eleven at night.

## Bring out the heated table

The Boar is a water sign, so a fire first lit on this day was thought safe. Tea masters open their winter hearth about now, and households set up their heated table, {炬燵|kotatsu}.

1. Air the quilt and dust the heater.
2. Check the cord and plug for damage or scorching.
3. Test the smoke alarms too.`,
  },
  tokanya: {
    origin: `On the tenth night of the tenth lunar month, with the rice safely in, the deity of the fields is said to go back to the mountains. Farming families, mainly in northern Kantō and the highlands to its west, pound rice cakes in thanks. It is the eastern cousin of Inoko.

Children go round chanting and beating the earth with tight bundles of straw, {藁鉄砲|wara-deppō}. Some say that this drives off moles, and others that it wakes the soil. Some places now keep the night on 10 November.`,
    customs: `Make rice cakes from the new crop, offer them at dusk and then share them.

- In Nagano, the scarecrow, {案山子|kakashi}, is carried home and thanked with rice cakes and daikon. In the same spirit, wash your garden tools and put them away.
- Some districts stay out of the daikon field on this day.
- After dark, look south for a moon a little fuller than half.

It is thought lucky to have clear skies for all three autumn moons: the fifteenth night, the thirteenth and this one.`,
  },
  toriNoIchi: {
    origin: `On each Day of the Rooster in November, Ōtori shrines in and around Tokyo fill with lanterns and stalls. The fair is said to have begun as a harvest festival in what is now Adachi, before the crowds moved to Asakusa.

The farm rakes sold there turned into charms for raking in luck, {熊手|kumade}, loaded with smiling masks and gold coins. The day comes round every twelve days, so there are two or three fairs a year. Superstition says that a year with three brings many fires.`,
    customs: `Any of the days will do. Go in the morning for elbow room, or after dark for the lanterns.

1. Hand in last year’s rake and pray at the shrine.
2. Ask prices and choose a new one. Start small, since the custom is to go up a size each year.
3. Join the stallholders’ rhythmic clapping, {手締め|tejime}, and carry the rake home held high.

Hang it high up near the entrance or the household shrine. With the heating season beginning, take the superstition as a cue to check for fire risks.`,
  },
  shichigosan: {
    origin: `Three rites of noble and samurai families lie behind this day. At three a child’s hair was allowed to grow, at five a boy first wore pleated trousers, {袴|hakama}, and at seven a girl first tied a proper sash. When many children died young, each step was a real cause for thanks.

The date may commemorate a ceremony for the son of the shogun Tsunayoshi, or may have been chosen as a lucky day. It is usual to celebrate all children at three, boys at five and girls at seven, though regions differ.`,
    customs: `Count the age in the old way or the modern one, and pick any convenient day in October or November. Hokkaidō tends to go a month early.

1. Book the outfit, dressing and photographs in summer.
2. Ask the shrine about times and the fee. Put it in an envelope with a red and white bow, under the child’s name.
3. Take familiar shoes, a change of clothes and a bite-sized snack.

Cut the long “thousand-year” sweet, {千歳飴|chitose-ame}, into short pieces, to be eaten sitting down. Leave plenty of time for rests.`,
  },
  niinamesai: {
    origin: `On this night the Emperor offers the year’s new grain to the deities and then tastes it himself. Such a rite is mentioned in Japan’s oldest books, and the first of each reign is a great ceremony of its own, the {大嘗祭|daijōsai}.

It used to fall on a Day of the Rabbit in the eleventh lunar month. In 1873, the first year of the solar calendar, the chosen day was 23 November, and there it stayed. The holiday became Labour Thanksgiving Day in 1948, but the palace and shrines across the country still keep the rite.`,
    customs: `See the rice and vegetables heaped at your local shrine, then cook some new rice, {新米|shinmai}, with care.

## In a clay pot

1. Rinse 300 g of rice gently and soak it for half an hour.
2. Drain it, add about 400 ml of water, cover and set over a medium heat.
3. When it boils, cook on low for about 12 minutes, then rest it off the heat for 10.

The first bowl goes to the household altar. Miso soup and pickles are all that it needs, with a word of thanks to whoever has worked for the household this year.`,
  },
} satisfies Partial<ArticleBodies>;
