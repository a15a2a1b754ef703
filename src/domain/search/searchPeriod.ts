import type { DateRange } from '../almanac';
import { type BirthDateError, validateBirthDate } from '../profile/birthDate';
import { type IsoDate, isSupportedDate } from '../time';
import { getLatestSearchEndDate } from './searchLuckyDays';

export type PeriodField = keyof DateRange;

export type PeriodError =
  | { kind: 'unrecognized' | 'impossible' | 'unsupported' | 'endBeforeStart' }
  | { kind: 'tooLong'; latestEndDate: IsoDate };

type Failure = { isValid: false; field: PeriodField; error: PeriodError };

export type PeriodResult = { isValid: true; period: DateRange } | Failure;

const DATE_ERROR_KINDS = {
  birthDateUnrecognized: 'unrecognized',
  birthDateImpossible: 'impossible',
  birthDateOutsideEra: 'impossible',
} as const satisfies Record<BirthDateError, PeriodError['kind']>;

function createFailure(field: PeriodField, error: PeriodError): Failure {
  return { isValid: false, field, error };
}

/** Accepts every form in which a birth date may be typed: 2026/3/5, 令和8年3月5日, 5 March 2026. */
export function validatePeriodDate(
  field: PeriodField,
  text: string,
): { isValid: true; date: IsoDate } | Failure {
  const result = validateBirthDate(text);
  if (!result.isValid) return createFailure(field, { kind: DATE_ERROR_KINDS[result.error] });
  return isSupportedDate(result.date) ? result : createFailure(field, { kind: 'unsupported' });
}

/** A period that `searchLuckyDays` accepts, or the first fault in the two texts. */
export function validatePeriod(texts: Record<PeriodField, string>): PeriodResult {
  const start = validatePeriodDate('startDate', texts.startDate);
  if (!start.isValid) return start;
  const end = validatePeriodDate('endDate', texts.endDate);
  if (!end.isValid) return end;

  if (end.date < start.date) return createFailure('endDate', { kind: 'endBeforeStart' });
  const latestEndDate = getLatestSearchEndDate(start.date);
  if (end.date > latestEndDate) return createFailure('endDate', { kind: 'tooLong', latestEndDate });
  return { isValid: true, period: { startDate: start.date, endDate: end.date } };
}
