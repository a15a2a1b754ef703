import { toHiragana } from 'wanakana';

export const KEY_SEPARATOR = '|';

const MACRON_PATTERN = /[\u0302\u0304]/g;
/** Everything but letters, digits, kana and kanji; `KEY_SEPARATOR` is among them. */
const PUNCTUATION_PATTERN = /[^a-z0-9ぁ-ゖァ-ヶー々\u3400-\u9fff]/g;

/** Applied in order: variant characters, Kunrei and keyboard spellings, then long vowels. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/[ヶヵゖゕ]/g, 'け'],
  [/づ/g, 'ず'],
  [/龍/g, '竜'],
  [/條/g, '条'],
  [/[竈竃]/g, '釜'],
  [/檮/g, '梼'],
  [/惠/g, '恵'],
  [/sy/g, 'sh'],
  [/si/g, 'shi'],
  [/ty/g, 'ch'],
  [/ti/g, 'chi'],
  [/cch/g, 'tch'],
  [/tu/g, 'tsu'],
  [/[jz]y/g, 'j'],
  [/[dz]i/g, 'ji'],
  [/du/g, 'zu'],
  [/(^|[^cs])hu/g, '$1fu'],
  [/m(?=[bmp])/g, 'n'],
  [/n+/g, 'n'],
  [/oh(?![aeiouy])/g, 'o'],
  [/o[ou]+/g, 'o'],
  [/u+/g, 'u'],
  [/i+/g, 'i'],
];

/**
 * Reduces the spellings of a name to one key: Tōkyō, toukyou and TOKYO give `tokyo`, and ﾁﾖﾀﾞ gives `ちよだ`.
 * The bundled keys come from this function, so run `npm run generate:municipalities` after changing it.
 */
export function createSearchKey(text: string): string {
  const letters = text.normalize('NFKD').replace(MACRON_PATTERN, '').normalize('NFC').toLowerCase();
  const key = toHiragana(letters.replace(PUNCTUATION_PATTERN, ''), { passRomaji: true });
  return SPELLING_RULES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), key);
}
