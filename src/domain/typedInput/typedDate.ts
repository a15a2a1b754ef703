import { ERA_START_DATES, ERAS, getEraYear, type Era } from '../almanac';
import { formatIsoDate, getDateParts, isRealDate, type DateParts, type IsoDate } from '../time';
import { normalizeTypedText, replaceKanjiNumerals } from './typedText';

export type TypedDateError = 'unrecognized' | 'impossible' | 'outsideEra';

export type TypedDateResult = { isValid: true; date: IsoDate } | { isValid: false; error: TypedDateError };

/** A date as it was written; `year` is Gregorian even when `era` is given. */
interface WrittenDate extends DateParts {
  era?: Era;
}

const ERA_PREFIX_PATTERNS: Record<Era, RegExp> = {
  meiji: /^(?:明治?|m(?:eiji)?) ?/,
  taisho: /^(?:大正?|t(?:aish(?:ou?|ō))?) ?/,
  showa: /^(?:昭和?|s(?:h(?:ou?|ō)wa)?) ?/,
  heisei: /^(?:平成?|h(?:eisei)?) ?/,
  reiwa: /^(?:令和?|r(?:eiwa)?) ?/,
};

// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];

/** 西暦 in front; a weekday or 生まれ behind. */
const AFFIX_PATTERN = /^西暦 ?| ?(?:\([日月火水木金土]\))? ?(?:生まれ|生)?$/g;
const SEPARATOR_PATTERN = /[ /.,、。・-]+/g;

/** These match text whose separators are single spaces. Each captures the year, month and day. */
const GREGORIAN_PATTERNS = [
  /^([12]\d{3})(\d{2})(\d{2})$/,
  /^([12]\d{3})(?: ?年 ?| )(\d\d?)(?: ?月 ?| )(\d\d?) ?日?$/,
];
const ERA_PATTERNS = [/^(\d\d?)(\d{2})(\d{2})$/, /^(\d\d?)(?: ?年 ?| )(\d\d?)(?: ?月 ?| )(\d\d?) ?日?$/];
const DAY_FIRST_PATTERN = /^(\d\d?)(?:st|nd|rd|th)? ([a-z]{3,}) ([12]\d{3})$/;
const MONTH_FIRST_PATTERN = /^([a-z]{3,}) (\d\d?)(?:st|nd|rd|th)? ([12]\d{3})$/;

function matchNumericDate(text: string, patterns: readonly RegExp[]): DateParts | null {
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? { year: Number(match[1]), month: Number(match[2]), day: Number(match[3]) } : null;
}

function matchEraDate(text: string): WrittenDate | null {
  const era = ERAS.find((candidate) => ERA_PREFIX_PATTERNS[candidate].test(text));
  if (!era) return null;
  const parts = matchNumericDate(
    text.replace(ERA_PREFIX_PATTERNS[era], '').replace(/^元/, '1'),
    ERA_PATTERNS,
  );
  return parts && { ...parts, era, year: getDateParts(ERA_START_DATES[era]).year + parts.year - 1 };
}

/** 17 May 1990 or May 17, 1990. */
function matchEnglishDate(text: string): DateParts | null {
  const match = MONTH_FIRST_PATTERN.exec(text.replace(DAY_FIRST_PATTERN, '$2 $1 $3'));
  if (!match) return null;
  const [, monthText = '', day, year] = match;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(monthText));
  return monthIndex < 0 ? null : { year: Number(year), month: monthIndex + 1, day: Number(day) };
}

function matchWrittenDate(text: string): WrittenDate | null {
  const dateText = replaceKanjiNumerals(normalizeTypedText(text))
    .replace(AFFIX_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
  return (
    matchNumericDate(dateText, GREGORIAN_PATTERNS) ?? matchEraDate(dateText) ?? matchEnglishDate(dateText)
  );
}

/** Forms with two readings (5/6/1990, 90/5/17, 1990111) are unrecognised; none is guessed. */
export function validateTypedDate(text: string): TypedDateResult {
  const writtenDate = matchWrittenDate(text);
  if (!writtenDate) return { isValid: false, error: 'unrecognized' };

  const date = formatIsoDate(writtenDate);
  if (!isRealDate(date)) return { isValid: false, error: 'impossible' };
  if (writtenDate.era && getEraYear(date)?.era !== writtenDate.era) {
    return { isValid: false, error: 'outsideEra' };
  }
  return { isValid: true, date };
}

/**
 * The real date that `text` names, or `null`: 19900517, 1990/5/17, 1990年5月17日, 平成2年5月17日, H2.5.17 or
 * 17 May 1990. An era date must lie in its era. The caller checks the date's range.
 */
export function parseTypedDate(text: string): IsoDate | null {
  const result = validateTypedDate(text);
  return result.isValid ? result.date : null;
}

/** `YYYY/MM/DD`, which `parseTypedDate` reads back. */
export function formatTypedDate(date: IsoDate): string {
  return date.replace(/-/g, '/');
}
