import { toRomaji } from 'wanakana';

import { createSearchKey, KEY_SEPARATOR } from '@/services/municipalities/searchKey';

import { removeSuffix, type AreaName, type MunicipalityName } from './names';

/** Kanji, kana and romaji; in each, with and without the suffix. */
function listSpellingsByScript(area: AreaName): string[][] {
  const base = removeSuffix(area);
  return [
    [area.name, base.name],
    [area.kana, base.kana],
    [toRomaji(area.kana), toRomaji(base.kana), area.englishName],
  ];
}

export function listAreaKeys(area: AreaName): string[] {
  return [...new Set(listSpellingsByScript(area).flat().map(createSearchKey))];
}

/** 札幌市中央区, 札幌中央区 and so on, within each script. */
function listCombinedKeys(city: AreaName, ward: AreaName): string[] {
  const wardSpellings = listSpellingsByScript(ward);
  return listSpellingsByScript(city).flatMap((citySpellings, scriptIndex) =>
    citySpellings.map((citySpelling) => createSearchKey(citySpelling + wardSpellings[scriptIndex]?.[0])),
  );
}

/** Every key of a municipality, each between separators: `|千代田区|千代田|ちよだく|…|`. */
export function createMunicipalityKeys({ city, local }: MunicipalityName): string {
  const cityKeys = city ? [...listAreaKeys(city), ...listCombinedKeys(city, local)] : [];
  return ['', ...new Set([...listAreaKeys(local), ...cityKeys]), ''].join(KEY_SEPARATOR);
}
