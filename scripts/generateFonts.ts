import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { FONTS } from '@/theme';

import { readAppCharacters } from './readAppCharacters';

const OUTPUT_DIRECTORY = 'assets/fonts';
const SOURCE_FONTS = {
  [FONTS.sans]: '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  [FONTS.sansBold]: '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
  [FONTS.serif]: '@expo-google-fonts/noto-serif-jp/600SemiBold/NotoSerifJP_600SemiBold.ttf',
};

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Rows 1 to 5 of JIS X 0208 are symbols and kana, and rows 16 to 47 the level 1 kanji. */
function getJisCharacters(): string {
  const rows = [...createRange(1, 5), ...createRange(16, 47)];
  const bytes = rows.flatMap((row) => createRange(1, 94).flatMap((cell) => [0xa0 + row, 0xa0 + cell]));
  return new TextDecoder('euc-jp').decode(Uint8Array.from(bytes));
}

function getLatinCharacters(): string {
  return String.fromCodePoint(...createRange(0x20, 0x7e), ...createRange(0xa0, 0xff)) + 'ĀāĒēĪīŌōŪū';
}

async function generateFonts(): Promise<void> {
  const characters = getJisCharacters() + getLatinCharacters() + readAppCharacters().join('');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [family, sourcePath] of Object.entries(SOURCE_FONTS)) {
    const font = await subsetFont(await readFile(require.resolve(sourcePath)), characters, {
      targetFormat: 'sfnt',
    });
    await writeFile(path.join(OUTPUT_DIRECTORY, `${family}.ttf`), font);
    console.log(`${family}: ${Math.round(font.length / 1024)} KB`);
  }
}

void generateFonts();
