/**
 * The postal table is one string of fixed-width base-36 records in ascending order, so it is searched in place
 * and costs nothing to load. A record is a run of consecutive postal codes of one municipality.
 */
export interface PostalRange {
  /** The first postal code, as a number. */
  start: number;
  length: number;
  municipalityIndex: number;
}

const RADIX = 36;
const START_WIDTH = 5;
const LENGTH_WIDTH = 1;
const INDEX_WIDTH = 3;
const RECORD_WIDTH = START_WIDTH + LENGTH_WIDTH + INDEX_WIDTH;

export const MAX_RANGE_LENGTH = RADIX ** LENGTH_WIDTH - 1;

function encodeField(value: number, width: number): string {
  return value.toString(RADIX).padStart(width, '0');
}

function decodeField(table: string, offset: number, width: number): number {
  return parseInt(table.slice(offset, offset + width), RADIX);
}

export function encodePostalRange({ start, length, municipalityIndex }: PostalRange): string {
  return (
    encodeField(start, START_WIDTH) +
    encodeField(length, LENGTH_WIDTH) +
    encodeField(municipalityIndex, INDEX_WIDTH)
  );
}

function decodePostalRange(table: string, recordIndex: number): PostalRange {
  const offset = recordIndex * RECORD_WIDTH;
  return {
    start: decodeField(table, offset, START_WIDTH),
    length: decodeField(table, offset + START_WIDTH, LENGTH_WIDTH),
    municipalityIndex: decodeField(table, offset + START_WIDTH + LENGTH_WIDTH, INDEX_WIDTH),
  };
}

export function findMunicipalityIndex(table: string, postalCode: number): number | null {
  let lowIndex = 0;
  let highIndex = table.length / RECORD_WIDTH - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const range = decodePostalRange(table, middleIndex);
    if (postalCode < range.start) highIndex = middleIndex - 1;
    else if (postalCode >= range.start + range.length) lowIndex = middleIndex + 1;
    else return range.municipalityIndex;
  }
  return null;
}
