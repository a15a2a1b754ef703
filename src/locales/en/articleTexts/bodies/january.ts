import type { ArticleBodies } from '@/types/articleTexts';

export const january = {
  shogatsu: {
    origin: `At New Year a Japanese home receives a guest: the deity of the year, {年神|toshigami}, who brings the coming harvest and is sometimes thought of as the family’s ancestors. Each decoration has its job. Pine at the gate shows the way, a straw rope marks the house as clean, and stacked rice cakes are the offering.

Under the old way of counting age, everyone grew a year older together on this morning. The money that children now receive may have begun as a share of the deity’s rice cake.`,
    customs: `Finish the decorating and cooking in December, so that the kitchen can rest for three days.

## On New Year’s morning

1. Draw the year’s first water, {若水|wakamizu}, and use it for tea and soup.
2. Exchange greetings and pass round spiced sake, youngest first. Drivers and anyone under twenty only pretend to sip.
3. Share the boxed New Year dishes and a bowl of rice-cake soup, {雑煮|zōni}.

The east favours square cakes in clear broth, Kyoto and Osaka round ones in white miso. Rice cake can choke, so take care with the very young and the old.`,
  },
  hatsumode: {
    origin: `The first visit of the year to a shrine or temple is said to descend from a vigil: the head of a household would spend New Year’s Eve at the local shrine and come home at dawn. In the Edo period, townspeople liked to choose a shrine that lay in the year’s lucky direction, the {恵方|ehō}.

Travelling to a famous shrine, wherever it lies, is surprisingly modern. The habit is thought to have taken hold in the Meiji era, when new railways turned a prayer into a day out.`,
    customs: `Go in the first three days, or at least while the pine decorations are up: until the 7th in Kantō and about the 15th in Kansai. Start with the shrine nearest home, and bring coins and last year’s charms to hand back.

## At a shrine

1. Bow at the gate, then rinse your hands and mouth at the basin, {手水舎|temizuya}.
2. Offer a coin, bow twice and clap twice.
3. Give thanks for the past year, make your wish and bow once more.

Some shrines have a form of their own, which will be posted. At a Buddhist temple, put your palms together without clapping.`,
  },
  kanNoIri: {
    origin: `The solar term Lesser Cold, {小寒|shōkan}, opens a stretch of about thirty days known simply as “the cold”. It runs through Greater Cold and lifts on the first day of spring.

People put these weeks to work. Water drawn now was believed to keep, so this became the season for brewing sake and starting miso. Agar and freeze-dried tofu both owe their existence to freezing nights. Students of the martial and performing arts still hold midwinter training, on the principle that practice counts most when it is hardest.`,
    customs: `Send a midwinter greeting, {寒中見舞い|kanchū mimai}, after the New Year decorations come down and by Setsubun. It is the polite way to answer a New Year card late, or to write to someone in mourning.

1. Use an ordinary postcard, not a New Year one.
2. Open by asking how they are bearing the cold.
3. Add a little news and a wish for their health.

This is also the time to make miso. Soya beans, kōji rice and salt packed into a crock now will be ready around autumn.`,
  },
  nanakusa: {
    origin: `The seventh of January is the first of the five seasonal festivals, {人日|jinjitsu}. In ancient China it was marked with a soup of seven greens to keep illness away. In Japan the idea is said to have merged with the custom of gathering the year’s first shoots, and the soup became rice porridge.

The seven are water dropwort, shepherd’s purse, cudweed, chickweed, nipplewort, turnip and daikon. They are humble plants, but they grow in the dead of winter, and to eat them is to borrow a little of that strength.`,
    customs: `Buy a pack of the herbs by the 6th and cook the porridge, {七草粥|nanakusa-gayu}, for breakfast on the 7th. Any mild greens will do instead. Do not forage: some of the seven have poisonous lookalikes.

1. Rinse 75 g of rice and simmer it gently in about 450 ml of water for 30 to 40 minutes.
2. Blanch the herbs, squeeze them dry and chop them finely.
3. Stir them in and season with salt.

In some regions the herbs are chopped the night before, in time to a rhyme.`,
  },
  kagamibiraki: {
    origin: `The round rice cakes offered at New Year, {鏡餅|kagami-mochi}, are said to be named after the bronze mirrors of ancient ritual. On this day they are taken down and eaten, so that the household shares in the deity’s strength.

The custom comes from samurai families, who set the cakes before their armour. A blade suggested ritual suicide, so they used a mallet; and since “break” was an unlucky word, they said “open”. Most regions keep the 11th, though parts of Kansai choose the 15th or 20th, and parts of Kyoto the 4th.`,
    customs: `Take the cakes down in the morning, and try to use every crumb.

1. Wrap a well-dried cake in a cloth and tap it apart with a mallet.
2. If it will not crack, soak it for half a day, soften it in the microwave and tear it by hand.
3. Serve it in sweet bean soup, {汁粉|shiruko}. Small pieces, dried thoroughly and fried, make good crackers.

Throw away a mouldy cake, since mould spreads further than you can see. In a warm room, the kind with sealed portions inside is safest.`,
  },
  koshogatsu: {
    origin: `On the old calendar, the fifteenth of the first month brought the year’s first full moon. One theory holds that Little New Year survives from a time when the year began on that night.

Where the main New Year welcomes a deity, this one looks ahead to the fields. Families stuck bare branches with beads of rice cake, {餅花|mochibana}, to picture a heavy crop, and read the harvest in a pot of porridge. Some regions call it Women’s New Year, the first rest for those who had cooked since December.`,
    customs: `Breakfast on rice porridge with azuki beans, whose red is believed to keep harm away. Boil the beans the night before and cook the rice in their water.

## Send off the decorations

Many neighbourhoods burn them on a bonfire, {どんど焼き|dondo-yaki}, around this date.

- Ask the shrine or residents’ association when it is and what you may bring.
- Strip off any wire and plastic.
- If you cannot go, sprinkle the decorations with salt, wrap them in paper and put them out under your local refuse rules.`,
  },
} satisfies Partial<ArticleBodies>;
