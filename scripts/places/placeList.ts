import { tsvParse } from 'd3-dsv';
import { boolean, number, object, string } from 'yup';

import { PLACE_CATEGORIES, type PlaceRecord } from '@/domain/places';

/** The coordinate limits enclose Japan, so that swapped columns fail. */
const rowSchema = object({
  category: string().required().oneOf(PLACE_CATEGORIES),
  name: string().trim().required(),
  kana: string().trim().required(),
  latitude: number().required().min(20).max(46),
  longitude: number().required().min(122).max(154),
  is_approximate: boolean().required(),
});

/** Parses the text of `scripts/data/places.tsv`. An invalid row throws with its line number. */
export function parsePlaceList(tsvText: string): PlaceRecord[] {
  return tsvParse(tsvText).map((rawRow, rowIndex) => {
    try {
      const { category, name, kana, latitude, longitude, is_approximate } = rowSchema.validateSync(rawRow);
      return { category, name, kana, lat: latitude, lon: longitude, isApproximate: is_approximate };
    } catch (cause) {
      throw new Error(`line ${rowIndex + 2} of the place list is invalid: ${String(cause)}`, { cause });
    }
  });
}
