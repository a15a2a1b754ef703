import { array, mixed, object, string } from 'yup';

import type { Forecast } from './forecastSchema';
import type { ResolvedArea } from './types';

/** JMA's three constant files, as downloaded. */
export interface AreaTables {
  /** `area.json`: municipality (class20) → class15 → class10. */
  hierarchy: unknown;
  /** `forecast_area.json`: office → class10 areas and their stations. */
  stations: unknown;
  /** `week_area05.json`: class10 → weekly areas. */
  weekAreas: unknown;
}

const STRICT = { strict: true };
const WARD_CODE_PATTERN = /^\d{2}1\d{2}$/;

// The tables hold about 2,300 entries, so only those on the municipality's path are validated in depth.
const tableSchema = mixed(
  (value): value is Record<string, unknown> => typeof value === 'object' && value !== null,
).required();
const hierarchySchema = object({
  class20s: tableSchema,
  class15s: tableSchema,
  class10s: tableSchema,
}).required();
const childSchema = object({ parent: string().required() }).required();
const class10Schema = object({ enName: string().required(), parent: string().required() }).required();
const codesSchema = array(string().required()).required().min(1);
const officeStationsSchema = array(object({ class10: string().required(), amedas: codesSchema })).required();

/** The municipality's code, then for a ward the codes that its city can have: 14118, 14110, 14100. */
function getCandidateCodes(municipalityCode: string): string[] {
  const codes = [municipalityCode];
  if (WARD_CODE_PATTERN.test(municipalityCode)) {
    for (let tensDigit = Number(municipalityCode[3]); tensDigit >= 0; tensDigit -= 1) {
      codes.push(`${municipalityCode.slice(0, 3)}${tensDigit}0`);
    }
  }
  return codes;
}

/** A class20 code is a municipality code plus 00, or plus 01, 02… for the parts of a split one. */
function findClass20Code(class20s: Record<string, unknown>, municipalityCode: string): string | undefined {
  return getCandidateCodes(municipalityCode)
    .flatMap((code) => [`${code}00`, `${code}01`])
    .find((class20Code) => class20Code in class20s);
}

/**
 * @returns `null` when the tables do not list `municipalityCode`.
 * @throws ValidationError when a table has another shape.
 */
export function resolveArea(tables: AreaTables, municipalityCode: string): ResolvedArea | null {
  const { class20s, class15s, class10s } = hierarchySchema.validateSync(tables.hierarchy, STRICT);
  const class20Code = findClass20Code(class20s, municipalityCode);
  if (class20Code === undefined) {
    return null;
  }
  const class15Code = childSchema.validateSync(class20s[class20Code], STRICT).parent;
  const code = childSchema.validateSync(class15s[class15Code], STRICT).parent;
  const { enName, parent: officeCode } = class10Schema.validateSync(class10s[code], STRICT);

  const stationsByOffice = tableSchema.validateSync(tables.stations, STRICT);
  const officeStations = officeStationsSchema.validateSync(stationsByOffice[officeCode], STRICT);
  const weekAreasByCode = tableSchema.validateSync(tables.weekAreas, STRICT);
  return {
    code,
    englishName: enName,
    stationCodes: officeStations.find(({ class10 }) => class10 === code)?.amedas ?? [],
    weekAreaCodes: codesSchema.validateSync(weekAreasByCode[code], STRICT),
  };
}

/** Whether `forecast` still holds the area, its principal station and one of its weekly areas. */
export function areAreaCodesCurrent(resolvedArea: ResolvedArea, [shortTerm, weekly]: Forecast): boolean {
  const [weatherSeries, , temperatureSeries] = shortTerm.timeSeries;
  return (
    weatherSeries.areas.some(({ area }) => area.code === resolvedArea.code) &&
    temperatureSeries.areas.some(({ area }) => area.code === resolvedArea.stationCodes[0]) &&
    weekly.timeSeries[0].areas.some(({ area }) => resolvedArea.weekAreaCodes.includes(area.code))
  );
}
