import {
  getMissingElements,
  getStrongElements,
  type ElementCounts,
  type FortuneInputsByMethod,
} from '@/domain/fortune';
import { getStem, type Pillar } from '@/domain/sexagenary';

import type { Paragraph, TemplateContext } from './context';

export function describeDayStem(dayPillar: Pillar, { pillars, phrases, stems }: TemplateContext): Paragraph {
  const stem = getStem(dayPillar);
  return [phrases.introduceDayStem(stems[stem], pillars.stems[stem].image), pillars.stems[stem].nature];
}

function describeBalance(counts: ElementCounts, { pillars }: TemplateContext): Paragraph[] {
  const strong = getStrongElements(counts).map((element) => pillars.elements[element].strong);
  const missing = getMissingElements(counts).map((element) => pillars.elements[element].missing);
  if (strong.length === 0) return [[pillars.evenBalance, ...missing]];
  return missing.length === 0 ? [[...strong, pillars.completeBalance]] : [strong, missing];
}

export function describeFourPillars(
  inputs: FortuneInputsByMethod['fourPillars'],
  context: TemplateContext,
): Paragraph[] {
  const { pillars, phrases, getPillarTerm } = context;
  const getPillarTrait = (pillar: Pillar) => ({
    pillar: getPillarTerm(pillar),
    trait: pillars.stems[getStem(pillar)].trait,
  });
  return [
    describeDayStem(inputs.dayPillar, context),
    [
      phrases.describeOuterPillars(getPillarTrait(inputs.yearPillar), getPillarTrait(inputs.monthPillar)),
      inputs.hourPillar === undefined
        ? phrases.missingHourPillar
        : phrases.describeHourPillar(getPillarTrait(inputs.hourPillar)),
    ],
    ...describeBalance(inputs.elementCounts, context),
  ];
}
