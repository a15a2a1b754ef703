import fc from 'fast-check';

import { normalizeName, normalizeNameReading } from './name';

describe('normalizeName', () => {
  it.each(['佐々木', '髙橋', '山﨑', '𠮷田', '\ufa19田', '葛\u{e0100}西'])(
    'keeps the kanji of %s',
    (name) => {
      expect(normalizeName(name)).toBe(name);
    },
  );

  it.each(["O'Brien", '"; DROP TABLE profile; --', '100%', '👩‍👩‍👧', '${path}'])('keeps %s as text', (name) => {
    expect(normalizeName(name)).toBe(name);
  });

  it('trims spaces of either width and invisible characters', () => {
    expect(normalizeName('\u200b　山田 \n')).toBe('山田');
  });

  it('widens half-width katakana', () => {
    expect(normalizeName('ｼﾞｮﾝ')).toBe('ジョン');
  });

  it('keeps every compatibility ideograph', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0xf900, max: 0xfad9 }), (codePoint) => {
        const name = `${String.fromCodePoint(codePoint)}ノ木`;
        expect(normalizeName(name)).toBe(name);
      }),
      { seed: 1 },
    );
  });
});

describe('normalizeNameReading', () => {
  it.each(['やまだ', 'ヤマダ', 'ﾔﾏﾀﾞ', ' やま　だ ', 'やまた゛', 'やまた\u3099'])(
    'reads %j as やまだ',
    (text) => {
      expect(normalizeNameReading(text)).toBe('やまだ');
    },
  );

  it('keeps the long vowel mark', () => {
    expect(normalizeNameReading('ﾏﾘｰ')).toBe('まりー');
  });

  it('does not convert romaji', () => {
    expect(normalizeNameReading('Yamada')).toBe('Yamada');
  });
});

it('joins a separately typed voicing mark to its kana in a name', () => {
  expect(normalizeName('すす゛')).toBe('すず');
});
