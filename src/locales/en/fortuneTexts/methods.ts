import type { FortuneTexts } from '@/types/fortuneTexts';

export const methods: FortuneTexts['methods'] = {
  combined: {
    title: { ruby: 'Combined reading', label: 'Combined reading' },
    subtitle: 'Sanmeigaku × zi wei dou shu × five elements',
    glossary:
      'Layers your central sanmeigaku star, the star of your zi wei Life palace and your five-element balance, and says where they agree or pull apart. Sorting the stars into five instincts in order to compare them is Hiyori’s own method.',
  },
  sun: {
    title: { ruby: 'Sun sign', label: 'Sun sign' },
    subtitle: 'What you live for',
    glossary:
      'The sign that the Sun was in when you were born. Hiyori uses the tropical zodiac and computes the Sun’s position, with no table of dates. Today’s reading follows the Moon at noon, counted in whole signs from yours.',
  },
  moon: {
    title: { ruby: 'Moon sign', label: 'Moon sign' },
    subtitle: 'Your private self',
    glossary:
      'The sign that the Moon was in when you were born. It changes about every two and a half days. If it changed on your birth date and you give no time, Hiyori shows both signs and the time of the change, and never assumes noon. Times are Japan time.',
  },
  fourPillars: {
    title: { ruby: '{四柱推命|shichū suimei}', label: 'Four pillars', gloss: 'Four pillars' },
    subtitle: 'Stems, branches and elements',
    glossary:
      'Reads the stem and branch of your birth year, month, day and hour. In Hiyori the year changes at risshun, the month at its solar term and the day at midnight. A birth from 23:00 takes its hour stem from the next day. There is no correction for longitude; an hour is taken off for the daylight saving of 1948–1951.',
  },
  numerology: {
    title: { ruby: 'Numerology', label: 'Numerology' },
    subtitle: 'The number in your birthday',
    glossary:
      'Adds all the digits of your birth date at once, then adds again until one digit is left. Hiyori stops early at 11, 22 or 33. Your personal year changes on 1 January.',
  },
  sanmeigaku: {
    title: { ruby: '{算命学|sanmeigaku}', label: 'Sanmeigaku', gloss: 'Sanmeigaku' },
    subtitle: 'A chart of eight stars',
    glossary:
      'Derives five main and three subordinate stars from the pillars of your birth year, month and day; it needs no time. Hiyori counts the days since the month’s solar term, from zero, and that one count picks the hidden stem of all three branches. The stars’ English names are Hiyori’s own.',
  },
  nameAnalysis: {
    title: { ruby: '{姓名判断|seimei handan}', label: 'Name analysis', gloss: 'Name analysis' },
    subtitle: 'The strokes of your name',
    glossary:
      'Makes five totals from the strokes of a name in kanji or kana. Hiyori counts each character as you typed it, without going back to older forms, and 々 repeats the character before it. A one-character family or given name gains a stroke, except in the Whole total. The Heaven total is inherited, so it is not rated.',
  },
  ziwei: {
    title: { ruby: '{紫微斗数|shibi tosū}', label: 'Zi wei dou shu', gloss: 'Zi wei dou shu' },
    subtitle: 'Twelve palaces and their stars',
    glossary:
      'Places stars in twelve palaces by your lunar birth date and hour. Hiyori uses the Japanese lunar calendar; from day 16 a leap month counts as the next month, and from 23:00 a birth counts as the next day. Today’s reading follows the palace at today’s branch. Without a birth time, only the four transformations of your birth year are read.',
  },
};
