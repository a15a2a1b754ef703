import type { Term } from '@/types/term';

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * A term that English text calls by its romanised name.
 * @param label By default the capitalised `reading`.
 */
export function createTerm(kanji: string, reading: string, gloss: string, label = capitalize(reading)): Term {
  return { ruby: `{${kanji}|${reading}}`, label, gloss };
}

/** A term that English text calls by its `translation`, which is both its label and its gloss. */
export function createTranslatedTerm(kanji: string, reading: string, translation: string): Term {
  return createTerm(kanji, reading, translation, translation);
}
