import { toKatakana, toRomaji } from 'wanakana';

import { LOANWORDS } from './en/loanwords';

/** Words that English sets apart: shrine titles, hot spring, and kinds of lodging. */
const GENERIC_WORDS = [
  'じんじゃ',
  'だいじんぐう',
  'じんぐう',
  'はちまんぐう',
  'てんまんぐう',
  'たいしゃ',
  'おんせん',
  'りょかん',
  'こくみんしゅくしゃ',
  'こくさい(?=かんこう|ほてる)',
  'かんこう(?=ほてる)',
];
const SEPARATE_WORD_PATTERN = new RegExp(`(${[...GENERIC_WORDS, ...Object.keys(LOANWORDS)].join('|')})`);
const LONG_VOWELS: Readonly<Record<string, string>> = { oo: 'ō', ou: 'ō', uu: 'ū' };
/** The first alternatives consume vowel pairs that span two words: Naminoue, Susanoo, Katsuura. */
const VOWEL_PAIR_PATTERN = /nou(?:e|chi|ra)|noo(?![ou])|setouchi|tsuura|oo(?!o)|ou|uu/g;

function romanizeWord(kana: string): string {
  // In katakana, wanakana writes ー as a doubled vowel and not as a hyphen.
  const word = toRomaji(toKatakana(kana)).replace(VOWEL_PAIR_PATTERN, (match) => LONG_VOWELS[match] ?? match);
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Hepburn for a hiragana reading, with loanwords in their own spelling: とうきょうだいじんぐう gives Tōkyō Daijingū. */
export function romanizePlaceName(kana: string): string {
  return kana
    .split(/\s+/)
    .flatMap((part) => part.split(SEPARATE_WORD_PATTERN))
    .filter((word) => word !== '')
    .map((word) => LOANWORDS[word] ?? romanizeWord(word))
    .join(' ');
}
