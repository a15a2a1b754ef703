import { getCalendarDay, getTenchusatsuStatus, type HourPillar } from '@/domain/almanac';
import { getDayPillar, getHourPillar, getPillarIndex, type Pillar } from '@/domain/sexagenary';
import { addDays, type IsoDate } from '@/domain/time';
import type { AlmanacCategory } from '@/types/almanacTerms';

import { createCategoryExplanation, createValueExplanation } from './createExplanation';
import { getRisshunDate, getSolarMonthSpan } from './solarMonthSpan';
import type { ExplanationContext, TermExplanation } from './types';

function createPillarExplanation(
  context: ExplanationContext,
  category: AlmanacCategory,
  pillar: Pillar,
  rule: string,
): TermExplanation {
  const { terms, glossary } = context;
  return {
    ...createValueExplanation(context, category, { term: terms.getPillarTerm(pillar), rule }),
    background: glossary.categories.pillar.explanation,
  };
}

export function explainYearPillar(context: ExplanationContext): TermExplanation {
  const { glossary, date } = context;
  const { yearPillar } = getCalendarDay(date);
  const rule = glossary.rules.describeYearPillar(yearPillar, getRisshunDate(date));
  return createPillarExplanation(context, 'yearPillar', yearPillar, rule);
}

export function explainMonthPillar(context: ExplanationContext): TermExplanation {
  const { glossary, date } = context;
  const day = getCalendarDay(date);
  const rule = glossary.rules.describeMonthPillar(day, getSolarMonthSpan(date));
  return createPillarExplanation(context, 'monthPillar', day.monthPillar, rule);
}

export function explainDayPillar(context: ExplanationContext): TermExplanation {
  const { glossary, date } = context;
  const dayPillar = getDayPillar(date);
  const pillarIndex = getPillarIndex(dayPillar);
  const rule = glossary.rules.describeDayPillar(dayPillar, pillarIndex + 1, addDays(date, -pillarIndex));
  return createPillarExplanation(context, 'dayPillar', dayPillar, rule);
}

export function explainHourPillar(context: ExplanationContext, hourPillar: HourPillar): TermExplanation {
  const { glossary, date } = context;
  const dayPillar = getDayPillar(date);
  const rule = glossary.rules.describeHourPillar(hourPillar, dayPillar, getHourPillar(dayPillar, 0));
  return createPillarExplanation(context, 'hourPillar', hourPillar.pillar, rule);
}

export function explainTenchusatsu(context: ExplanationContext, birthDate: IsoDate | null): TermExplanation {
  const { glossary, date } = context;
  const rule =
    birthDate === null
      ? glossary.rules.describeMissingBirthDate()
      : glossary.rules.describeTenchusatsu(
          getTenchusatsuStatus(birthDate, date),
          getDayPillar(birthDate),
          getCalendarDay(date),
        );
  return createCategoryExplanation(context, 'tenchusatsu', rule);
}
