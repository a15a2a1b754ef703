import { getMercuryRetrogradePeriod, getMoon, MOON_PHASES } from '@/domain/almanac';
import { getJapanInstant, MS_PER_DAY } from '@/domain/time';

import { createCategoryExplanation, createValueExplanation } from './createExplanation';
import type { ExplanationContext, TermExplanation } from './types';

const PHASE_STEP_DEG = 360 / MOON_PHASES.length;

export function explainMoonPhase(context: ExplanationContext): TermExplanation {
  const { terms, glossary, date } = context;
  const { phase, phaseInstant, phaseDeg } = getMoon(date);
  return createValueExplanation(context, 'moonPhase', {
    term: terms.moonPhases[phase],
    summary: glossary.moonPhases[phase],
    rule:
      phaseInstant === null
        ? glossary.rules.describeIntermediatePhase(phaseDeg)
        : glossary.rules.describePrincipalPhase(MOON_PHASES.indexOf(phase) * PHASE_STEP_DEG, phaseInstant),
  });
}

export function explainMoonAge(context: ExplanationContext): TermExplanation {
  const { glossary, date } = context;
  const { ageDays } = getMoon(date);
  const noon = getJapanInstant(date, { hour: 12, minute: 0 });
  const newMoonInstant = new Date(noon.getTime() - ageDays * MS_PER_DAY);
  return createCategoryExplanation(
    context,
    'moonAge',
    glossary.rules.describeMoonAge(ageDays, newMoonInstant),
  );
}

export function explainMercury(context: ExplanationContext): TermExplanation {
  const period = getMercuryRetrogradePeriod(context.date);
  const category = period === null ? 'mercuryDirect' : 'mercuryRetrograde';
  return createCategoryExplanation(context, category, context.glossary.rules.describeMercury(period));
}
