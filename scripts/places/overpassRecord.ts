import { toHiragana } from 'wanakana';

import type { PlaceCategory, PlaceRecord } from '@/domain/places';

import type { OverpassElement } from './overpassClient';

const LODGING_TYPES = ['hotel', 'guest_house', 'hostel'];

/** The first match wins, so an inn with a hot-spring bath is a lodging. */
function getCategory({ amenity, religion, tourism = '' }: OverpassElement['tags']): PlaceCategory {
  if (amenity === 'place_of_worship' && religion === 'shinto') return 'shrine';
  if (amenity === 'place_of_worship' && religion === 'buddhist') return 'temple';
  return LODGING_TYPES.includes(tourism) ? 'lodging' : 'onsen';
}

/** `null` for an element with a blank name, or a relation without geometry. */
export function convertElementToRecord(element: OverpassElement): PlaceRecord | null {
  const { tags } = element;
  const { lat, lon } = element.center ?? element;
  const name = (tags['name:ja'] ?? tags.name).trim();
  if (name === '' || lat === undefined || lon === undefined) return null;

  const reading = tags['name:ja-Hira'] ?? tags['name:ja_kana'];
  const kana = reading ? toHiragana(reading, { passRomaji: true, convertLongVowelMark: false }) : null;
  return { category: getCategory(tags), name, kana, lat, lon, isApproximate: false };
}
