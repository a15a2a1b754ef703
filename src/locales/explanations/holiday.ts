import { getHoliday, type Holiday } from '@/domain/almanac';
import { HOLIDAY_PROVISIONS } from '@/domain/almanac/holidayLaw';
import { addDays, getDateParts, getWeekday, type IsoDate } from '@/domain/time';
import type { CalendarRules } from '@/types/ruleSentences';

import { createCategoryExplanation, createValueExplanation } from './createExplanation';
import type { ExplanationContext, TermExplanation } from './types';

function describeHoliday(rules: CalendarRules, holiday: Holiday, date: IsoDate): string {
  if (holiday === 'substituteHoliday')
    return rules.describeSubstituteHoliday(addDays(date, -getWeekday(date)));
  if (holiday === 'citizensHoliday')
    return rules.describeCitizensHoliday(addDays(date, -1), addDays(date, 1));

  const { year } = getDateParts(date);
  const dateRule = HOLIDAY_PROVISIONS.find(
    ({ id, firstYear, lastYear = Infinity }) => id === holiday && firstYear <= year && year <= lastYear,
  )?.on;
  if (dateRule === undefined) throw new RangeError(`holiday "${holiday}" has no provision in year ${year}`);
  if ('nthMonday' in dateRule) return rules.describeMondayHoliday(date, dateRule.nthMonday);
  if ('sunLongitudeDeg' in dateRule) return rules.describeEquinoxHoliday(date, dateRule.sunLongitudeDeg);
  return rules.describeFixedHoliday(date);
}

export function explainHoliday(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const holiday = getHoliday(date);
  if (holiday === null)
    return createCategoryExplanation(context, 'holiday', glossary.rules.describeAbsence('holiday'));
  return createValueExplanation(context, 'holiday', {
    term: terms.holidays[holiday],
    summary: glossary.holidays[holiday],
    rule: describeHoliday(glossary.rules, holiday, date),
  });
}
