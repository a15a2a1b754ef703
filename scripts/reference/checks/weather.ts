import { getJapanDate } from '@/domain/time';
import {
  areAreaCodesCurrent,
  type AreaTables,
  createWeatherCache,
  type Forecast,
  forecastSchema,
  getWeatherIconKind,
  resolveArea,
  WEATHER_PARTS_BY_CODE,
  weatherCacheSchema,
  type WeatherIconKind,
} from '@/domain/weather';
import { getWeatherLabel } from '@/services/weather/weatherLabel';

import { countMismatches, type Measurement, type ReferenceData, type ValueSample } from '../check';

export const isHermesCompatible = true;

const RESPONSE_NAMES = [
  '011000_2021-07-24T1100',
  '016000_2026-11-17T1100',
  '070000_2022-02-21T0500',
  '070000_2022-02-21T1700',
  '070000_2022-02-22T1100',
  '070000_2022-02-23T0500',
  '130000_2021-07-24T1100',
  '130000_2022-02-21T0500',
  '130000_2022-02-21T2000',
  '130000_2022-02-22T0500',
  '130000_2022-02-22T1700',
  '130000_2026-01-05T1700',
  '130000_2026-03-12T0500',
  '130000_2026-09-26T1100',
  '130000_2026-12-09T1700',
  '200000_2022-02-25T0800',
  '270000_2026-11-17T1100',
  '440000_2026-12-09T1700',
  '460100_2021-07-24T1100',
  '471000_2021-07-24T1100',
];

/** The reference `forecast_area.json` dates from 2022, before these stations changed their codes. */
const RENUMBERED_STATIONS: Record<string, string> = { '45147': '45148', '74181': '74182', '88836': '88837' };

/** JMA's groups (100 clear, 200 cloud, 300 rain, 400 snow) that an icon may stand for. */
const GROUPS_BY_ICON_KIND: Record<WeatherIconKind, string[]> = {
  clear: ['100'],
  partlyCloudy: ['100', '200'],
  cloudy: ['200'],
  rain: ['300'],
  thunder: ['300'],
  snow: ['400'],
};

function readMunicipalityRows(reference: ReferenceData) {
  return reference.readTable('jma/municipality-areas.tsv', [
    'jis_code',
    'request_office_code',
    'class10_code',
    'station_codes',
    'week_area_codes',
  ]);
}

function checkAreas(reference: ReferenceData, tables: AreaTables): Measurement[] {
  const rows = readMunicipalityRows(reference).map((row) => ({
    row,
    area: resolveArea(tables, row.jis_code),
  }));
  return [
    countMismatches(
      'municipality areas and weekly areas',
      rows.map(({ row, area }) => ({
        label: row.jis_code,
        actual: [area?.code, area?.weekAreaCodes.join(',')],
        expected: [row.class10_code, row.week_area_codes],
      })),
    ),
    countMismatches(
      'municipality stations',
      rows.map(({ row, area }) => ({
        label: row.jis_code,
        actual: area?.stationCodes.map((code) => RENUMBERED_STATIONS[code] ?? code).join(','),
        expected: row.station_codes,
      })),
    ),
  ];
}

/** Tomorrow's values, read by their fixed positions, as an oracle that shares no logic with the parser. */
function readTomorrowByIndex([shortTerm]: Forecast, areaIndex: number, stationCode: string | undefined) {
  const [weatherSeries, popSeries, temperatureSeries] = shortTerm.timeSeries;
  const temps = temperatureSeries.areas.find(({ area }) => area.code === stationCode)?.temps ?? [];
  return [
    weatherSeries.areas[areaIndex]?.weatherCodes[1],
    Math.max(...(popSeries.areas[areaIndex]?.pops.slice(-4).map(Number) ?? [])),
    ...temps.slice(-2).map(Number),
  ];
}

function sampleResponse(reference: ReferenceData, tables: AreaTables, name: string): ValueSample[] {
  const forecast = forecastSchema.validateSync(JSON.parse(reference.readText(`jma/forecast/${name}.json`)));
  const now = new Date(forecast[0].reportDatetime);
  const rows = readMunicipalityRows(reference);
  const weeklySeries = forecast[1].timeSeries;

  return forecast[0].timeSeries[0].areas.map(({ area }, areaIndex) => {
    const code = rows.find((row) => row.class10_code === area.code)?.jis_code ?? '';
    const municipality = {
      code,
      officeCode: name.slice(0, 6),
      prefectureName: '',
      prefectureEnglishName: '',
    };
    const resolvedArea = resolveArea(tables, code);
    const input = { forecast, municipality, resolvedArea, previousCache: null, now };
    const cache = createWeatherCache(input);
    const [today, tomorrow, ...laterDays] = cache.days;
    const fallbackDays = createWeatherCache({ ...input, resolvedArea: null }).days;
    const actual = {
      areaName: cache.areaName,
      today: [today?.date, today?.min],
      tomorrow: [tomorrow?.weatherCode, tomorrow?.pop, tomorrow?.min, tomorrow?.max],
      lastDate: laterDays[laterDays.length - 1]?.date,
      isWeekComplete: laterDays.every(({ pop, min, max }) => pop !== null && min !== null && max !== null),
      areCodesCurrent: resolvedArea !== null && areAreaCodesCurrent(resolvedArea, forecast),
      isStorable: weatherCacheSchema.isValidSync(JSON.parse(JSON.stringify(cache))),
      equalsFallback: JSON.stringify(fallbackDays) === JSON.stringify(cache.days),
    };
    const expected: typeof actual = {
      areaName: area.name,
      today: [getJapanDate(now), null],
      tomorrow: readTomorrowByIndex(forecast, areaIndex, resolvedArea?.stationCodes[0]),
      lastDate: weeklySeries[0].timeDefines[6]?.slice(0, 10),
      isWeekComplete: true,
      areCodesCurrent: true,
      isStorable: true,
      equalsFallback: areaIndex === 0,
    };
    return { label: `${name} ${area.code}`, actual, expected };
  });
}

/** The conditions and the words of time in a Japanese label, in a spelling that both sources share. */
function listKeywords(label: string): string[] {
  const text = label.replace(/くもり/g, '曇').replace(/のち/g, '後');
  return [...new Set(text.match(/[晴曇雨雪霧雷風大朝昼夜山海後]|みぞれ|時々|一時|夕方|明け方|日中/g))].sort();
}

function checkWeatherCodes(reference: ReferenceData): Measurement {
  const rows = reference.readTable('jma/weather-codes.tsv', ['code', 'group', 'text_ja']);
  return countMismatches(
    'weather codes: listed, keywords of the label, icon group',
    rows.map(({ code, group, text_ja: text }) => ({
      label: code,
      actual: [
        code in WEATHER_PARTS_BY_CODE,
        listKeywords(getWeatherLabel(code, 'ja')),
        GROUPS_BY_ICON_KIND[getWeatherIconKind(code)].includes(group),
      ],
      expected: [true, listKeywords(text), true],
    })),
  );
}

export function runCheck(reference: ReferenceData): Measurement[] {
  const tables: AreaTables = {
    hierarchy: JSON.parse(reference.readText('jma/area.json')),
    stations: JSON.parse(reference.readText('jma/forecast_area.json')),
    weekAreas: JSON.parse(reference.readText('jma/week_area05.json')),
  };
  return [
    countMismatches(
      `areas of ${RESPONSE_NAMES.length} real responses`,
      RESPONSE_NAMES.flatMap((name) => sampleResponse(reference, tables, name)),
    ),
    ...checkAreas(reference, tables),
    checkWeatherCodes(reference),
  ];
}
