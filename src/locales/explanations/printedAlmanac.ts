import {
  CHOKU,
  getCalendarDay,
  getDayStar,
  getMonthStar,
  getPrintedAlmanac,
  getSolarYearMonth,
  getYearStar,
  MANSIONS,
  type NineStar,
} from '@/domain/almanac';
import { addDays, MIN_DATE } from '@/domain/time';
import type { AlmanacCategory } from '@/types/almanacTerms';

import { createValueExplanation } from './createExplanation';
import { getRisshunDate, getSolarMonthSpan } from './solarMonthSpan';
import type { ExplanationContext, TermExplanation } from './types';

export function explainChoku(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const { choku } = getPrintedAlmanac(date);
  const ordinal = CHOKU.indexOf(choku) + 1;
  return createValueExplanation(context, 'choku', {
    term: terms.choku[choku],
    ...glossary.choku[choku],
    rule: glossary.rules.describeChoku(choku, ordinal, getSolarMonthSpan(date), getCalendarDay(date)),
  });
}

export function explainMansion(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const { mansion } = getPrintedAlmanac(date);
  return createValueExplanation(context, 'mansion', {
    term: terms.mansions[mansion],
    ...glossary.mansions[mansion],
    rule: glossary.rules.describeMansion(mansion, MANSIONS.indexOf(mansion) + 1),
  });
}

function createStarExplanation(
  context: ExplanationContext,
  category: AlmanacCategory,
  star: NineStar,
  rule: string,
): TermExplanation {
  const { terms, glossary } = context;
  return createValueExplanation(context, category, {
    term: terms.nineStars[star],
    ...glossary.nineStars[star],
    rule,
  });
}

export function explainYearStar(context: ExplanationContext): TermExplanation {
  const { glossary, date } = context;
  const { solarYear } = getSolarYearMonth(date);
  const star = getYearStar(solarYear);
  const rule = glossary.rules.describeYearStar(star, getYearStar(solarYear - 1), getRisshunDate(date));
  return createStarExplanation(context, 'yearStar', star, rule);
}

export function explainMonthStar(context: ExplanationContext): TermExplanation {
  const { glossary, date } = context;
  const { solarYear, solarMonth } = getSolarYearMonth(date);
  const star = getMonthStar(solarYear, solarMonth);
  const rule = glossary.rules.describeMonthStar(
    star,
    getYearStar(solarYear),
    getMonthStar(solarYear, 1),
    getSolarMonthSpan(date),
  );
  return createStarExplanation(context, 'monthStar', star, rule);
}

export function explainDayStar(context: ExplanationContext): TermExplanation {
  const { glossary, date } = context;
  const star = getDayStar(date);
  const previousStar = date === MIN_DATE ? null : getDayStar(addDays(date, -1));
  return createStarExplanation(context, 'dayStar', star, glossary.rules.describeDayStar(star, previousStar));
}
