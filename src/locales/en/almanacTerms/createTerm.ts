import type { Term } from '@/types/term';

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** @param label By default the capitalised `reading`. */
export function createTerm(kanji: string, reading: string, gloss: string, label = capitalize(reading)): Term {
  return { ruby: `{${kanji}|${reading}}`, label, gloss };
}
