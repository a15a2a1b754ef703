const DASH_PATTERN = /[\u02d7\u2010-\u2015\u2043\u2212\u2500\u2501\u301c\u30a0\u30fc~]/g;
/** Soft hyphens, zero-width characters, direction marks and emoji selectors, which pasted text can carry. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g;
const KANJI_DIGITS = '〇一二三四五六七八九';

/**
 * Folds the variants in which a code, date or time is typed or pasted: the result is half-width and lower
 * case, with `-` for every dash and single spaces. Not for names, since NFKC replaces some kanji.
 */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Rewrites kanji numerals, positional (一九九〇) or with 十 (二十七), as ASCII digits. */
export function replaceKanjiNumerals(text: string): string {
  return text
    .replace(
      /([一二三四五六七八九]?)十([一二三四五六七八九]?)/g,
      (_match, tens: string, ones: string) => (tens || '一') + (ones || '〇'),
    )
    .replace(/[〇一二三四五六七八九]/g, (digit) => String(KANJI_DIGITS.indexOf(digit)));
}
