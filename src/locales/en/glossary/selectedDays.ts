import type { DayFlag, MinorFlag, Rokuyo } from '@/domain/almanac';
import type { GlossaryEntry } from '@/types/glossary';

export const rokuyo: Record<Rokuyo, GlossaryEntry> = {
  taian: {
    summary: 'Held to be good for anything.',
    explanation:
      'The name means “great peace”, and custom ranks it best of the six. It is a popular choice for weddings, house moves and openings.',
  },
  shakko: {
    summary: 'Held to be good only around noon.',
    explanation:
      'Celebrations are customarily kept for another day. The character for red in its name has also made it a day for care with fire and blades.',
  },
  sensho: {
    summary: 'Held to favour acting early.',
    explanation: 'The name means “first to move wins”. It is said to suit urgent business and contests.',
  },
  tomobiki: {
    summary: 'Held to be good for sharing a celebration.',
    explanation:
      'It first meant a drawn contest, but came to be read as “drawing friends along”. That makes it popular for weddings, while funerals are customarily held on another day.',
  },
  senbu: {
    summary: 'Held to favour taking your time.',
    explanation:
      'The name means “first to move loses”. By custom it is spent calmly, without urgent business or contests.',
  },
  butsumetsu: {
    summary: 'A day on which celebrations are customarily avoided.',
    explanation:
      'Custom ranks it last of the six, though despite its name it has nothing to do with Buddhist teaching. Some take it as a day to let old things go and begin again.',
  },
};

export const flags: Record<DayFlag | MinorFlag, GlossaryEntry> = {
  tenshanichi: {
    summary: 'One of a few days a year when heaven is said to pardon all.',
    explanation:
      'Tradition says that the gods rise to heaven and forgive every fault, and almanacs rank it the best day of all. People choose it for a marriage, a new business or any important start.',
  },
  ichiryu: {
    summary: 'A small start is said to grow large.',
    explanation:
      'The name pictures one grain of rice yielding ten thousand. It is said to suit starting work, opening a shop or using a new wallet. Borrowing is customarily avoided, in case the debt multiplies too.',
  },
  tigerDay: {
    summary: 'Held to be good for money and journeys.',
    explanation:
      'A tiger is said to go a thousand leagues and come back, so travellers and money spent are thought to return. For the same reason, weddings and funerals are customarily held on other days.',
  },
  snakeDay: {
    summary: 'A day of Benzaiten, linked with good fortune with money.',
    explanation:
      'The snake is held to be the messenger of Benzaiten, goddess of wealth and the arts. People visit her shrines, buy a new wallet or practise an art.',
  },
  fujoju: {
    summary: 'A day on which new starts are customarily put off.',
    explanation:
      'Things begun on this day are said to be slow to bear fruit, so contracts, openings and prayers tend to be given another date. Everyday tasks and preparation go on as usual.',
  },
  sanrinbo: {
    summary: 'A day on which building work is customarily avoided.',
    explanation:
      'Folklore says that building on this day brings trouble to the neighbours, so in some regions ground-breaking and roof-raising wait. One theory holds that it was once a lucky day, written with other characters.',
  },
  tsuchinotoMi: {
    summary: 'The most favoured snake day, once in sixty days.',
    explanation:
      'It is the feast day of Benzaiten, and is held to be the best snake day for money. Its stem belongs to earth, which in five-element thought gives rise to metal.',
  },
  kinoeNe: {
    summary: 'The day the cycle of sixty begins again.',
    explanation:
      'As the first of the sixty pairs, it is said to give staying power to whatever is begun. It is also the feast day of Daikokuten, a god of plenty.',
  },
  kishuku: {
    summary: 'Held to be the best of the 28 mansions.',
    explanation:
      'The mansion’s name also means “demon”. On this day the demons are said to stay at home, so nothing gets in the way. Weddings are the one customary exception.',
  },
  daimyo: {
    summary: 'The sun is said to reach every corner.',
    explanation:
      'Heaven and earth are said to open and fill with light. The day is thought to suit any good undertaking, above all moving house, travel and building.',
  },
  tenon: {
    summary: 'Heaven’s favour is said to fall on everyone.',
    explanation:
      'These lucky days come in runs of five. They are customarily chosen for happy occasions, not for mourning.',
  },
  boso: {
    summary: 'Heaven is said to care for people as a mother does her child.',
    explanation:
      'It is held to be good for most things, and especially for weddings and for building a home.',
  },
  kamiyoshi: {
    summary: 'Held to be good for visiting a shrine.',
    explanation:
      'It is said to suit anything to do with the gods: visits, festivals, prayers and rites for ancestors.',
  },
  jushi: {
    summary: 'A day on which important plans are customarily put off.',
    explanation:
      'Old almanacs marked it with a black dot and advised the greatest restraint. Its name sounds severe, but it simply follows the day’s branch and comes round about every twelve days.',
  },
  jisshi: {
    summary: 'A day on which ceremonies are customarily put off.',
    explanation:
      'Old almanacs ranked it second only to the day of the black dot, and steered weddings and funerals to other dates. It follows the day’s branch and comes round about every twelve days.',
  },
};
