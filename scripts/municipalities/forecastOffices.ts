import { object, string } from 'yup';

import { readTable } from './readTable';

/** Hokkaido, Kagoshima and Okinawa, by inclusive ranges of municipality codes. */
const officeRanges = readTable(
  'forecastOffices.tsv',
  object({
    first_code: string().required(),
    last_code: string().required(),
    office_code: string().required(),
  }),
);

/** The office whose forecast file holds the municipality. Other prefectures have one office, `PP0000`. */
export function getOfficeCode(municipalityCode: string): string {
  const prefectureCode = municipalityCode.slice(0, 2);
  const ranges = officeRanges.filter((row) => row.first_code.startsWith(prefectureCode));
  if (ranges.length === 0) return `${prefectureCode}0000`;

  const range = ranges.find((row) => row.first_code <= municipalityCode && municipalityCode <= row.last_code);
  if (!range) throw new Error(`municipality ${municipalityCode} is in no range of forecastOffices.tsv`);
  return range.office_code;
}
