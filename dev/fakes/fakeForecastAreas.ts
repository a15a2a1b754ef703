import type { Municipality } from '@/domain/profile';
import type { AreaTables } from '@/domain/weather';
import { listMunicipalities } from '@/services/municipalities';

/** One area, with one station and one weekly area; all three share `code`. */
export interface FakeArea {
  code: string;
  officeCode: string;
  name: string;
  englishName: string;
  /** The latitude of the area's first municipality, from which its temperatures are derived. */
  lat: number;
}

type AreaNames = [name: string, englishName: string];

/** Areas that lie far from the rest of their office, with a pattern of their municipality codes. */
const REMOTE_AREAS: [pattern: RegExp, code: string, ...names: AreaNames][] = [
  [/^13421$/, '130040', '小笠原諸島', 'Ogasawara Islands'],
  [/^13(36|38|40)/, '130020', '伊豆諸島', 'Izu Islands'],
  [/^01(207|6[34])/, '014030', '十勝地方', 'Tokachi Region'],
  [/^46(222|5[23])/, '460040', '奄美地方', 'Amami Region'],
];

/** Any other office is named after its prefecture. */
const NAMES_BY_OFFICE: Record<string, AreaNames> = {
  '011000': ['宗谷地方', 'Soya Region'],
  '012000': ['上川地方', 'Kamikawa Region'],
  '013000': ['網走地方', 'Abashiri Region'],
  '014100': ['釧路地方', 'Kushiro Region'],
  '015000': ['胆振地方', 'Iburi Region'],
  '016000': ['石狩地方', 'Ishikari Region'],
  '017000': ['渡島地方', 'Oshima Region'],
  '130000': ['東京地方', 'Tokyo Region'],
};

function getFakeArea(municipality: Municipality): FakeArea {
  const { officeCode, lat, prefectureName, prefectureEnglishName } = municipality;
  const remoteArea = REMOTE_AREAS.find(([pattern]) => pattern.test(municipality.code));
  if (remoteArea) {
    const [, code, name, englishName] = remoteArea;
    return { code, officeCode, name, englishName, lat };
  }
  const [name, englishName] = NAMES_BY_OFFICE[officeCode] ?? [prefectureName, prefectureEnglishName];
  return { code: officeCode, officeCode, name, englishName, lat };
}

export function listFakeAreas(officeCode: string): FakeArea[] {
  return listMunicipalities()
    .filter((municipality) => municipality.officeCode === officeCode)
    .map(getFakeArea)
    .filter((area, index, areas) => areas.findIndex(({ code }) => code === area.code) === index);
}

export function createFakeAreaTables(): AreaTables {
  const municipalities = listMunicipalities();
  const officeCodes = [...new Set(municipalities.map(({ officeCode }) => officeCode))];
  const areas = officeCodes.flatMap(listFakeAreas);
  return {
    hierarchy: {
      class10s: Object.fromEntries(
        areas.map(({ code, name, englishName, officeCode }) => [
          code,
          { name, enName: englishName, parent: officeCode },
        ]),
      ),
      class15s: Object.fromEntries(areas.map(({ code }) => [code, { parent: code }])),
      class20s: Object.fromEntries(
        municipalities.map((municipality) => [
          `${municipality.code}00`,
          { parent: getFakeArea(municipality).code },
        ]),
      ),
    },
    stations: Object.fromEntries(
      officeCodes.map((officeCode) => [
        officeCode,
        listFakeAreas(officeCode).map(({ code }) => ({ class10: code, amedas: [code] })),
      ]),
    ),
    weekAreas: Object.fromEntries(areas.map(({ code }) => [code, [code]])),
  };
}
