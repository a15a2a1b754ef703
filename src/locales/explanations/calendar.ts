import {
  ERA_START_DATES,
  findZassetsu,
  getCurrentMicroseason,
  getCurrentSolarTerm,
  getEraYear,
  getLunarDate,
  getMonthName,
  ZASSETSU_RULES,
  type ZassetsuEvent,
} from '@/domain/almanac';
import { addDays, getDateParts } from '@/domain/time';
import type { CalendarRules } from '@/types/ruleSentences';

import { createCategoryExplanation, createValueExplanation } from './createExplanation';
import type { ExplanationContext, TermExplanation } from './types';

const MICROSEASONS_PER_TERM = 3;

export function explainSolarTerm(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const solarTerm = getCurrentSolarTerm(date);
  return createValueExplanation(context, 'solarTerm', {
    term: terms.solarTerms[solarTerm.id],
    summary: glossary.solarTerms[solarTerm.id],
    rule: glossary.rules.describeSolarTerm(solarTerm),
  });
}

export function explainMicroseason(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const microseason = getCurrentMicroseason(date);
  const ordinal = (microseason.index % MICROSEASONS_PER_TERM) + 1;
  return createValueExplanation(context, 'microseason', {
    term: terms.getMicroseasonTerm(microseason.index),
    summary: glossary.describeMicroseason(microseason.index),
    rule: glossary.rules.describeMicroseason(microseason, getCurrentSolarTerm(date).id, ordinal),
  });
}

function describeZassetsu(rules: CalendarRules, event: ZassetsuEvent): string {
  const { longitudeDeg, dayOffset, dayCount } = ZASSETSU_RULES[event.id];
  if (event.instant !== null) return rules.describeZassetsuAtLongitude(longitudeDeg, event.instant);
  const baseDate = addDays(event.startDate, -dayOffset);
  const base = { term: getCurrentSolarTerm(baseDate).id, date: baseDate };
  if (dayCount > 1) return rules.describeZassetsuAround(event, base, -dayOffset);
  return dayOffset < 0
    ? rules.describeZassetsuOnEve(event, base)
    : rules.describeZassetsuAfter(event, base, dayOffset + 1);
}

export function explainZassetsu(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const event = findZassetsu(date);
  if (event === null) {
    return createCategoryExplanation(context, 'zassetsu', glossary.rules.describeAbsence('zassetsu'));
  }
  return createValueExplanation(context, 'zassetsu', {
    term: terms.zassetsu[event.id],
    ...glossary.zassetsu[event.id],
    rule: describeZassetsu(glossary.rules, event),
  });
}

export function explainLunarDate(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const lunarDate = getLunarDate(date);
  const newMoonDate = addDays(date, 1 - lunarDate.lunarDay);
  const rule = glossary.rules.describeLunarDate(lunarDate, newMoonDate, getMonthName(lunarDate.lunarMonth));
  if (!lunarDate.isLeapMonth) return createCategoryExplanation(context, 'lunarDate', rule);
  return createValueExplanation(context, 'lunarDate', {
    term: terms.categories.leapMonth,
    ...glossary.categories.leapMonth,
    rule,
  });
}

/** The name of the Gregorian month, as in the date header. */
export function explainMonthName(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const { month } = getDateParts(date);
  const monthName = getMonthName(month);
  return createValueExplanation(context, 'monthName', {
    term: terms.monthNames[monthName],
    summary: glossary.monthNames[monthName],
    rule: glossary.rules.describeMonthName(month, monthName),
  });
}

export function explainEra(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const eraYear = getEraYear(date);
  if (eraYear === null)
    return createCategoryExplanation(context, 'era', glossary.rules.describeAbsence('era'));
  return createValueExplanation(context, 'era', {
    term: terms.eras[eraYear.era],
    rule: glossary.rules.describeEra(eraYear, ERA_START_DATES[eraYear.era], getDateParts(date).year),
  });
}
