import { openSync } from 'fontkit';

import { FONTS } from '@/theme';

import { readAppCharacters } from './readAppCharacters';

it.each(Object.values(FONTS))('%s has a glyph for every character of the app', (family) => {
  const font = openSync(`assets/fonts/${family}.ttf`);

  const missingCharacters = readAppCharacters().filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );

  expect(missingCharacters).toEqual([]);
});
