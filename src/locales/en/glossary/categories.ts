import type { AlmanacCategory } from '@/types/almanacTerms';
import type { GlossaryEntry } from '@/types/glossary';

export const categories: Record<AlmanacCategory, GlossaryEntry> = {
  solarTerm: {
    summary: 'One of 24 seasons, set by the position of the sun.',
    explanation:
      'The sun’s yearly path is divided into steps of 15°, each with a seasonal name. The system comes from ancient China, where it kept the lunar calendar in step with the seasons.',
  },
  microseason: {
    summary: 'One of 72 small seasons of about five days.',
    explanation:
      'Each solar term is divided into three, and each part is named after what plants, animals or the sky are doing. The names here are those of the official Meiji almanac, adapted to Japan’s climate.',
  },
  zassetsu: {
    summary: 'A seasonal marker that grew out of life in Japan.',
    explanation: 'These days were added to the solar terms as guides to farm work and yearly observances.',
  },
  lunarDate: {
    summary: 'The date in the old calendar, which follows the moon.',
    explanation:
      'Each month starts on the day of the new moon and lasts 29 or 30 days. Japan used such a calendar until 1872. Dates here follow the rules of the last one, the Tenpō calendar, with modern astronomy.',
  },
  leapMonth: {
    summary: 'An extra month that keeps the calendar in step with the seasons.',
    explanation:
      'Twelve lunar months fall about 11 days short of a solar year. So about seven times in 19 years a month is repeated, making a year of thirteen.',
  },
  monthName: {
    summary: 'The old name of a month, drawn from its season or customs.',
    explanation:
      'The names belonged to the lunar months and are now used for the modern ones too. Lunar months run about a month later, so a name can seem early for the weather. Their origins are debated.',
  },
  era: {
    summary: 'The name by which Japan counts its years.',
    explanation:
      'Since Meiji, each emperor’s reign has had one era name, and years are counted from its start. Eras are shown here from Meiji on.',
  },
  holiday: {
    summary: 'A day off set by law.',
    explanation:
      'Japan’s public holidays rest on a law of 1948 and its amendments. The two equinox holidays are announced officially in February of the year before.',
  },
  rokuyo: {
    summary: 'Six kinds of day, each with its customs, that come round in turn.',
    explanation:
      'Senshō, tomobiki, senbu, butsumetsu, taian and shakkō follow one another, and the count restarts with each lunar month. The custom spread late in the Edo period and still guides the dates of weddings and funerals.',
  },
  selectedDay: {
    summary: 'Days traditionally held to be lucky or unlucky.',
    explanation:
      'Old almanacs noted them as guides to choosing a date. Each follows its own rule, so one date can be both lucky and unlucky. Which matters more varies by person and by region.',
  },
  pillar: {
    summary: 'A cycle of sixty, made of ten stems and twelve branches.',
    explanation:
      'The stems are the five elements in their yang and yin forms, and the branches are the zodiac animals. Their pairs count years, months, days and hours, which together are called the four pillars.',
  },
  yearPillar: {
    summary: 'The stem and branch of the year.',
    explanation:
      'The cycle takes sixty years, which is why a sixtieth birthday is celebrated as a return. Here the year changes at Risshun, the start of spring in February, not on 1 January.',
  },
  monthPillar: {
    summary: 'The stem and branch of the month.',
    explanation:
      'These are solar months, which start at every second solar term. The first, from Risshun, is the Tiger month, and the cycle takes five years.',
  },
  dayPillar: {
    summary: 'The stem and branch of the day.',
    explanation:
      'The sixty-day count has run unbroken through every calendar reform. Most lucky and unlucky days are worked out from it.',
  },
  hourPillar: {
    summary: 'The stem and branch of a two-hour period.',
    explanation:
      'The day is divided into twelve, starting with the hour of the Rat at 23:00. The Japanese word for noon still means the middle of the hour of the Horse.',
  },
  hassen: {
    summary: 'Twelve days in which one element often doubles up.',
    explanation:
      'On eight of the twelve, the stem and the branch share an element. Things were said to run to extremes and rain to be frequent, so weddings, memorial rites and building customarily waited.',
  },
  hassenMabi: {
    summary: 'A day within hassen to which its customs do not apply.',
    explanation:
      'On four of the twelve days, the stem and the branch have different elements. They are treated as ordinary days.',
  },
  doyo: {
    summary: 'About eighteen days at the turn of a season.',
    explanation:
      'It comes four times a year, before each season starts. The god of the soil is said to be in the ground, so digging and laying foundations customarily wait. It is also taken as a time to look after one’s health.',
  },
  doyoMabi: {
    summary: 'A day within doyō when custom allows digging.',
    explanation:
      'The god of the soil is said to be away in heaven, so building and garden work customarily go ahead.',
  },
  mabi: {
    summary: 'A day that is exempt from the customs of its period.',
    explanation:
      'Within doyō and hassen, certain days are treated as ordinary. The day’s stem and branch decide which.',
  },
  tenchusatsu: {
    summary: 'Said to be a time to rest and put things in order.',
    explanation:
      'Pairing ten stems with twelve branches leaves two branches over. The day you were born decides which two are yours, and the years, months and days that carry them are called tenchūsatsu, or kūbō. Everyone has the same share of them, and they are said to suit study and review more than new starts.',
  },
  choku: {
    summary: 'A custom that gives each day one of twelve signs.',
    explanation:
      'It relates the day’s branch to the direction in which the handle of the Plough points that month. Old almanacs printed it in their middle row, and builders still consult it.',
  },
  mansion: {
    summary: 'One of 28 star groups along the moon’s path, assigned to the day.',
    explanation:
      'The almanac gives each day the next mansion in turn, whatever the moon’s real position. What each is said to favour varies a little from one almanac to another.',
  },
  nineStar: {
    summary: 'Nine symbols that cycle through years, months and days.',
    explanation:
      'Each pairs a number with a colour and an element; they are not stars in the sky. Fortune-tellers use them to judge directions and compatibility.',
  },
  yearStar: {
    summary: 'The star at the centre of the year’s board.',
    explanation:
      'The nine stars are numbers paired with colours and elements, not stars in the sky. The year star changes at Risshun, the start of spring, and the star of the year you were born is counted as your own.',
  },
  monthStar: {
    summary: 'The star at the centre of the month’s board.',
    explanation:
      'The nine stars are numbers paired with colours and elements, not stars in the sky. The month star changes on the first day of each solar month.',
  },
  dayStar: {
    summary: 'The star at the centre of the day’s board.',
    explanation:
      'The nine stars are numbers paired with colours and elements, not stars in the sky. The day star counts up from around the winter solstice and down from around the summer solstice.',
  },
  moonPhase: {
    summary: 'The moon’s shape, which depends on its angle from the sun.',
    explanation:
      'In about 29.5 days the moon passes through new, first quarter, full and last quarter. Those are the moments when it stands 0°, 90°, 180° and 270° east of the sun.',
  },
  moonAge: {
    summary: 'The number of days since the new moon.',
    explanation:
      'It counts from 0 at the moment of the new moon, so the first quarter comes at about 7 and the full moon at about 15. The value shown is for noon in Japan.',
  },
  voidOfCourse: {
    summary: 'Said to be a time not to rush big decisions.',
    explanation:
      'In Western astrology, it runs from the moon’s last major aspect to the sun or a planet until it enters the next sign. It is said to suit rest and tidying up. The times come from astronomy, and the meaning from tradition.',
  },
  mercuryRetrograde: {
    summary: 'Mercury appears to move backwards across the sky.',
    explanation:
      'The effect is seen as Mercury, on its inner orbit, overtakes the Earth. It comes about three times a year and lasts some three weeks. Western astrology takes it as a time to double-check messages and plans.',
  },
  mercuryDirect: {
    summary: 'Mercury is moving in its usual direction.',
    explanation:
      'Mercury usually moves from west to east among the stars. About three times a year it appears to go backwards for some three weeks, which Western astrology takes as a time to double-check plans.',
  },
  sunrise: {
    summary: 'The moment the sun’s upper edge appears above the horizon.',
    explanation:
      'It is computed for a flat horizon at sea level, allowing for the bending of light in the air. Behind hills or buildings the sun appears later.',
  },
  sunset: {
    summary: 'The moment the sun’s upper edge drops below the horizon.',
    explanation:
      'It is computed for a flat horizon at sea level, allowing for the bending of light in the air. Twilight lingers for about half an hour afterwards.',
  },
};
