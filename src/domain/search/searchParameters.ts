import type { DateRange } from '../almanac';
import { isOneOf } from '../isOneOf';
import type { IsoDate } from '../time';
import { type Purpose, PURPOSES } from './ids';
import { getPeriodOfMonths } from './quickPeriods';
import { type PeriodError, validatePeriod, validatePeriodDate } from './searchPeriod';

const DEFAULT_MONTH_COUNT = 12;

export interface SearchParameters {
  purpose?: string;
  startDate?: string;
  endDate?: string;
}

export type SearchParametersError = PeriodError | { kind: 'unknownPurpose' };

export type SearchParametersResult =
  { isValid: true; purpose: Purpose; period: DateRange } | { isValid: false; error: SearchParametersError };

/** Checks the parameters of a link. Absent ones default to a wedding, from `today`, for a year. */
export function validateSearchParameters(
  parameters: SearchParameters,
  today: IsoDate,
): SearchParametersResult {
  const { purpose = 'wedding', startDate = today, endDate } = parameters;
  if (!isOneOf(PURPOSES, purpose)) return { isValid: false, error: { kind: 'unknownPurpose' } };

  // `String`, because a link that repeats a parameter delivers an array, whatever the declared type.
  const start = validatePeriodDate('startDate', String(startDate));
  if (!start.isValid) return start;
  const result = validatePeriod({
    startDate: start.date,
    endDate: String(endDate ?? getPeriodOfMonths(start.date, DEFAULT_MONTH_COUNT).endDate),
  });
  return result.isValid ? { ...result, purpose } : result;
}
