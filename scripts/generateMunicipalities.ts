import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Address, KenAllAddress } from 'yubin';

import type {
  MunicipalityFile,
  MunicipalityRow,
  PostalCodeFile,
  SearchKeyFile,
} from '@/services/municipalities/files';

import { getMunicipalityCoordinates, listExternalOfficeCodes } from './municipalities/coordinates';
import { getOfficeCode } from './municipalities/forecastOffices';
import { getMunicipalityName, listPrefectureNames } from './municipalities/names';
import { listPostalAddresses } from './municipalities/postalAddresses';
import { createPostalTable } from './municipalities/postalRanges';
import { createMunicipalityKeys, listAreaKeys } from './municipalities/searchKeys';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/data');

/** One residential address of each municipality, in code order. Business addresses have no readings. */
function listMunicipalityAddresses(addresses: readonly Address[]): KenAllAddress[] {
  const residentialAddresses = addresses.filter((address) => address.source === 'ken_all');
  const addressByCode = new Map(residentialAddresses.map((address) => [address.jisCode, address]));
  return [...addressByCode.values()].sort((first, second) => Number(first.jisCode) - Number(second.jisCode));
}

function createMunicipalityRow(address: KenAllAddress): MunicipalityRow {
  const { city, local } = getMunicipalityName(address);
  const name = (city?.name ?? '') + local.name;
  const kana = (city?.kana ?? '') + local.kana;
  const englishName = city ? `${local.englishName}, ${city.englishName}` : local.englishName;
  const { lat, lon } = getMunicipalityCoordinates(address.jisCode, address.prefecture, name);
  return [address.jisCode, name, kana, englishName, lat, lon, getOfficeCode(address.jisCode)];
}

function writeDataFile(fileName: string, data: MunicipalityFile | PostalCodeFile | SearchKeyFile): void {
  const json = `${JSON.stringify(data)}\n`;
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${Math.round(Buffer.byteLength(json) / 1000)} KB`);
}

function generateMunicipalities(): void {
  const addresses = listPostalAddresses();
  const municipalityAddresses = listMunicipalityAddresses(addresses);
  const municipalityCodes = municipalityAddresses.map((address) => address.jisCode);
  const prefectures = listPrefectureNames();

  writeDataFile('municipalities.json', {
    prefectures: prefectures.map(({ name, englishName }) => ({ name, englishName })),
    municipalities: municipalityAddresses.map(createMunicipalityRow),
    externalOfficeCodes: listExternalOfficeCodes(),
  });
  writeDataFile('municipalitiesSearchKeys.json', {
    prefectureKeys: prefectures.map(listAreaKeys),
    municipalityKeys: municipalityAddresses.map(getMunicipalityName).map(createMunicipalityKeys),
  });
  writeDataFile('postalCodes.json', { table: createPostalTable(addresses, municipalityCodes) });
  console.log(`${addresses.length} postal codes in ${municipalityCodes.length} municipalities`);
}

generateMunicipalities();
