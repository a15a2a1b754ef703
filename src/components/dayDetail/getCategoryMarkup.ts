import type { Term } from '@/types/term';

/** The ruby markup that labels a value: {六曜|ろくよう} in Japanese, and the plain label where there is a gloss. */
export function getCategoryMarkup({ ruby, label, gloss }: Term): string {
  return gloss === undefined ? ruby : label;
}
