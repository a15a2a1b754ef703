import { toHiragana } from 'wanakana';

/** The limit of each name and each reading, in code points after normalisation. */
export const MAX_NAME_LENGTH = 40;

/** Runs of kana, half-width katakana and full-width ASCII. Kanji are outside these ranges. */
const FOLDABLE_PATTERN = /[\u3041-\u30ff\uff01-\uff9f]+/g;
/** Control characters, zero-width spaces and direction marks. Emoji need the joiner U+200D, so it stays. */
const INVISIBLE_PATTERN =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;
const READING_PATTERN = /^[ぁ-ゖゝゞー・]*$/;

/** NFKC turns a separately typed ゛ into a space and a combining mark; NFC then joins the mark to its kana. */
function foldWidth(run: string): string {
  return run.normalize('NFKC').replace(/ /g, '').normalize('NFC');
}

/**
 * Trims `text` and folds the width of kana and Latin letters. Kanji stay as typed: Unicode normalisation
 * replaces compatibility ideographs (U+FA19 becomes U+795E), whose stroke counts differ.
 */
export function normalizeName(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').replace(FOLDABLE_PATTERN, foldWidth).replace(/\s+/g, ' ').trim();
}

/** Converts katakana of either width to hiragana and removes spaces. Other characters remain. */
export function normalizeNameReading(text: string): string {
  const kana = normalizeName(text).replace(/ /g, '');
  return toHiragana(kana, { passRomaji: true, convertLongVowelMark: false });
}

/** @param reading A result of `normalizeNameReading`. */
export function isKanaReading(reading: string): boolean {
  return READING_PATTERN.test(reading);
}

export function isNameTooLong(name: string): boolean {
  return [...name].length > MAX_NAME_LENGTH;
}
