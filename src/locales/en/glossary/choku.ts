import type { Choku } from '@/domain/almanac';
import type { GlossaryEntry } from '@/types/glossary';

export const choku: Record<Choku, GlossaryEntry> = {
  建: {
    summary: 'Held to be good for beginnings.',
    explanation:
      'All things are said to rise on this day, which suits openings, roof-raising and setting out. Digging is customarily left for another day.',
  },
  除: {
    summary: 'Held to be good for clearing away.',
    explanation:
      'Custom favours cleaning, starting a treatment and sowing, and leaves weddings and digging for another day.',
  },
  満: {
    summary: 'A day when all things are said to be full.',
    explanation:
      'Custom favours new ventures, moving house and celebrations, and leaves digging for another day.',
  },
  平: {
    summary: 'A day when matters are said to even out.',
    explanation:
      'Custom favours talks, travel, weddings and levelling ground, but not digging holes or ditches.',
  },
  定: {
    summary: 'A day when matters are said to settle.',
    explanation:
      'Custom favours contracts, openings, weddings and moving house, and leaves disputes and travel for another day.',
  },
  執: {
    summary: 'Held to be good for carrying things out.',
    explanation:
      'Custom favours rites, celebrations, repairs and sowing, and leaves money matters for another day.',
  },
  破: {
    summary: 'Held to be good for breaking a deadlock.',
    explanation:
      'Custom favours negotiations and disputes, and leaves celebrations and promises for another day.',
  },
  危: {
    summary: 'A day for going carefully.',
    explanation:
      'Custom suggests moderation in everything, and particular care with journeys, climbs and voyages.',
  },
  成: {
    summary: 'A day when things are said to come to fruition.',
    explanation: 'Custom favours new ventures, building and openings, and leaves disputes for another day.',
  },
  納: {
    summary: 'Held to be good for taking things in.',
    explanation: 'Custom favours harvesting and buying, and leaves weddings and matchmaking for another day.',
  },
  開: {
    summary: 'A day when the way is said to open.',
    explanation:
      'Custom favours building, moving house, weddings and openings, and leaves funerals for another day.',
  },
  閉: {
    summary: 'Held to be good for closing things.',
    explanation:
      'Custom favours settling accounts and raising a gravestone, and leaves roof-raising, weddings and openings for another day.',
  },
};
