import { toKatakana, toRomaji } from 'wanakana';

/** Words that English sets apart: shrine titles, hot spring, hotel and inn. */
const GENERIC_WORD_PATTERN =
  /(じんじゃ|(?:だい)?じんぐう|はちまんぐう|てんまんぐう|たいしゃ|おんせん|ほてる|りょかん)/;
/** う that starts 上, 内 or 浦 is not a long vowel: Naminoue, Katsuura. */
const LONG_VOWEL_PATTERN = /oo|ou(?!e|chi|ra)|uu(?!e|chi|ra)/g;

function romanizeWord(kana: string): string {
  // In katakana, wanakana writes ー as a doubled vowel and not as a hyphen.
  const word = toRomaji(toKatakana(kana)).replace(LONG_VOWEL_PATTERN, (vowels) =>
    vowels === 'uu' ? 'ū' : 'ō',
  );
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Hepburn for a hiragana reading: とうきょうだいじんぐう gives Tōkyō Daijingū. */
export function romanizePlaceName(kana: string): string {
  return kana
    .split(/\s+/)
    .flatMap((part) => part.split(GENERIC_WORD_PATTERN))
    .filter((word) => word !== '')
    .map(romanizeWord)
    .join(' ');
}
