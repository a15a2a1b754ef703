import { getJapanDate } from '../time';
import type { Forecast } from './forecastSchema';
import { type AreaCodes, parseDays } from './parseDays';
import type { ResolvedArea, WeatherCache, WeatherDay, WeatherMunicipality } from './types';

export interface WeatherCacheInput {
  forecast: Forecast;
  municipality: WeatherMunicipality;
  resolvedArea: ResolvedArea | null;
  previousCache: WeatherCache | null;
  now: Date;
}

type AreaFields = Pick<WeatherCache, 'areaCode' | 'areaName' | 'areaEnglishName' | 'resolvedArea'>;

/** 東京地方, 小笠原諸島 and 大阪府 stand alone; a name such as 南部 needs its prefecture. */
const STANDALONE_NAME_PATTERN = /地方|島|[府県]$/;

function getFirstAreaCodes([shortTerm, weekly]: Forecast): AreaCodes {
  const getCodes = (entries: { area: { code: string } }[]) =>
    entries.slice(0, 1).map(({ area }) => area.code);
  const [weatherSeries, , temperatureSeries] = shortTerm.timeSeries;
  return {
    code: weatherSeries.areas[0]?.area.code ?? '',
    stationCodes: getCodes(temperatureSeries.areas),
    weekAreaCodes: getCodes(weekly.timeSeries[0].areas),
  };
}

/** The home's area when the forecast holds it; otherwise the office's first area. */
function selectArea({ forecast, municipality, resolvedArea }: WeatherCacheInput): AreaFields {
  const areas = forecast[0].timeSeries[0].areas.map(({ area }) => area);
  const homeArea = areas.find(({ code }) => code === resolvedArea?.code);
  const area = homeArea ?? areas[0];
  if (!area) {
    throw new RangeError('forecast holds no area; validate it with forecastSchema');
  }
  const isStandalone = STANDALONE_NAME_PATTERN.test(area.name);
  const areaName = isStandalone ? area.name : `${municipality.prefectureName}${area.name}`;
  if (!homeArea || !resolvedArea) {
    return { areaCode: area.code, areaName, areaEnglishName: areaName, resolvedArea: null };
  }
  const { englishName } = resolvedArea;
  const areaEnglishName = isStandalone
    ? englishName
    : `${englishName}, ${municipality.prefectureEnglishName}`;
  return { areaCode: area.code, areaName, areaEnglishName, resolvedArea };
}

/** A report omits its own date's low, and from 17:00 its high too; an earlier report had them. */
function fillFromCachedDays(day: WeatherDay, cachedDays: WeatherDay[]): WeatherDay {
  const cachedDay = cachedDays.find(({ date }) => date === day.date);
  const cachedTemperatures = cachedDay?.stationName === day.stationName ? cachedDay : undefined;
  return {
    ...day,
    pop: day.pop ?? cachedDay?.pop ?? null,
    min: day.min ?? cachedTemperatures?.min ?? null,
    max: day.max ?? cachedTemperatures?.max ?? null,
  };
}

/** Values that `forecast` omits are kept from `previousCache` when it has the same home and area. */
export function createWeatherCache(input: WeatherCacheInput): WeatherCache {
  const { forecast, municipality, previousCache, now } = input;
  const area = selectArea(input);
  const isSameArea =
    previousCache?.municipalityCode === municipality.code && previousCache.areaCode === area.areaCode;
  const cachedDays = isSameArea ? previousCache.days : [];
  const today = getJapanDate(now);
  return {
    municipalityCode: municipality.code,
    officeCode: municipality.officeCode,
    fetchedAt: now.toISOString(),
    reportedAt: new Date(forecast[0].reportDatetime).toISOString(),
    ...area,
    days: parseDays(forecast, area.resolvedArea ?? getFirstAreaCodes(forecast))
      .filter(({ date }) => date >= today)
      .map((day) => fillFromCachedDays(day, cachedDays)),
  };
}
