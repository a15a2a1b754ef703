import type { Choku } from '@/domain/almanac';
import type { GlossaryEntry } from '@/types/glossary';

export const choku: Record<Choku, GlossaryEntry> = {
  建: {
    summary: 'Held to be good for beginnings.',
    explanation:
      'All things are said to spring up on this day, so it is chosen for openings, roof-raising and setting out. Digging is customarily left for another day.',
  },
  除: {
    summary: 'Held to be good for clearing away.',
    explanation:
      'It is said to suit cleaning, starting a treatment and sowing, but not weddings and digging.',
  },
  満: {
    summary: 'A day when all things are said to be full.',
    explanation: 'It is said to suit new ventures, moving house and celebrations, but not digging.',
  },
  平: {
    summary: 'A day when matters are said to even out.',
    explanation:
      'It is said to suit talks, travel, weddings and levelling ground, but not digging holes or ditches.',
  },
  定: {
    summary: 'A day when matters are said to settle.',
    explanation:
      'It is said to suit contracts, openings, weddings and moving house, but not disputes and travel.',
  },
  執: {
    summary: 'Held to be good for carrying things out.',
    explanation: 'It is said to suit rites, celebrations, repairs and sowing, but not money matters.',
  },
  破: {
    summary: 'Held to be good for breaking a deadlock.',
    explanation: 'It is said to suit negotiations and disputes, but not celebrations and promises.',
  },
  危: {
    summary: 'By custom, a day to tread carefully.',
    explanation:
      'The traditional advice is moderation in everything, and particular care with journeys, climbs and voyages.',
  },
  成: {
    summary: 'A day when things are said to come to fruition.',
    explanation: 'It is said to suit new ventures, building and openings, but not disputes.',
  },
  納: {
    summary: 'Held to be good for taking things in.',
    explanation: 'It is said to suit harvesting and buying, but not weddings and matchmaking.',
  },
  開: {
    summary: 'A day when the way is said to open.',
    explanation: 'It is said to suit building, moving house, weddings and openings, but not funerals.',
  },
  閉: {
    summary: 'Held to be good for bringing things to a close.',
    explanation:
      'It is said to suit settling accounts and raising a gravestone, but not roof-raising, weddings and openings.',
  },
};
