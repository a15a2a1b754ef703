import { distance } from '@turf/distance';

import {
  findMunicipalityByCode,
  findMunicipalityByPostalCode,
  listMunicipalities,
} from '@/services/municipalities';

import { listPostalAddresses } from '../../municipalities/postalAddresses';
import { countMismatches, measureLargestError, type Measurement, type ReferenceData } from '../check';

const POSTAL_CODE_COUNT = 142_874;
const MAX_OFFICE_DISTANCE_KM = 5;

function checkPostalCodes(): Measurement[] {
  const samples = listPostalAddresses().map(({ postalCode, jisCode }) => ({
    label: postalCode,
    actual: findMunicipalityByPostalCode(postalCode)?.code,
    expected: jisCode,
  }));
  const resolvedCount = samples.filter(({ actual }) => actual !== undefined).length;
  return [
    { name: 'Postal codes that resolve', value: resolvedCount, unit: 'codes', min: POSTAL_CODE_COUNT },
    countMismatches('Municipality of each postal code', samples),
  ];
}

function checkOfficeLocations(reference: ReferenceData): Measurement {
  const rows = reference.readTable('places/municipal-offices.tsv', [
    'jis_code',
    'name',
    'latitude',
    'longitude',
  ]);
  // The reference also lists designated cities as a whole, and abolished wards.
  const offices = rows.flatMap((row) => {
    const municipality = findMunicipalityByCode(row.jis_code);
    return municipality ? [{ row, municipality }] : [];
  });
  const samples = offices.map(({ row, municipality: { name, lat, lon } }) => ({
    label: name,
    error: distance([lon, lat], [Number(row.longitude), Number(row.latitude)]),
  }));
  return measureLargestError('Distance to the municipal office', samples, {
    max: MAX_OFFICE_DISTANCE_KM,
    unit: 'km',
  });
}

function checkForecastOffices(reference: ReferenceData): Measurement {
  const rows = reference.readTable('jma/municipality-areas.tsv', ['jis_code', 'request_office_code']);
  const officeByCode = new Map(rows.map((row) => [row.jis_code, row.request_office_code]));
  const samples = listMunicipalities().map(({ code, name, officeCode }) => ({
    label: `${code} ${name}`,
    actual: officeCode,
    expected: officeByCode.get(code),
  }));
  return countMismatches('Forecast office', samples);
}

export function runCheck(reference: ReferenceData): Measurement[] {
  return [...checkPostalCodes(), checkOfficeLocations(reference), checkForecastOffices(reference)];
}
