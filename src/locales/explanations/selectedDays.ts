import {
  type DayFlag,
  FLAG_RULES,
  getCalendarDay,
  getDayPosition,
  getFujojuLunarDays,
  getMansion,
  getSeason,
  getTenshanichiPillar,
  type MinorFlag,
  ROKUYO,
  ROKUYO_GOOD_HOURS,
} from '@/domain/almanac';
import { BRANCHES, PILLARS } from '@/domain/sexagenary';
import { getEpochDay } from '@/domain/time';

import { createValueExplanation } from './createExplanation';
import { getSolarMonthSpan } from './solarMonthSpan';
import type { ExplanationContext, TermExplanation } from './types';

export function explainRokuyo(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const day = getCalendarDay(date);
  const explanation = createValueExplanation(context, 'rokuyo', {
    term: terms.rokuyo[day.rokuyo],
    ...glossary.rokuyo[day.rokuyo],
    rule: glossary.rules.describeRokuyo(day.rokuyo, day, ROKUYO.indexOf(day.rokuyo)),
  });
  return { ...explanation, goodHours: glossary.describeGoodHours(ROKUYO_GOOD_HOURS[day.rokuyo]) };
}

function describeFlag({ glossary: { rules }, date }: ExplanationContext, flag: DayFlag | MinorFlag): string {
  const day = getDayPosition(getEpochDay(date));
  const hasFlag = FLAG_RULES[flag];
  const match = { flag, dayPillar: day.dayPillar, isMatch: hasFlag(day) };
  // The branches and pillars come from the domain's predicate, so that the sentence cannot disagree with it.
  const listBranches = () => BRANCHES.filter((dayBranch) => hasFlag({ ...day, dayBranch }));
  const listPillars = () => PILLARS.filter((dayPillar) => hasFlag({ ...day, dayPillar }));

  switch (flag) {
    case 'tenshanichi':
      return rules.describeFlagBySeason(
        match,
        getSeason(day.solarMonth),
        getTenshanichiPillar(day.solarMonth),
      );
    case 'fujoju':
      return rules.describeFlagByLunarDay(match, day, getFujojuLunarDays(day.lunarMonth));
    case 'kishuku':
      return rules.describeFlagByMansion(match, getMansion(day));
    case 'tigerDay':
    case 'snakeDay':
      return rules.describeFlagByBranch(match, listBranches());
    case 'ichiryu':
    case 'sanrinbo':
    case 'boso':
    case 'jushi':
    case 'jisshi':
      return rules.describeFlagBySolarMonth(match, getSolarMonthSpan(date), listBranches());
    case 'tsuchinotoMi':
    case 'kinoeNe':
    case 'daimyo':
    case 'tenon':
    case 'kamiyoshi':
      return rules.describeFlagByPillar(match, listPillars());
  }
}

export function explainFlag(context: ExplanationContext, flag: DayFlag | MinorFlag): TermExplanation {
  const { terms, glossary } = context;
  return createValueExplanation(context, 'selectedDay', {
    term: terms.flags[flag],
    ...glossary.flags[flag],
    rule: describeFlag(context, flag),
  });
}
