import { getJapanDate, getJapanTime, type IsoDate } from '../time';
import type { Forecast, ShortTermForecast, WeeklyForecast } from './forecastSchema';
import type { RainSlot, ResolvedArea, WeatherDay } from './types';

export type AreaCodes = Pick<ResolvedArea, 'code' | 'stationCodes' | 'weekAreaCodes'>;

interface Slot {
  date: IsoDate;
  hour: number;
  value: number;
}

const LOW_HOUR = 0;
const HIGH_HOUR = 9;

function parseDate(instant: string): IsoDate {
  return getJapanDate(new Date(instant));
}

function parseNumber(text: string | undefined): number | null {
  return text ? Number(text) : null;
}

/** Pairs `values` with their times, and omits the missing ones. */
function parseSlots(timeDefines: string[], values: string[] = []): Slot[] {
  return timeDefines.flatMap((instant, index) => {
    const value = parseNumber(values[index]);
    return value === null
      ? []
      : [{ date: parseDate(instant), hour: getJapanTime(new Date(instant)).hour, value }];
  });
}

/** The entry of the first of `codes` that `entries` holds. */
function findEntry<Entry extends { area: { code: string } }>(entries: Entry[], codes: string[]) {
  return codes.flatMap((code) => entries.filter(({ area }) => area.code === code))[0];
}

function parseShortTermDays(shortTerm: ShortTermForecast, codes: AreaCodes): WeatherDay[] {
  const [weatherSeries, popSeries, temperatureSeries] = shortTerm.timeSeries;
  const weather = findEntry(weatherSeries.areas, [codes.code]);
  const station = findEntry(temperatureSeries.areas, codes.stationCodes);
  const popSlots = parseSlots(popSeries.timeDefines, findEntry(popSeries.areas, [codes.code])?.pops);
  const temperatureSlots = parseSlots(temperatureSeries.timeDefines, station?.temps);
  const reportDate = parseDate(shortTerm.reportDatetime);

  return weatherSeries.timeDefines.map((instant, index) => {
    const date = parseDate(instant);
    const findTemperature = (hour: number) =>
      temperatureSlots.find((slot) => slot.date === date && slot.hour === hour)?.value ?? null;
    const rainSlots: RainSlot[] = popSlots
      .filter((slot) => slot.date === date)
      .map(({ hour, value }) => ({ startHour: hour, pop: value }));
    return {
      date,
      weatherCode: weather?.weatherCodes[index] ?? '',
      text: weather?.weathers[index]?.replace(/\s+/g, ' ') ?? '',
      pop: rainSlots.length > 0 ? Math.max(...rainSlots.map(({ pop }) => pop)) : null,
      rainSlots,
      // The 00:00 slot of the report's own date holds a number, but it is not that date's low.
      min: date > reportDate ? findTemperature(LOW_HOUR) : null,
      max: findTemperature(HIGH_HOUR),
      stationName: station?.area.name ?? null,
    };
  });
}

function parseWeeklyDays(weekly: WeeklyForecast, codes: AreaCodes): WeatherDay[] {
  const [weatherSeries, temperatureSeries] = weekly.timeSeries;
  const weather = findEntry(weatherSeries.areas, codes.weekAreaCodes);
  if (!weather) {
    return [];
  }
  // Unlike the short-term forecast, the weekly one has one station for each area, in the same order.
  const station =
    findEntry(temperatureSeries.areas, codes.stationCodes) ??
    temperatureSeries.areas[weatherSeries.areas.indexOf(weather)];
  const lowSlots = parseSlots(temperatureSeries.timeDefines, station?.tempsMin);
  const highSlots = parseSlots(temperatureSeries.timeDefines, station?.tempsMax);

  return weatherSeries.timeDefines.map((instant, index) => {
    const date = parseDate(instant);
    return {
      date,
      weatherCode: weather.weatherCodes[index] ?? '',
      text: '',
      pop: parseNumber(weather.pops[index]),
      rainSlots: [],
      min: lowSlots.find((slot) => slot.date === date)?.value ?? null,
      max: highSlots.find((slot) => slot.date === date)?.value ?? null,
      stationName: station?.area.name ?? null,
    };
  });
}

/** The short-term forecast's last date has a sentence but no numbers, which the weekly forecast supplies. */
function fillFromWeeklyDay(day: WeatherDay, weeklyDay: WeatherDay | undefined): WeatherDay {
  if (!weeklyDay) {
    return day;
  }
  const { min, max, stationName } = day.min === null && day.max === null ? weeklyDay : day;
  return { ...day, pop: day.pop ?? weeklyDay.pop, min, max, stationName };
}

/** Every date of `forecast` that has a weather code, in date order. */
export function parseDays([shortTerm, weekly]: Forecast, codes: AreaCodes): WeatherDay[] {
  const hasWeatherCode = (day: WeatherDay) => day.weatherCode !== '';
  const weeklyDays = parseWeeklyDays(weekly, codes).filter(hasWeatherCode);
  const daysByDate = new Map(weeklyDays.map((day) => [day.date, day]));
  for (const day of parseShortTermDays(shortTerm, codes).filter(hasWeatherCode)) {
    daysByDate.set(day.date, fillFromWeeklyDay(day, daysByDate.get(day.date)));
  }
  return [...daysByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}
