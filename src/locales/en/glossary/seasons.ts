import type { SolarTerm, Zassetsu } from '@/domain/almanac';
import type { GlossaryEntry } from '@/types/glossary';

export const solarTerms: Record<SolarTerm, string> = {
  risshun:
    'Spring begins on the calendar. The wind is still cold, but the light grows a little stronger each day and the plum buds swell.',
  usui: 'Snow gives way to rain. The smell of softening soil tells farmers that it is time to ready the fields.',
  keichitsu:
    'Creatures that wintered underground put their heads out. After each shower there is more going on at your feet.',
  shunbun:
    'Day and night are almost equal. From here the days lengthen, and news of the cherry blossom travels north.',
  seimei:
    'Sky and leaves look freshly rinsed. One flower opens after another, and any excuse for a walk will do.',
  kokuu: 'Gentle rain soaks the fields. The seed drinks it in, and spring moves quietly towards its close.',
  rikka: 'Summer begins on the calendar. A dry breeze moves through the young leaves, and windows stay open.',
  shoman: 'Leaves spread until the hills are full of green. The wheat sown last autumn fills its ears.',
  boshu:
    'The name means the time to sow bearded grains such as rice. The first clouds of the rainy season show in the flooded paddies.',
  geshi: 'These are the longest days of the year. Behind the rain clouds, the sun takes its highest path.',
  shousho:
    'The rains draw to an end and the heat sets in. Cicadas start up, and people send midsummer greetings.',
  taisho:
    'By tradition the hottest time of the year. Wind chimes and water sprinkled at the door make it easier to bear.',
  risshu:
    'Autumn begins on the calendar. The heat goes on, but from this day it is called the lingering heat.',
  shosho:
    'The heat passes its peak. Mornings and evenings bring a touch of cool air, and insects begin to sing after dark.',
  hakuro:
    'The nights cool enough to leave dew on the grass. The sky seems higher, and silver grass puts out its plumes.',
  shubun:
    'Day and night are almost equal once more. Red spider lilies line the field paths, and the nights draw in.',
  kanro:
    'The dew is cold to the touch now. The air is clear, the moon is sharp, and the harvest keeps coming in.',
  soko: 'Frost arrives in the north and in the valleys. Autumn colour works its way down from the peaks to the villages.',
  ritto:
    'Winter begins on the calendar. The first cold winds blow, and a patch of sun becomes something to seek out.',
  shosetsu:
    'The first snow is reported from the mountains. Lower down the cold is not yet bitter, and some days feel like spring.',
  taisetsu:
    'The mountains turn white and flurries reach the plains. In town, people start to prepare for the year’s end.',
  toji: 'These are the longest nights of the year. People warm themselves in yuzu baths and wait for the light to return.',
  shokan: 'The cold season begins, and lasts until the eve of spring. Friends exchange midwinter greetings.',
  daikan:
    'By tradition the coldest time of the year. While miso and sake are made with the icy water, spring draws near.',
};

export const zassetsu: Record<Zassetsu, GlossaryEntry> = {
  setsubun: {
    summary: 'The eve of spring, when beans are thrown.',
    explanation:
      'The word once meant the eve of each season, and now means the eve of spring. It marks the turn of the year, and beans are customarily thrown to drive out bad luck.',
  },
  springHigan: {
    summary: 'Seven days around the spring equinox, for remembering ancestors.',
    explanation:
      'Families visit graves and offer botamochi, rice cakes in sweet bean paste. A saying has it that the cold lasts only until this week.',
  },
  hachijuhachiya: {
    summary: 'The 88th day from the start of spring, when the new tea is picked.',
    explanation:
      'Late frosts are nearly over, so farmers took it as the signal to sow and to pick tea. Tea picked on this day is said to bring good health.',
  },
  nyubai: {
    summary: 'The day the rainy season begins on the calendar.',
    explanation:
      'It helped farmers plan rice planting around the long rains that come as plums ripen. It is separate from the start of the rains that forecasters announce.',
  },
  hangesho: {
    summary: 'The day by which rice planting should be done.',
    explanation:
      'It comes some eleven days after the solstice, when farmers finished planting and rested. Octopus is eaten in Kansai, and udon in Kagawa.',
  },
  nihyakutoka: {
    summary: 'The 210th day from the start of spring, a time to watch the wind.',
    explanation:
      'The rice is in flower just as the typhoon season arrives, so farmers kept an eye on the sky. Many places still hold festivals to calm the wind.',
  },
  autumnHigan: {
    summary: 'Seven days around the autumn equinox, for remembering ancestors.',
    explanation:
      'Families visit graves and offer ohagi, rice cakes in sweet bean paste. A saying has it that the heat lasts only until this week.',
  },
};
