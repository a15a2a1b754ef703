/** Kanji by stroke count: the string at index `n` holds every character with `n` strokes. */
export type StrokeTable = readonly string[];

const KANA_STROKE_TABLE: StrokeTable = [
  '',
  'くしつのへノフヘレー',
  'いうこてとひめりるろんアイカクコスセソトナニヌハヒマムメヤユラリルワン',
  'あえかけさすせそちにみもやゆよられわゐウエオキケサシタチツテミモヨロヱヲ',
  'おきたぬねはふまむをネホヰ',
  'なほゑ',
];

const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶ';
const FULL_SIZE_KANA = 'あいうえおつやゆよわかけアイウエオツヤユヨワカケ';

/** The combining ゛ and ゜. */
const VOICING_MARK_STROKES: Record<string, number> = { '\u3099': 2, '\u309a': 1 };

function findStrokeCount(character: string, table: StrokeTable): number | null {
  const strokeCount = table.findIndex((characters) => characters.includes(character));
  return strokeCount === -1 ? null : strokeCount;
}

function countKanaStrokes(character: string): number | null {
  const [base = character, voicingMark = ''] = character.normalize('NFD');
  const baseCount = findStrokeCount(FULL_SIZE_KANA[SMALL_KANA.indexOf(base)] ?? base, KANA_STROKE_TABLE);
  return baseCount === null ? null : baseCount + (VOICING_MARK_STROKES[voicingMark] ?? 0);
}

/** The strokes of one kana or kanji in the form typed, or `null` when neither table has it. */
export function countStrokes(character: string, kanjiTable: StrokeTable): number | null {
  return countKanaStrokes(character) ?? findStrokeCount(character, kanjiTable);
}
