import { object, string } from 'yup';

import { createDisplacementCalculator } from '@/domain/geo';
import { PLACE_CATEGORIES } from '@/domain/places';
import { findMunicipalityByCode, listMunicipalities } from '@/services/municipalities';

import { readTable } from '../municipalities/readTable';

const rowSchema = object({
  category: string().required().oneOf(PLACE_CATEGORIES),
  name: string().required(),
  kana: string().required(),
  municipality_code: string().required(),
  latitude: string().required(),
  longitude: string().required(),
  is_approximate: string().required().oneOf(['true', 'false']),
});

const rows = readTable('places.tsv', rowSchema);
type Row = (typeof rows)[number];

const PREFECTURE_CODES = Array.from({ length: 47 }, (_, index) => String(index + 1).padStart(2, '0'));
/** A merged city can reach past many neighbours: 浜益温泉 is nearer to 17 other centres than to Ishikari's. */
const MAX_NEARER_MUNICIPALITY_COUNT = 20;

function listDuplicateKeys(getKey: (row: Row) => string): string[] {
  const keys = rows.map(getKey).sort();
  return keys.filter((key, index) => key === keys[index - 1]);
}

function countNearerMunicipalities({ latitude, longitude, municipality_code }: Row): number {
  const municipality = findMunicipalityByCode(municipality_code);
  if (!municipality) return Infinity;

  const calculateDisplacement = createDisplacementCalculator({
    lat: Number(latitude),
    lon: Number(longitude),
  });
  const { distanceKm } = calculateDisplacement(municipality.lat, municipality.lon);
  return listMunicipalities().filter(
    ({ lat, lon }) => calculateDisplacement(lat, lon).distanceKm < distanceKm,
  ).length;
}

describe('the place list', () => {
  it('has at least 2,000 places', () => {
    expect(rows.length).toBeGreaterThanOrEqual(2000);
  });

  it.each([
    [12, 'shrine'],
    [12, 'temple'],
    [6, 'onsen'],
    [4, 'lodging'],
  ])('has at least %i places of the category %s in every prefecture', (minCount, category) => {
    const codes = rows.filter((row) => row.category === category).map((row) => row.municipality_code);
    const prefecturesBelowMinimum = PREFECTURE_CODES.filter(
      (prefectureCode) => codes.filter((code) => code.startsWith(prefectureCode)).length < minCount,
    );
    expect(prefecturesBelowMinimum).toEqual([]);
  });

  it('writes every reading in hiragana', () => {
    expect(rows.filter(({ kana }) => !/^[ぁ-ゔー]+$/.test(kana))).toEqual([]);
  });

  it('writes every coordinate with four decimals', () => {
    const coordinates = rows.flatMap(({ latitude, longitude }) => [latitude, longitude]);
    expect(coordinates.filter((coordinate) => !/^\d{2,3}\.\d{4}$/.test(coordinate))).toEqual([]);
  });

  it('marks no shrine or temple as approximate', () => {
    const approximateRows = rows.filter((row) => row.is_approximate === 'true');
    expect(approximateRows.filter(({ category }) => ['shrine', 'temple'].includes(category))).toEqual([]);
  });

  it('locates every place near its municipality', () => {
    expect(rows.filter((row) => countNearerMunicipalities(row) > MAX_NEARER_MUNICIPALITY_COUNT)).toEqual([]);
  });

  it('is sorted by municipality code', () => {
    const codes = rows.map((row) => row.municipality_code);
    expect(codes).toEqual([...codes].sort());
  });

  it('lists a name once per municipality and category', () => {
    expect(listDuplicateKeys((row) => `${row.municipality_code} ${row.category} ${row.name}`)).toEqual([]);
  });

  it('lists a coordinate pair once per category', () => {
    expect(listDuplicateKeys((row) => `${row.category} ${row.latitude} ${row.longitude}`)).toEqual([]);
  });
});
