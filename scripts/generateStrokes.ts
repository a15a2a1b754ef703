/** Writes assets/data/strokes.json from KANJIDIC, as shipped in the `kanji` package. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { array, number, object, string } from 'yup';

const KANJIDIC_DIRECTORY = path.join(
  path.dirname(require.resolve('kanji/package.json')),
  'dist/data/kanjidic',
);
const OUTPUT_PATH = path.join(__dirname, '../assets/data/strokes.json');

/** Forms that are common in family names and absent from KANJIDIC. */
const ADDITIONAL_ENTRIES = [
  { character: '髙', strokeCount: 11 },
  { character: '𠮷', strokeCount: 6 },
];

const entrySchema = object({
  character: string().required(),
  strokeCount: number().integer().positive().required(),
});
const kanjidicSchema = object({
  literal: array(string()).required(),
  misc: array(object({ stroke_count: array(string()).required() })).required(),
});

function readEntry(fileName: string) {
  const json: unknown = JSON.parse(readFileSync(path.join(KANJIDIC_DIRECTORY, fileName), 'utf8'));
  const { literal, misc } = kanjidicSchema.validateSync(json);
  // KANJIDIC lists the accepted count first, then common miscounts.
  return entrySchema.validateSync({ character: literal[0], strokeCount: misc[0]?.stroke_count[0] });
}

const fileNames = readdirSync(KANJIDIC_DIRECTORY).filter((fileName) => /^[0-9a-f]+\.json$/.test(fileName));
const entries = [...fileNames.sort().map(readEntry), ...ADDITIONAL_ENTRIES];
const maxStrokeCount = Math.max(...entries.map(({ strokeCount }) => strokeCount));
const strokeTable = Array.from({ length: maxStrokeCount + 1 }, (_, index) =>
  entries
    .filter(({ strokeCount }) => strokeCount === index)
    .map(({ character }) => character)
    .join(''),
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(strokeTable, null, 2)}\n`);
console.log(`Wrote ${entries.length} characters to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
