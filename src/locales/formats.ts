import { getEraYear } from '@/domain/almanac';
import { getCyclicItem } from '@/domain/cycle';
import type { Municipality } from '@/domain/profile';
import {
  getDateParts,
  getJapanTime,
  getWeekday,
  type IsoDate,
  type TimeOfDay,
  type YearMonth,
} from '@/domain/time';
import type { Language } from '@/types/language';

import { getAlmanacTerms } from './almanacTerms';

/** Dates, times and names as one language writes them. Weekdays count from 0, Sunday. */
export interface Formats {
  /** 水曜日; Wednesday */
  formatWeekday(weekday: number): string;
  /** 水; Wed */
  formatShortWeekday(weekday: number): string;
  /** 7月; July */
  formatMonth(month: number): string;
  /** 7月; Jul */
  formatShortMonth(month: number): string;
  /** 2027年; 2027 */
  formatYear(year: number): string;
  /** 2027年7月; July 2027 */
  formatYearMonth(yearMonth: YearMonth): string;
  /** 7月14日; 14 July */
  formatMonthDay(date: IsoDate): string;
  /** 7/14; 14 Jul */
  formatShortMonthDay(date: IsoDate): string;
  /** 7月14日（水）; Wed 14 July */
  formatMonthDayWithWeekday(date: IsoDate): string;
  /** 2027年7月14日; 14 July 2027 */
  formatDate(date: IsoDate): string;
  /** 2027年7月14日（水）; Wed 14 July 2027 */
  formatDateWithWeekday(date: IsoDate): string;
  /** 令和9年, 令和元年; Reiwa 9. `null` before Meiji. */
  formatEraYear(date: IsoDate): string | null;
  /** 仏滅・三隣亡; Butsumetsu, Sanrinbō */
  formatList(items: readonly string[]): string;
  /** 千代田区; Chiyoda */
  formatMunicipality(municipality: Municipality): string;
  /** 東京都千代田区; Chiyoda, Tokyo */
  formatMunicipalityWithPrefecture(municipality: Municipality): string;
}

const JAPANESE_WEEKDAYS = [...'日月火水木金土'];
const ENGLISH_WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
// prettier-ignore
const ENGLISH_MONTHS = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];

const ja: Formats = {
  formatWeekday: (weekday) => `${ja.formatShortWeekday(weekday)}曜日`,
  formatShortWeekday: (weekday) => getCyclicItem(JAPANESE_WEEKDAYS, weekday),
  formatMonth: (month) => `${month}月`,
  formatShortMonth: (month) => ja.formatMonth(month),
  formatYear: (year) => `${year}年`,
  formatYearMonth: ({ year, month }) => `${year}年${month}月`,
  formatMonthDay: (date) => `${getDateParts(date).month}月${getDateParts(date).day}日`,
  formatShortMonthDay: (date) => `${getDateParts(date).month}/${getDateParts(date).day}`,
  formatMonthDayWithWeekday: (date) =>
    `${ja.formatMonthDay(date)}（${ja.formatShortWeekday(getWeekday(date))}）`,
  formatDate: (date) => `${getDateParts(date).year}年${ja.formatMonthDay(date)}`,
  formatDateWithWeekday: (date) => `${getDateParts(date).year}年${ja.formatMonthDayWithWeekday(date)}`,
  formatEraYear: (date) => {
    const eraYear = getEraYear(date);
    return (
      eraYear &&
      `${getAlmanacTerms('ja').eras[eraYear.era].label}${eraYear.year === 1 ? '元' : eraYear.year}年`
    );
  },
  formatList: (items) => items.join('・'),
  formatMunicipality: ({ name }) => name,
  formatMunicipalityWithPrefecture: ({ prefectureName, name }) => `${prefectureName}${name}`,
};

const en: Formats = {
  formatWeekday: (weekday) => getCyclicItem(ENGLISH_WEEKDAYS, weekday),
  formatShortWeekday: (weekday) => en.formatWeekday(weekday).slice(0, 3),
  formatMonth: (month) => getCyclicItem(ENGLISH_MONTHS, month - 1),
  formatShortMonth: (month) => en.formatMonth(month).slice(0, 3),
  formatYear: (year) => String(year),
  formatYearMonth: ({ year, month }) => `${en.formatMonth(month)} ${year}`,
  formatMonthDay: (date) => `${getDateParts(date).day} ${en.formatMonth(getDateParts(date).month)}`,
  formatShortMonthDay: (date) => `${getDateParts(date).day} ${en.formatShortMonth(getDateParts(date).month)}`,
  formatMonthDayWithWeekday: (date) =>
    `${en.formatShortWeekday(getWeekday(date))} ${en.formatMonthDay(date)}`,
  formatDate: (date) => `${en.formatMonthDay(date)} ${getDateParts(date).year}`,
  formatDateWithWeekday: (date) => `${en.formatMonthDayWithWeekday(date)} ${getDateParts(date).year}`,
  formatEraYear: (date) => {
    const eraYear = getEraYear(date);
    return eraYear && `${getAlmanacTerms('en').eras[eraYear.era].label} ${eraYear.year}`;
  },
  formatList: (items) => items.join(', '),
  formatMunicipality: ({ englishName }) => englishName,
  formatMunicipalityWithPrefecture: ({ englishName, prefectureEnglishName }) =>
    `${englishName}, ${prefectureEnglishName}`,
};

export function getFormats(language: Language): Formats {
  return { ja, en }[language];
}

/** 4:36 in both languages. */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${hour}:${String(minute).padStart(2, '0')}`;
}

export function formatJapanTime(instant: Date): string {
  return formatTimeOfDay(getJapanTime(instant));
}
