import type { ArticleBodies } from '@/types/articleTexts';

export const october = {
  kanro: {
    origin: `The almanac measures autumn by the water at our feet. A month ago the dew was white; now it is cold; by the next term it will be frost.

As the autumn rains end, the air dries and the sky seems higher. Wild geese arrive from the north, the mountains begin to colour, and the rice harvest is in full swing. The Sun, says the proverb, now drops like a bucket down a well, {釣瓶落とし|tsurube-otoshi}, and a long evening follows.`,
    customs: `Use a run of fine days to get ready for winter.

- Bring out blankets and thick quilts, and air them while the Sun is high.
- Spread books and kimono in a breezy, shaded room from about ten until two. This airing, {虫干し|mushiboshi}, keeps off mould and moths.
- Dust the heaters and check their cords.

An old saying calls this the season for making friends with the lamp. Have an early supper of mushrooms and new rice, and go back to the book that you left half read.`,
  },
  jusanya: {
    origin: `About a month after the harvest moon comes a second viewing, on the thirteenth night of the ninth lunar month. This one is held to be Japan’s own, and one account traces it to the retired Emperor Uda, who praised the night’s moon in the tenth century. From its offerings it is called the bean moon or chestnut moon, {栗名月|kuri-meigetsu}.

The Moon is not quite round, and is loved for having a little way still to go. With the autumn rains over, the night also has a reputation for clear skies.`,
    customs: `The Moon is already up in the east before sunset, so prepare in the afternoon.

1. Make thirteen dumplings and stack them, nine below and four on top.
2. Add boiled chestnuts, green soya beans and persimmons.
3. Set them with silver grass where the moonlight falls.

In Edo, seeing only one of the two autumn moons, {片見月|katamizuki}, was thought unlucky. If you watched the first, go back to the same spot, this time with a blanket and hot tea.`,
  },
  kannamesai: {
    origin: `Of the many rites at the Ise Shrines, the most important offers the year’s first rice to the sun goddess, Amaterasu. It belonged to the ninth lunar month, and was moved to October in the Meiji era because the rice was not ripe by the new September.

It opens at the Outer Shrine on the night of the 15th and continues at the Inner Shrine to the 17th. Sheaves from the Emperor’s own paddy and from farms across the country are hung on the fences. Ritual vessels are renewed, so it is also called Ise’s New Year.`,
    customs: `At Ise, visit the Outer Shrine first and then the Inner. The night rites are closed to visitors, but by day you can see the sheaves, {懸税|kakechikara}, on the fences. Check the opening hours before you go.

## At home

- Dust the household shrine and renew its water and greenery.
- Offer the first pinch of your new rice in a small dish, with salt.
- Afterwards, cook it with the rest.

If you have no shrine, read where your rice was grown, and think of the grower as you eat.`,
  },
  ebisuko: {
    origin: `In the tenth lunar month, folklore says, the gods all leave for a meeting at Izumo. One who stays to mind the house is Ebisu, the smiling figure with a rod and a sea bream. He began as a god of fishermen and was adopted by merchants and farmers.

Shopkeepers of the Edo period feasted their relatives and customers in his honour on the twentieth. The date now varies by region, with 20 October, 20 November and 20 January all in use. Kansai’s great festival for him, {十日戎|tōka ebisu}, comes around 10 January.`,
    customs: `Find out when your local Ebisu shrine celebrates, and give thanks for another year’s work. At home, lay a meal for him in the evening.

- Set a whole fish, a heaped bowl of rice and vegetable soup before his image.
- In some regions, a purse is offered in a wooden measure, {枡|masu}, a pun on “more and more”.
- Share the food afterwards.

In Nihonbashi, Tokyo, a fair usually held on 19 and 20 October sells sticky, sweet pickled daikon.`,
  },
} satisfies Partial<ArticleBodies>;
