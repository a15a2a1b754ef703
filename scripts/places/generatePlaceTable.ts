import { readFile, rename, writeFile } from 'node:fs/promises';

import { createPlaceTable, type PlaceRecord } from '@/domain/places';

import { mergePlaces } from './mergePlaces';
import { fetchPrefectureElements, type OverpassOptions } from './overpassClient';
import { convertElementToRecord } from './overpassRecord';
import { parsePlaceList } from './placeList';

export interface GenerationOptions {
  listPath: string;
  outputPath: string;
  /** `null` builds the table from the list alone. */
  overpass: OverpassOptions | null;
  log: (message: string) => void;
}

const PREFECTURE_COUNT = 47;

async function fetchOsmRecords(
  overpass: OverpassOptions,
  log: GenerationOptions['log'],
): Promise<PlaceRecord[]> {
  const recordsByPrefecture: PlaceRecord[][] = [];
  // One request at a time: the public servers limit concurrent queries.
  for (let prefectureNumber = 1; prefectureNumber <= PREFECTURE_COUNT; prefectureNumber++) {
    const prefectureCode = `JP-${String(prefectureNumber).padStart(2, '0')}`;
    const elements = await fetchPrefectureElements(prefectureCode, overpass, log);
    const records = elements.flatMap((element) => convertElementToRecord(element) ?? []);
    recordsByPrefecture.push(records);
    log(`[${prefectureNumber}/${PREFECTURE_COUNT}] ${prefectureCode}: ${records.length} places`);
  }
  return recordsByPrefecture.flat();
}

/** Replaces the file at `outputPath` atomically, and only after every step has succeeded. */
export async function generatePlaceTable({
  listPath,
  outputPath,
  overpass,
  log,
}: GenerationOptions): Promise<void> {
  const listedRecords = parsePlaceList(await readFile(listPath, 'utf8'));
  const records = overpass ? mergePlaces(listedRecords, await fetchOsmRecords(overpass, log)) : listedRecords;
  const isMajorPlacesOnly = overpass === null;

  const temporaryPath = `${outputPath}.tmp`;
  await writeFile(temporaryPath, `${JSON.stringify(createPlaceTable(records, isMajorPlacesOnly))}\n`);
  await rename(temporaryPath, outputPath);
  log(`Wrote ${records.length} places, ${listedRecords.length} of them from the list, to ${outputPath}`);
}
