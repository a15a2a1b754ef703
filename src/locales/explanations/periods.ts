import {
  DOYO_MABI_BRANCHES,
  findDoyoPeriod,
  findHassenPeriod,
  getCalendarDay,
  HASSEN_MABI_PILLARS,
} from '@/domain/almanac';
import { getDayPillar } from '@/domain/sexagenary';

import { createCategoryExplanation, createValueExplanation } from './createExplanation';
import { getSolarMonthSpan } from './solarMonthSpan';
import type { ExplanationContext, TermExplanation } from './types';

export function explainDoyo(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const period = findDoyoPeriod(date);
  if (period === null)
    return createCategoryExplanation(context, 'doyo', glossary.rules.describeAbsence('doyo'));
  return createValueExplanation(context, 'zassetsu', {
    term: terms.doyo[period.season],
    ...glossary.categories.doyo,
    rule: glossary.rules.describeDoyo(period, getSolarMonthSpan(date).nextTerm),
  });
}

export function explainDoyoMabi(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const period = findDoyoPeriod(date);
  const { dayPillar, isDoyoMabi } = getCalendarDay(date);
  const rule =
    period === null
      ? glossary.rules.describeAbsence('doyo')
      : glossary.rules.describeDoyoMabi(
          period.season,
          DOYO_MABI_BRANCHES[period.season],
          dayPillar,
          isDoyoMabi,
        );
  return createValueExplanation(context, 'doyo', {
    term: terms.categories.doyoMabi,
    ...glossary.categories.doyoMabi,
    rule,
  });
}

export function explainHassen(context: ExplanationContext): TermExplanation {
  const { glossary, date } = context;
  const period = findHassenPeriod(date);
  const rule =
    period === null
      ? glossary.rules.describeAbsence('hassen')
      : glossary.rules.describeHassen(
          period,
          getDayPillar(period.startDate),
          getDayPillar(period.endDate),
          getDayPillar(date),
        );
  return createCategoryExplanation(context, 'hassen', rule);
}

export function explainHassenMabi(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const { dayPillar, isHassenMabi } = getCalendarDay(date);
  return createValueExplanation(context, 'hassen', {
    term: terms.categories.hassenMabi,
    ...glossary.categories.hassenMabi,
    rule: glossary.rules.describeHassenMabi(HASSEN_MABI_PILLARS, dayPillar, isHassenMabi),
  });
}
