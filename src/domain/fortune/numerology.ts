import { getCyclicItem } from '../cycle';
import { assertSupportedDate, getDateParts, type IsoDate } from '../time';
import { LIFE_PATH_NUMBERS, PERSONAL_NUMBERS, type LifePathNumber, type PersonalNumber } from './identifiers';

export interface PersonalNumbers {
  year: PersonalNumber;
  month: PersonalNumber;
  day: PersonalNumber;
}

function sumDigits(value: number): number {
  return value < 10 ? value : (value % 10) + sumDigits(Math.floor(value / 10));
}

function reduceToLifePathNumber(value: number): LifePathNumber {
  return LIFE_PATH_NUMBERS.find((number) => number === value) ?? reduceToLifePathNumber(sumDigits(value));
}

/** Repeated digit sums of a positive integer equal its remainder modulo 9, with 9 in place of 0. */
function reduceToDigit(value: number): PersonalNumber {
  return getCyclicItem(PERSONAL_NUMBERS, value - 1);
}

/** Adds all digits at once and reduces the sum, stopping at 11, 22 or 33: 1973-09-27 gives 38, then 11. */
export function getLifePathNumber(birthDate: IsoDate): LifePathNumber {
  assertSupportedDate(birthDate);
  const { year, month, day } = getDateParts(birthDate);
  return reduceToLifePathNumber(sumDigits(year) + sumDigits(month) + sumDigits(day));
}

/** The personal year, which starts on 1 January, and the personal month and day of `date`. */
export function getPersonalNumbers(birthDate: IsoDate, date: IsoDate): PersonalNumbers {
  const birth = getDateParts(birthDate);
  const current = getDateParts(date);
  const year = reduceToDigit(current.year + birth.month + birth.day);
  const month = reduceToDigit(year + current.month);
  return { year, month, day: reduceToDigit(month + current.day) };
}
