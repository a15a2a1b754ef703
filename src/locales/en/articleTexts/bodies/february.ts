import type { ArticleBodies } from '@/types/articleTexts';

export const february = {
  kyushogatsu: {
    origin: `Until Japan adopted the solar calendar in 1873, the year began on this new moon, somewhere between late January and late February. That is why New Year cards, sent in midwinter, still speak of welcoming spring, {迎春|geishun}.

Parts of Okinawa and the Amami Islands keep the old date, and the fishing boats of Itoman fly their brightest flags for it. In China it is the greatest holiday of the year. The two countries are an hour apart, so when the new moon falls near midnight their dates can differ by a day.`,
    customs: `Treat it as a second chance for January’s resolutions. Clean the entrance and kitchen the day before, and put a sprig of plum or a few narcissi in a vase.

- Eat together. Pork is the New Year dish in Okinawa, boiled dumplings in northern China.
- Yokohama, Kobe and Nagasaki celebrate the Spring Festival, {春節|shunsetsu}. Check the dates before you travel.
- Enjoy the stars on this moonless night. Two or three evenings later, look west for the year’s first crescent.`,
  },
  setsubun: {
    origin: `Setsubun means “the parting of the seasons”. There were once four, but only the eve of spring, which counted as the turn of the year, remained a festival. Its date follows the Sun, so it shifts a little from year to year.

Evil was thought to slip in at such seams. The imperial court chased out plague demons in a year-end rite, {追儺|tsuina}, and by the Muromachi period people were pelting them with beans. One theory credits a pun, as “bean” sounds like “destroy demons”. The lucky sushi roll, said to come from Osaka, spread nationwide only from the 1990s.`,
    customs: `Have roasted soya beans ready and wait for dark. In the north, many families use peanuts in the shell.

1. Open the doors and windows and throw beans out, calling “Oni wa soto!” (Demons out!).
2. Shut them and scatter beans indoors, calling “Fuku wa uchi!” (Luck in!).
3. Eat a bean for each year of your age, or one more.

Eat the uncut sushi roll, {恵方巻|ehōmaki}, in silence, facing the new year’s lucky direction. Hard beans can choke children of five and under: give them none, and sweep up well.`,
  },
  risshun: {
    origin: `The first of the 24 solar terms falls midway between the winter solstice and the spring equinox. The almanac counts its farming days from here, and many kinds of fortune-telling take it as the start of the year.

Outside it is as cold as it gets, and that is the point: spring is dated from the moment that winter can deepen no further. The days are already visibly longer. Any chill from now on is “leftover cold”, {余寒|yokan}, and the first southerly gale before the equinox is greeted as spring’s herald.`,
    customs: `At dawn, Zen temples paste up a slip wishing great luck for the spring, {立春大吉|risshun daikichi}. Written downwards, it reads the same from behind. A demon who comes in and glances back, the story goes, thinks he is still outside and walks out again.

- Brush the four characters on a strip of paper and fix it above eye level at your door.
- Make tea with the morning’s first water and serve a spring sweet.
- Take a walk and see how far the plum buds have come.`,
  },
  hatsuuma: {
    origin: `February’s first Day of the Horse belongs to the rice deity Inari, who is said to have settled on a hill at Fushimi, in Kyoto, on that day of the second month in 711. The pilgrimage was already popular a thousand years ago: in The Pillow Book, Sei Shōnagon complains about the climb.

On the old calendar the day came just as work in the fields began. Inari later became a guardian of shops and homes too. Some regions still hold the festival by the lunar date, or in March.`,
    customs: `Visit an Inari shrine, known by its red gates and stone foxes, and pray for your work to prosper. Check its festival date first. The foxes are said to love fried tofu, so the dish of the day is sushi in tofu pouches, {稲荷寿司|inari-zushi}.

1. The day before, halve sheets of fried tofu, open them into pouches and scald them.
2. Simmer them in stock, sugar and soy sauce, and chill overnight.
3. Fill them with vinegared rice: bale-shaped in the east, triangular in the west.`,
  },
  hariKuyo: {
    origin: `When a family’s clothes were all sewn at home, no tool worked harder than the needle. On this day bent and broken ones are thanked and stood in a block of tofu, something soft at last after a life of tough cloth.

The eighth of February and of December, {事八日|koto-yōka}, were days for putting work aside. The needle service is said to have spread in the Edo period with the worship of Awashima, a guardian of women. Broadly, eastern Japan holds it in February, and Kansai and Hokuriku in December.`,
    customs: `Do no sewing on this day. Look after the sewing box instead.

1. Empty it and pick out every broken, rusty or bent needle and pin.
2. Carry them in a lidded tin to a temple or shrine that holds the service. Ask first whether it does so in February or December.
3. Stand them in the tofu and pray for skill.

The Awashima hall of Sensō-ji in Tokyo and Hōrin-ji in Kyoto are well known. If you do this at home, take the needles out afterwards and dispose of them as sharp waste.`,
  },
} satisfies Partial<ArticleBodies>;
