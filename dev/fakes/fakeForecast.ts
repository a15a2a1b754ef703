import { addDays, getDateParts, getJapanDate, type IsoDate } from '@/domain/time';
import type { Forecast } from '@/domain/weather';
import { getWeatherLabel } from '@/services/weather/weatherLabel';

import type { FakeArea } from './fakeForecastAreas';

/** From today. */
const WEEK = [
  { weatherCode: '101', pop: 20, warmingDeg: 0 },
  { weatherCode: '214', pop: 60, warmingDeg: -2 },
  { weatherCode: '300', pop: 80, warmingDeg: -4 },
  { weatherCode: '201', pop: 30, warmingDeg: -1 },
  { weatherCode: '100', pop: 0, warmingDeg: 1 },
  { weatherCode: '101', pop: 10, warmingDeg: 2 },
  { weatherCode: '200', pop: 40, warmingDeg: 0 },
];

/** Six-hour slots from 00:00 today; each date's maximum is its `pop` in `WEEK`. */
const SLOT_POPS = ['0', '0', '10', '20', '20', '30', '50', '60'];

function formatInstant(date: IsoDate, hour: number): string {
  return `${date}T${String(hour).padStart(2, '0')}:00:00+09:00`;
}

/** A high that follows the season and the latitude: about 31 °C in Tokyo's August and 9 °C in February. */
function getSeasonalHigh(date: IsoDate, lat: number): number {
  const seasonFactor = Math.cos(((getDateParts(date).month - 7.7) / 12) * 2 * Math.PI);
  return Math.round(20 + (35.7 - lat) * 0.9 + (11 - (35.7 - lat) * 0.4) * seasonFactor);
}

/**
 * A report in the shape of JMA's, issued at 17:00 yesterday, so that today has every value at any time of
 * day without an earlier cache.
 */
export function createFakeForecast(areas: FakeArea[], now: Date): Forecast {
  const today = getJapanDate(now);
  const days = WEEK.map((day, index) => ({ ...day, date: addDays(today, index) }));
  const shortTermDays = days.slice(0, 2);
  const formatTemperatures = (area: FakeArea, differenceDeg: number) =>
    days.map(({ warmingDeg }) => String(getSeasonalHigh(today, area.lat) + warmingDeg + differenceDeg));
  const createEntries = <Values>(getValues: (area: FakeArea) => Values) =>
    areas.map((area) => ({ area: { name: area.name, code: area.code }, ...getValues(area) }));
  const weekTimes = days.map(({ date }) => formatInstant(date, 0));

  return [
    {
      reportDatetime: formatInstant(addDays(today, -1), 17),
      timeSeries: [
        {
          timeDefines: weekTimes.slice(0, 2),
          areas: createEntries(() => ({
            weatherCodes: shortTermDays.map(({ weatherCode }) => weatherCode),
            weathers: shortTermDays.map(({ weatherCode }) =>
              getWeatherLabel(weatherCode, 'ja').replace(/ /g, '\u3000'),
            ),
          })),
        },
        {
          timeDefines: shortTermDays.flatMap(({ date }) =>
            [0, 6, 12, 18].map((hour) => formatInstant(date, hour)),
          ),
          areas: createEntries(() => ({ pops: SLOT_POPS })),
        },
        {
          timeDefines: [formatInstant(today, 0), formatInstant(today, 9)],
          areas: createEntries((area) => ({
            temps: [-8, 0].flatMap((differenceDeg) => formatTemperatures(area, differenceDeg).slice(0, 1)),
          })),
        },
      ],
    },
    {
      timeSeries: [
        {
          timeDefines: weekTimes,
          areas: createEntries(() => ({
            weatherCodes: days.map(({ weatherCode }) => weatherCode),
            pops: days.map(({ pop }, index) => (index === 0 ? '' : String(pop))),
          })),
        },
        {
          timeDefines: weekTimes,
          areas: createEntries((area) => ({
            tempsMin: ['', ...formatTemperatures(area, -8).slice(1)],
            tempsMax: ['', ...formatTemperatures(area, 0).slice(1)],
          })),
        },
      ],
    },
  ];
}
