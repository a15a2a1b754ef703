import type { ArticleBodies } from '@/types/articleTexts';

export const july = {
  hangesho: {
    origin: `About eleven days after the solstice, when the Sun reaches 100° of longitude, the almanac notes the sprouting of a medicinal herb, the crow-dipper, {半夏|hange}. A different plant, whose leaves turn half white about now, shares the day’s name.

For farmers it was a deadline. Rice planted any later was expected to yield poorly, and those who had finished took a few days off. Folklore said that poison fell from the sky on this day, so wells were covered. The downpours that close the rainy season were feared with better reason.`,
    customs: `Plan little for the day, and borrow a supper from one of the regions that still mark it.

- Kansai eats octopus, {蛸|tako}, so that the rice will grip the soil as firmly. Slice it, boiled, and dress it with salted cucumber and sweet vinegar.
- Kagawa makes udon.
- Ōno, in Fukui, grills whole mackerel.
- Nara pounds wheat into its rice cakes and rolls them in roasted soya flour.

The heaviest rain often comes now, so check your emergency bag and your route to shelter.`,
  },
  tanabata: {
    origin: `In the Chinese legend, the Weaver and the Cowherd live on opposite banks of the Milky Way and may meet on one night a year. By the Nara period, the Japanese court was asking the Weaver for skill in handicrafts. The Japanese name may come from a maiden of native tradition who wove cloth for the gods.

Paper wishes, {短冊|tanzaku}, spread in the Edo period, when children asked for better handwriting. The lunar date usually fell after the rains, and some places, such as Sendai, still wait until August.`,
    customs: `Bamboo dries quickly, so buy it late and put it up on the evening of the 6th.

1. On strips of coloured paper, write things that you would like to do better.
2. Cut paper streamers for the Weaver’s threads, and nets for a good catch.
3. Tie them on and stand the branch by a window.

Eat thin cold noodles, {素麺|sōmen}, on the 7th, and look east at about nine. The bright star high up is Vega, the Weaver; below and to the right is Altair. Take the bamboo down the next day.`,
  },
  chugen: {
    origin: `Chūgen was a date before it was a present. In Chinese Taoism, the fifteenth of the seventh month was the middle one of three great days, a time to ask pardon for one’s faults. It coincided with the Buddhist festival of the dead, {盂蘭盆会|urabon-e}.

In Japan people called on parents and relatives at that season with noodles or rice, and the name passed to the gift. With help from the department stores of the modern age, it became a summer thank-you to anyone to whom one is indebted.`,
    customs: `Follow the recipient’s region: 1–15 July in Kantō, and mid-July to about 15 August in Kansai.

1. Choose in June, with the size and tastes of the household in mind. For fresh food, ask when they will be at home.
2. Have it wrapped in gift paper with a red and white bow, marked {御中元|ochūgen}.
3. If it goes by courier, send a note ahead.

If you are late, ask the shop to label it as a summer greeting instead. When you receive a gift, send your thanks promptly.`,
  },
  doyoNoUshi: {
    origin: `Each season ends with a spell of about eighteen days ruled by the earth element, {土用|doyō}. Summer’s is the hottest time of the year, and its Day of the Ox is set aside for keeping up one’s strength. The twelve animals repeat every twelve days, so some years have two.

Eel was recommended for summer weariness as early as the eighth century, in a teasing poem by Ōtomo no Yakamochi. Eating it on this day caught on in the Edo period. The inventor Hiraga Gennai is often credited with the idea, as an advertisement, but there is no firm evidence.`,
    customs: `Book an eel restaurant well ahead. To reheat shop-bought grilled eel, {蒲焼|kabayaki}, sprinkle it with sake and warm it gently in a covered pan.

## Beyond eel

The Japanese eel is endangered, and by tradition any food that begins with “u” will serve.

- Make a light meal of udon, umeboshi (pickled plum) and uri (gourds, cucumber among them).
- Add miso soup with freshwater clams, or rice cakes in bean paste.
- End with a bath, traditionally scented with peach leaves, and an early night.`,
  },
  taisho: {
    origin: `Summer’s last solar term arrives as the rains lift from most of the country. The heat peaks a month or more after the longest day, because land and sea are slow to warm.

Before air conditioning, people looked for coolness with all their senses. A reed blind softened the light, a wind bell made the faintest breeze audible, and a goldfish bowl rested the eyes. They also sprinkled the street with water, {打ち水|uchimizu}, as a tea host still wets the garden path to welcome a guest.`,
    customs: `Sprinkle water in the morning or evening. At midday it only adds to the humidity.

1. Fill a bucket with bathwater or rainwater.
2. Scatter it widely over shaded ground by the door or on the balcony.
3. Go lightly where people might slip.

Post your midsummer cards, {暑中見舞い|shochū mimai}, to arrive before the start of autumn in early August. Old remedies are not enough for today’s summers: use the air conditioner day and night, drink before you are thirsty and keep daytime outings short.`,
  },
} satisfies Partial<ArticleBodies>;
