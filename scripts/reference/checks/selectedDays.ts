import {
  type CalendarDay,
  getCalendarDay,
  getDayStar,
  getPrintedAlmanac,
  type PrintedAlmanac,
  ROKUYO,
} from '@/domain/almanac';
import { addDays, countDaysBetween, type IsoDate } from '@/domain/time';

import { countMismatches, type Measurement, type ReferenceData, type ValueSample } from '../check';

export const isHermesCompatible = true;

const ROKUYO_NAMES = ['大安', '赤口', '先勝', '友引', '先負', '仏滅'];

/** The app's value for each name in the published tables. */
const FIELD_READERS: Record<string, (day: CalendarDay & PrintedAlmanac) => unknown> = {
  六曜: (day) => ROKUYO_NAMES[ROKUYO.indexOf(day.rokuyo)],
  干支: (day) => day.dayPillar,
  十二直: (day) => day.choku,
  二十八宿: (day) => day.mansion,
  九星: (day) => day.dayStar,
  天赦日: (day) => day.flags.includes('tenshanichi'),
  一粒万倍日: (day) => day.flags.includes('ichiryu'),
  寅の日: (day) => day.flags.includes('tigerDay'),
  巳の日: (day) => day.flags.includes('snakeDay'),
  不成就日: (day) => day.flags.includes('fujoju'),
  三隣亡: (day) => day.flags.includes('sanrinbo'),
  己巳の日: (day) => day.minorFlags.includes('tsuchinotoMi'),
  鬼宿日: (day) => day.minorFlags.includes('kishuku'),
  大明日: (day) => day.minorFlags.includes('daimyo'),
  天恩日: (day) => day.minorFlags.includes('tenon'),
  母倉日: (day) => day.minorFlags.includes('boso'),
  神吉日: (day) => day.minorFlags.includes('kamiyoshi'),
  受死日: (day) => day.minorFlags.includes('jushi'),
  十死日: (day) => day.minorFlags.includes('jisshi'),
  八専: (day) => day.isHassen,
  八専始め: (day) => day.isHassen && !getCalendarDay(addDays(day.date, -1)).isHassen,
  八専終わり: (day) => day.isHassen && !getCalendarDay(addDays(day.date, 1)).isHassen,
  土用入り: (day) => day.isDoyo && !getCalendarDay(addDays(day.date, -1)).isDoyo,
  土用明け: (day) => day.isDoyo && !getCalendarDay(addDays(day.date, 1)).isDoyo,
  土用の間日: (day) => day.isDoyoMabi,
  土用の丑の日: (day) => day.isDoyo && day.dayPillar.endsWith('丑'),
};

function createSample(date: IsoDate, field: string, expected: string): ValueSample {
  const readField = FIELD_READERS[field];
  if (readField === undefined) {
    throw new Error(`the published field "${field}" has no reader`);
  }
  const actual = String(readField({ ...getCalendarDay(date), ...getPrintedAlmanac(date) }));
  return { label: `${date} ${field}`, actual, expected };
}

function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, offset) =>
    addDays(startDate, offset),
  );
}

export function runCheck(reference: ReferenceData): Measurement[] {
  const listSamples = reference
    .readTable('published/selected-day-lists.tsv', ['kind', 'range_start', 'range_end', 'coverage', 'dates'])
    .flatMap((row) => {
      const markedDates = row.dates.split(' ');
      // In a complete list, every other date of the range is a negative.
      const dates = row.coverage === 'complete' ? listDates(row.range_start, row.range_end) : markedDates;
      return dates.map((date) => createSample(date, row.kind, String(markedDates.includes(date))));
    });
  const dailySamples = reference
    .readTable('published/daily-values.tsv', ['date', 'field', 'value'])
    .map((row) => createSample(row.date, row.field, row.value));
  const starSamples = reference
    .readTable('published/day-stars.tsv', ['date', 'star_number'])
    .map((row) => ({ label: row.date, actual: getDayStar(row.date), expected: Number(row.star_number) }));

  return [
    countMismatches('published lists of selected days', listSamples),
    countMismatches('published rokuyō and other daily values', dailySamples),
    countMismatches('published day stars', starSamples),
  ];
}
