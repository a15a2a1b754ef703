import { convertToCumulativeSunDeg, getSunLongitudeDay } from '../astronomy';
import { memoizeBounded } from '../boundedCache';
import { getModulo } from '../cycle';
import {
  addDays,
  assertSupportedDate,
  formatIsoDate,
  getDateOfEpochDay,
  getDateParts,
  getWeekday,
  type IsoDate,
} from '../time';
import {
  CITIZENS_HOLIDAY_START_DATE,
  HOLIDAY_PROVISIONS,
  type HolidayDateRule,
  SUBSTITUTE_HOLIDAY_START_DATE,
} from './holidayLaw';
import type { Holiday } from './ids';

const SUNDAY = 0;
const MONDAY = 1;
const CACHE_SIZE = 8;

function getRuleDate(rule: HolidayDateRule, year: number): IsoDate {
  if ('sunLongitudeDeg' in rule) {
    return getDateOfEpochDay(getSunLongitudeDay(convertToCumulativeSunDeg(year, rule.sunLongitudeDeg)));
  }
  const { month } = rule;
  if ('day' in rule) {
    return formatIsoDate({ year, month, day: rule.day });
  }
  const firstMondayDay = 1 + getModulo(MONDAY - getWeekday(formatIsoDate({ year, month, day: 1 })), 7);
  return formatIsoDate({ year, month, day: firstMondayDay + (rule.nthMonday - 1) * 7 });
}

function getNationalHolidays(year: number): Map<IsoDate, Holiday> {
  return new Map(
    HOLIDAY_PROVISIONS.filter(
      ({ firstYear, lastYear = Infinity }) => firstYear <= year && year <= lastYear,
    ).map(({ id, on }) => [getRuleDate(on, year), id]),
  );
}

const getHolidaysByDate = memoizeBounded(CACHE_SIZE, (year: number): ReadonlyMap<IsoDate, Holiday> => {
  const nationalHolidays = getNationalHolidays(year);
  const holidays = new Map(nationalHolidays);
  for (const date of nationalHolidays.keys()) {
    let nextFreeDate = addDays(date, 1);
    while (nationalHolidays.has(nextFreeDate)) {
      nextFreeDate = addDays(nextFreeDate, 1);
    }
    if (date >= SUBSTITUTE_HOLIDAY_START_DATE && getWeekday(date) === SUNDAY) {
      holidays.set(nextFreeDate, 'substituteHoliday');
    } else if (
      date >= CITIZENS_HOLIDAY_START_DATE &&
      nationalHolidays.has(addDays(nextFreeDate, 1)) &&
      getWeekday(nextFreeDate) !== SUNDAY &&
      !holidays.has(nextFreeDate)
    ) {
      holidays.set(nextFreeDate, 'citizensHoliday');
    }
  }
  return holidays;
});

/** `null` before the 1948 act. Years that the government has not yet announced follow today's law. */
export function getHoliday(date: IsoDate): Holiday | null {
  assertSupportedDate(date);
  return getHolidaysByDate(getDateParts(date).year).get(date) ?? null;
}
