import type { Term } from '@/types/term';

/** A term in running text: its kanji, then any gloss in brackets. */
export function mentionTerm({ ruby, gloss }: Term): string {
  return gloss === undefined ? ruby : `${ruby} (${gloss})`;
}

/** The English name of a star, at the start of a sentence. */
export function getSubject({ label }: Term): string {
  return `The ${label}`;
}
