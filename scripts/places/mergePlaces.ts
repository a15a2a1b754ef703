import { getDisplacement } from '@/domain/geo';
import type { PlaceRecord } from '@/domain/places';

interface Entry {
  record: PlaceRecord;
  normalizedName: string;
  isListed: boolean;
}

const SITE_RADIUS_KM = 0.3;
const TOWN_RADIUS_KM = 2;
/** Wider than `TOWN_RADIUS_KM` throughout Japan, so a duplicate lies in the same or an adjacent cell. */
const CELL_SIZE_DEG = 0.03;
const CELL_OFFSETS = [-1, 0, 1];

// prettier-ignore
const STANDARD_CHARACTERS: Record<string, string> = {
  龍: '竜', 國: '国', 藏: '蔵', 澤: '沢', 嶋: '島', 嶽: '岳', 瀧: '滝', 寶: '宝', 廣: '広', 圓: '円',
  淺: '浅', 榮: '栄', 嚴: '厳', 彌: '弥', 萬: '万', 舘: '館', 髙: '高', 﨑: '崎', ヶ: 'ケ', ノ: 'の',
  櫻: '桜', 淨: '浄', 眞: '真', 總: '総', 靈: '霊', 觀: '観', 壽: '寿', 禪: '禅', 佛: '仏', 會: '会',
  縣: '県', 氣: '気', 體: '体', 賣: '売', 峯: '峰', 來: '来', 之: 'の', 乃: 'の',
};

/** Ignores width, case, spaces, parenthesised notes, old character forms and a leading `草津温泉 `. */
export function normalizeName(name: string): string {
  const compactName = name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\S+温泉\s+(?=[^\s(])/, '')
    .replace(/(?!^)\(.*?\)|[\s・]/g, '');
  return Array.from(compactName, (character) => STANDARD_CHARACTERS[character] ?? character).join('');
}

function isDuplicate(kept: Entry, candidate: Entry): boolean {
  const { category, isApproximate } = kept.record;
  if (category !== candidate.record.category) return false;

  // The list and OpenStreetMap often differ by a prefix (成田山新勝寺, 新勝寺). Across a whole town that
  // rule would also join different inns (松屋, 小松屋).
  const isLocatedByTown = isApproximate || (kept.isListed && category === 'onsen');
  const hasSameName =
    kept.isListed && !isLocatedByTown
      ? kept.normalizedName.endsWith(candidate.normalizedName) ||
        candidate.normalizedName.endsWith(kept.normalizedName)
      : kept.normalizedName === candidate.normalizedName;

  const maxDistanceKm = isLocatedByTown ? TOWN_RADIUS_KM : SITE_RADIUS_KM;
  return hasSameName && getDisplacement(kept.record, candidate.record).distanceKm <= maxDistanceKm;
}

function getCellKey({ lat, lon }: PlaceRecord, rowOffset = 0, columnOffset = 0): string {
  return `${Math.floor(lat / CELL_SIZE_DEG) + rowOffset},${Math.floor(lon / CELL_SIZE_DEG) + columnOffset}`;
}

/** `kept`, with the reading that it lacks and, for an approximate lodging, the exact coordinates. */
function combineRecords(kept: PlaceRecord, duplicate: PlaceRecord): PlaceRecord {
  const { lat, lon, isApproximate } = kept.isApproximate && kept.category === 'lodging' ? duplicate : kept;
  return { ...kept, kana: kept.kana ?? duplicate.kana, lat, lon, isApproximate };
}

/** Keeps every listed record, and adds each OpenStreetMap record that has no namesake nearby. */
export function mergePlaces(
  listedRecords: readonly PlaceRecord[],
  osmRecords: readonly PlaceRecord[],
): PlaceRecord[] {
  const entriesByCell = new Map<string, Entry[]>();

  function addEntry(entry: Entry): void {
    const cellKey = getCellKey(entry.record);
    entriesByCell.set(cellKey, [...(entriesByCell.get(cellKey) ?? []), entry]);
  }

  function getNearbyEntries(record: PlaceRecord): Entry[] {
    return CELL_OFFSETS.flatMap((rowOffset) =>
      CELL_OFFSETS.flatMap(
        (columnOffset) => entriesByCell.get(getCellKey(record, rowOffset, columnOffset)) ?? [],
      ),
    );
  }

  for (const record of listedRecords) {
    addEntry({ record, normalizedName: normalizeName(record.name), isListed: true });
  }
  for (const record of osmRecords) {
    const candidate = { record, normalizedName: normalizeName(record.name), isListed: false };
    const kept = getNearbyEntries(record).find((entry) => isDuplicate(entry, candidate));
    if (kept) kept.record = combineRecords(kept.record, record);
    else addEntry(candidate);
  }
  return [...entriesByCell.values()].flat().map(({ record }) => record);
}
