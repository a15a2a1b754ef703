import type { Term } from '@/types/term';

/** A term as secondary text: {六曜|ろくよう} in Japanese, and the plain label where there is a gloss. */
export function getLabelMarkup({ ruby, label, gloss }: Term): string {
  return gloss === undefined ? ruby : label;
}
