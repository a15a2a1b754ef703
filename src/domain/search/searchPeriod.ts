import type { DateRange } from '../almanac';
import { type IsoDate, isSupportedDate } from '../time';
import { type TypedDateError, validateTypedDate } from '../typedInput';
import { getLatestSearchEndDate } from './searchLuckyDays';

export type PeriodField = keyof DateRange;

export type PeriodError =
  { kind: TypedDateError | 'unsupported' | 'endBeforeStart' } | { kind: 'tooLong'; latestEndDate: IsoDate };

type Failure = { isValid: false; field: PeriodField; error: PeriodError };

export type PeriodResult = { isValid: true; period: DateRange } | Failure;

function createFailure(field: PeriodField, error: PeriodError): Failure {
  return { isValid: false, field, error };
}

/** Accepts every notation of `validateTypedDate`: 2026/3/5, 令和8年3月5日, 5 March 2026. */
export function validatePeriodDate(
  field: PeriodField,
  text: string,
): { isValid: true; date: IsoDate } | Failure {
  const result = validateTypedDate(text);
  if (!result.isValid) return createFailure(field, { kind: result.error });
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
