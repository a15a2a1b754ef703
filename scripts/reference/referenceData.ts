import { tsvParse } from 'd3-dsv';

/** Paths are relative to the reference directory: `computed/solar-terms.tsv`. */
export interface ReferenceData {
  readText(relativePath: string): string;
  /** Throws when the TSV file lacks one of `columns`. */
  readTable<Column extends string>(
    relativePath: string,
    columns: readonly Column[],
  ): Record<Column, string>[];
}

export function createReferenceData(readText: (relativePath: string) => string): ReferenceData {
  function readTable<Column extends string>(relativePath: string, columns: readonly Column[]) {
    const rows = tsvParse<Column>(readText(relativePath));
    const missingColumn = columns.find((column) => !rows.columns.includes(column));
    if (missingColumn !== undefined) {
      throw new Error(`${relativePath} has no column "${missingColumn}"`);
    }
    // tsvParse gives every row every column, with an empty string for a missing cell.
    return rows as Record<Column, string>[];
  }
  return { readText, readTable };
}
