import { encodePostalRange, MAX_RANGE_LENGTH, type PostalRange } from '@/services/municipalities/postalTable';

/**
 * Merges consecutive postal codes of one municipality into ranges.
 *
 * @param addresses In ascending order of postal code.
 * @param municipalityCodes In the order of municipalities.json.
 */
export function createPostalTable(
  addresses: readonly { postalCode: string; jisCode: string }[],
  municipalityCodes: readonly string[],
): string {
  const indexByCode = new Map(municipalityCodes.map((code, index) => [code, index]));
  const ranges: PostalRange[] = [];

  for (const { postalCode, jisCode } of addresses) {
    const municipalityIndex = indexByCode.get(jisCode);
    if (municipalityIndex === undefined)
      throw new Error(`postal code ${postalCode} has unknown jisCode ${jisCode}`);

    const start = Number(postalCode);
    const range = ranges.at(-1);
    const isContinuation =
      range?.municipalityIndex === municipalityIndex && range.start + range.length === start;
    if (isContinuation && range.length < MAX_RANGE_LENGTH) range.length++;
    else ranges.push({ start, length: 1, municipalityIndex });
  }
  return ranges.map(encodePostalRange).join('');
}
