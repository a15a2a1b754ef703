import type { ArticleBodies } from '@/types/articleTexts';

export const december = {
  shogatsuKotohajime: {
    origin: `This was the day to sweep a year’s soot from the rafters and go into the hills for pine branches and firewood. The sweeping, {煤払い|susuharai}, was more than housework: it made the home fit to receive the New Year’s deity.

Edo Castle was cleaned on the 13th, reputedly because the old calendar made it a lucky day, and the city followed suit. In Kyoto, geiko and maiko still call on their teachers on this day to thank them for the year. Some regions begin on 8 December instead.`,
    customs: `Clean the household altar on the 13th, and make a plan for the rest.

1. Work from top to bottom and from the back to the door. Give the kitchen, windows and bath a day each.
2. Check the year’s last refuse collection, and book any bulky items.
3. Send year-end gifts, {歳暮|seibo}, by about the 20th and post New Year cards by the 25th.
4. Put up the decorations by the 28th.

Many families avoid decorating on the 29th, as nine sounds like “suffering”, and on the 31st, as a single night’s notice slights the deity.`,
  },
  toji: {
    origin: `The day when the Sun is weakest is also the day when it starts to recover. The phrase for this, {一陽来復|ichiyō raifuku}, “the yang returns”, has come to mean any turn for the better after hard times. The old calendar was anchored here: the month that holds the solstice is always the eleventh.

The yuzu bath is said to have spread from the bathhouses of Edo, perhaps helped by a pun, since the word for the solstice sounds like the one for a hot-spring cure. The real cold is still to come.`,
    customs: `Buy yuzu and a pumpkin a few days ahead.

- Wash two or three yuzu and float them whole in the bath, {柚子湯|yuzuyu}. Cut fruit smells stronger but can sting, so go gently with children and sensitive skin.
- Simmer chunks of pumpkin with sweet azuki beans. Some regions make azuki porridge.
- For luck, add foods whose names end in “n”: renkon (lotus root), ninjin (carrot) and ginnan (ginkgo nuts).

Warm the changing room first, and keep the water comfortable, not scalding.`,
  },
  omisoka: {
    origin: `“Misoka” meant the thirtieth, and so the last day of any month. This is the great one, the last of all.

Days were once reckoned from sunset, so this evening already belonged to the new year, and people sat up all night to receive its deity. Many families in Hokkaidō and Tōhoku still hold their feast on this night. Towards midnight, temples begin to toll their bells, {除夜の鐘|joya no kane}. The best-known explanation of the 108 strokes is that there is one for each of the desires that trouble us.`,
    customs: `Finish the cleaning and shopping by noon, and let the evening be quiet.

1. Sweep the entrance and pack the New Year dishes into their boxes.
2. Take a long last bath.
3. Before midnight, eat buckwheat noodles, {年越し蕎麦|toshikoshi soba}. They are long, for a long life, and break easily, to cut off the year’s troubles.
4. Check the stove, and listen for the bells.

Some temples let visitors ring the bell. Ask ahead, since some issue tickets or ring by day, and dress warmly.`,
  },
} satisfies Partial<ArticleBodies>;
