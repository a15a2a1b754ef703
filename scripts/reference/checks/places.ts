import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EHO_BEARINGS_DEG, isBearingInSector } from '@/domain/direction';
import { createDisplacementCalculator, type Coordinates } from '@/domain/geo';
import {
  createPlaceTable,
  findPlacesInRadius,
  PLACE_CATEGORIES,
  selectSectorResults,
  type PlaceCategory,
  type PlaceRecord,
} from '@/domain/places';
import { findMunicipalityByCode } from '@/services/municipalities';

import { normalizeName } from '../../places/mergePlaces';
import { parsePlaceList } from '../../places/placeList';
import { countMismatches, type Measurement, type ReferenceData } from '../check';

const LIST_PATH = path.join(__dirname, '../../data/places.tsv');
const SITE_RADIUS_KM = 0.3;
const TOWN_RADIUS_KM = 2;
/** A shorter reference name, such as 神社, is a part of too many names to identify a place. */
const MIN_PARTIAL_NAME_LENGTH = 3;
const SECTOR_WIDTH_DEG = 30;
const SECTOR_RADIUS_KM = 100;

/** The municipality of each prefectural office. */
// prettier-ignore
const CAPITAL_CODES = [
  '01101', '02201', '03201', '04101', '05201', '06201', '07201', '08201', '09201', '10201', '11107', '12101',
  '13104', '14104', '15103', '16201', '17201', '18201', '19201', '20201', '21201', '22101', '23106', '24201',
  '25201', '26102', '27128', '28110', '29201', '30201', '31201', '32201', '33101', '34101', '35203', '36201',
  '37201', '38201', '39201', '40132', '41201', '42201', '43101', '44201', '45201', '46201', '47201',
];

function readCoordinates(row: Record<'latitude' | 'longitude', string>): Coordinates {
  return { lat: Number(row.latitude), lon: Number(row.longitude) };
}

function readReferencePlaces(reference: ReferenceData): PlaceRecord[] {
  const rows = reference.readTable('places/places.tsv', ['category', 'name', 'latitude', 'longitude']);
  return PLACE_CATEGORIES.flatMap((category) =>
    rows
      .filter((row) => row.category === category)
      .map((row) => ({
        ...readCoordinates(row),
        category,
        name: row.name,
        kana: null,
        isApproximate: false,
      })),
  );
}

/** Either name may add a prefix or a suffix to the other: 成田山新勝寺 and 新勝寺. */
function isNamesake(listedName: string, referenceName: string): boolean {
  const listed = normalizeName(listedName);
  const candidate = normalizeName(referenceName);
  return (
    candidate.includes(listed) || (candidate.length >= MIN_PARTIAL_NAME_LENGTH && listed.includes(candidate))
  );
}

function checkEntries(records: PlaceRecord[], referencePlaces: PlaceRecord[]): Measurement[] {
  const listedTable = createPlaceTable(records, true);
  const referenceTable = createPlaceTable(referencePlaces, false);

  function hasNamesake(record: PlaceRecord): boolean {
    // The reference files a hot spring with a single inn under either category.
    const isInnOrBath = record.category === 'lodging' || record.category === 'onsen';
    const categories: PlaceCategory[] = isInnOrBath ? ['lodging', 'onsen'] : [record.category];
    return findPlacesInRadius(referenceTable, record, SITE_RADIUS_KM, categories).some(({ name }) =>
      isNamesake(record.name, name),
    );
  }

  function isInHotSpringTown(record: PlaceRecord): boolean {
    if (record.category === 'onsen') {
      return findPlacesInRadius(referenceTable, record, TOWN_RADIUS_KM, ['onsen', 'lodging']).length > 0;
    }
    return (
      record.category === 'lodging' &&
      findPlacesInRadius(listedTable, record, TOWN_RADIUS_KM, ['onsen']).length > 0
    );
  }

  function getPrecision(record: PlaceRecord): 'exact' | 'approximate' | 'unconfirmed' {
    if (hasNamesake(record)) return 'exact';
    return isInHotSpringTown(record) ? 'approximate' : 'unconfirmed';
  }

  return PLACE_CATEGORIES.map((category) =>
    countMismatches(
      `Location of each ${category}`,
      records
        .filter((record) => record.category === category)
        .map((record) => ({
          label: `${record.name} (${record.lat}, ${record.lon})`,
          actual: getPrecision(record),
          expected: record.isApproximate ? 'approximate' : 'exact',
        })),
    ),
  );
}

/** A sector covers inhabited land if it contains one of `settlements`. */
function checkEhoCoverage(records: PlaceRecord[], settlements: Coordinates[]): Measurement {
  const table = createPlaceTable(records, true);
  const samples = CAPITAL_CODES.flatMap((code) => {
    const capital = findMunicipalityByCode(code);
    if (!capital) throw new Error(`CAPITAL_CODES has the unknown municipality code ${code}`);

    const places = findPlacesInRadius(table, capital, SECTOR_RADIUS_KM, PLACE_CATEGORIES);
    const calculateDisplacement = createDisplacementCalculator(capital);
    const inhabitedBearingsDeg = settlements
      .map(({ lat, lon }) => calculateDisplacement(lat, lon))
      .filter(({ distanceKm }) => distanceKm <= SECTOR_RADIUS_KM)
      .map(({ bearingDeg }) => bearingDeg);

    return EHO_BEARINGS_DEG.map((centerDeg) => ({ centerDeg, widthDeg: SECTOR_WIDTH_DEG }))
      .filter((sector) => inhabitedBearingsDeg.some((bearingDeg) => isBearingInSector(bearingDeg, sector)))
      .map((sector) => ({
        label: `${capital.name} ${sector.centerDeg}°`,
        actual: selectSectorResults(places, [sector]).length > 0 ? 'covered' : 'empty',
        expected: 'covered',
      }));
  });
  return countMismatches('Results in each inhabited ehō of a prefectural capital', samples);
}

export function runCheck(reference: ReferenceData): Measurement[] {
  const records = parsePlaceList(readFileSync(LIST_PATH, 'utf8'));
  const referencePlaces = readReferencePlaces(reference);
  const offices = reference
    .readTable('places/municipal-offices.tsv', ['latitude', 'longitude'])
    .map(readCoordinates);
  // Reference places reveal the islands and coasts that have no municipal office.
  const settlements = [...offices, ...referencePlaces];
  return [...checkEntries(records, referencePlaces), checkEhoCoverage(records, settlements)];
}
