import { getDisplacement, type Coordinates } from '@/domain/geo';
import { parsePostalCode, type Municipality } from '@/domain/profile';

import {
  loadMunicipalityFile,
  loadPostalCodeFile,
  type MunicipalityFile,
  type MunicipalityRow,
} from './files';
import { findMunicipalityIndex } from './postalTable';

let cachedMunicipalities: readonly Municipality[] | undefined;

/** 0 (Hokkaido) to 46 (Okinawa). */
export function getPrefectureIndex(municipalityCode: string): number {
  return Number(municipalityCode.slice(0, 2)) - 1;
}

function createMunicipality(
  row: MunicipalityRow,
  prefectures: MunicipalityFile['prefectures'],
): Municipality {
  const [code, name, kana, englishName, lat, lon, officeCode] = row;
  const prefecture = prefectures[getPrefectureIndex(code)];
  if (!prefecture) throw new RangeError(`municipality code ${code} names no prefecture`);
  return {
    code,
    name,
    kana,
    englishName,
    prefectureName: prefecture.name,
    prefectureEnglishName: prefecture.englishName,
    lat,
    lon,
    officeCode,
  };
}

/** Every municipality in code order, which runs from Hokkaido to Okinawa. */
export function listMunicipalities(): readonly Municipality[] {
  const { municipalities, prefectures } = loadMunicipalityFile();
  cachedMunicipalities ??= municipalities.map((row) => createMunicipality(row, prefectures));
  return cachedMunicipalities;
}

/** @param code Five digits. A designated city is listed only as its wards, so its own code gives `null`. */
export function findMunicipalityByCode(code: string): Municipality | null {
  return listMunicipalities().find((municipality) => municipality.code === code) ?? null;
}

/** @param postalCode In any form that `parsePostalCode` accepts. */
export function findMunicipalityByPostalCode(postalCode: string): Municipality | null {
  const digits = parsePostalCode(postalCode);
  if (digits === null) return null;
  const index = findMunicipalityIndex(loadPostalCodeFile().table, Number(digits));
  return index === null ? null : (listMunicipalities()[index] ?? null);
}

/**
 * The municipality with the nearest centre, which need not contain the point. Municipalities whose office lies
 * outside them are left out, or a point in Kagoshima would be named after an island village.
 */
export function findNearestMunicipality(point: Coordinates): Municipality {
  const { externalOfficeCodes } = loadMunicipalityFile();
  return listMunicipalities()
    .filter(({ code }) => !externalOfficeCodes.includes(code))
    .map((municipality) => ({
      municipality,
      distanceKm: getDisplacement(point, municipality).distanceKm,
    }))
    .reduce((nearest, candidate) => (candidate.distanceKm < nearest.distanceKm ? candidate : nearest))
    .municipality;
}
