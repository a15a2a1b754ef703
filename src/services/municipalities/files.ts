/** The files that `npm run generate:municipalities` writes. Each is evaluated on its first use. */

export type MunicipalityRow = [
  code: string,
  name: string,
  kana: string,
  englishName: string,
  lat: number,
  lon: number,
  officeCode: string,
];

export interface MunicipalityFile {
  /** In code order, from Hokkaido. */
  prefectures: { name: string; englishName: string }[];
  /** In code order. */
  municipalities: MunicipalityRow[];
  /** Municipalities whose office, and so their coordinates, lie in another municipality. */
  externalOfficeCodes: string[];
}

/** Both arrays are parallel to those of `MunicipalityFile`. */
export interface SearchKeyFile {
  prefectureKeys: string[][];
  /** One string per municipality, with each key between separators. */
  municipalityKeys: string[];
}

export interface PostalCodeFile {
  /** See postalTable.ts. */
  table: string;
}

export function loadMunicipalityFile(): MunicipalityFile {
  return require('@assets/data/municipalities.json');
}

export function loadSearchKeyFile(): SearchKeyFile {
  return require('@assets/data/municipalitiesSearchKeys.json');
}

export function loadPostalCodeFile(): PostalCodeFile {
  return require('@assets/data/postalCodes.json');
}
