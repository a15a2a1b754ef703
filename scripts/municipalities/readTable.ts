import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { tsvParse } from 'd3-dsv';
import type { Schema } from 'yup';

/** Reads and validates a table of `scripts/data`. */
export function readTable<Row>(fileName: string, rowSchema: Schema<Row>): Row[] {
  const text = readFileSync(join(__dirname, '../data', fileName), 'utf8');
  return tsvParse(text).map((row) => rowSchema.validateSync(row));
}
