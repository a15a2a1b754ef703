import type { Municipality } from '../profile';
import type { IsoDate } from '../time';

export type WeatherMunicipality = Pick<
  Municipality,
  'code' | 'officeCode' | 'prefectureName' | 'prefectureEnglishName'
>;

/** The codes under which a municipality appears in its office's forecast. */
export interface ResolvedArea {
  /** The class10 area: 130040 for Ogasawara. */
  code: string;
  englishName: string;
  /** Temperature stations, the principal one first. */
  stationCodes: string[];
  /** The weekly areas that can contain the area; a report holds one of them, by season. */
  weekAreaCodes: string[];
}

export interface RainSlot {
  /** 0, 6, 12 or 18 in Japan time; the slot lasts six hours. */
  startHour: number;
  /** Probability of precipitation, in percent. */
  pop: number;
}

export interface WeatherDay {
  date: IsoDate;
  weatherCode: string;
  /** JMA's full Japanese sentence; empty for a date that only the weekly forecast covers. */
  text: string;
  /** Probability of precipitation, in percent: the maximum of `rainSlots`, or the weekly value. */
  pop: number | null;
  /** The slots that had not ended at the report time; today and tomorrow only. */
  rainSlots: RainSlot[];
  /** Degrees Celsius. */
  min: number | null;
  max: number | null;
  /** The station of `min` and `max`. The weekly forecast has fewer stations, so it can differ by date. */
  stationName: string | null;
}

export interface WeatherCache {
  municipalityCode: string;
  officeCode: string;
  /** ISO 8601 instants. */
  fetchedAt: string;
  reportedAt: string;
  /** The area that `days` describes. */
  areaCode: string;
  areaName: string;
  /** Equals `areaName` while `resolvedArea` is `null`. */
  areaEnglishName: string;
  /** `null` when the area tables could not be read and `days` describes the office's first area. */
  resolvedArea: ResolvedArea | null;
  /** In date order, from the date of `fetchedAt`. */
  days: WeatherDay[];
}
