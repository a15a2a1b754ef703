import {
  compareInstincts,
  getMissingElements,
  getStrongElements,
  type FiveElement,
  type FortuneInputsByMethod,
  type InstinctComparison,
} from '@/domain/fortune';

import type { Paragraph, TemplateContext } from './context';
import { describeDayStem } from './pillarsNature';
import { describeCenterStar, describeDirections } from './sanmeigakuNature';
import { describeBodyPalace, describeLifePalace, describeTransformation } from './ziweiNature';

type CombinedInputs = FortuneInputsByMethod['combined'];

function describeStarComparison(
  inputs: CombinedInputs,
  comparison: InstinctComparison,
  { combined, phrases, terms }: TemplateContext,
): Paragraph {
  const { relation, sanmeigakuInstinct, ziweiStar, ziweiInstinct, sourceInstinct } = comparison;
  return [
    phrases.compareStars(
      relation,
      { star: terms.mainStars[inputs.centerStar], instinct: combined.instincts[sanmeigakuInstinct] },
      { star: terms.ziweiStars[ziweiStar], instinct: combined.instincts[ziweiInstinct] },
    ),
    combined.pairs[relation][sourceInstinct],
  ];
}

/** Names one strong and one missing element, preferring those that bear on the two stars. */
function describeBalanceComparison(
  { elementCounts }: CombinedInputs,
  comparison: InstinctComparison,
  { combined, phrases, pillars, terms }: TemplateContext,
): Paragraph {
  const isInstinct = (element: FiveElement) =>
    element === comparison.sanmeigakuInstinct || element === comparison.ziweiInstinct;
  const pickElement = (elements: FiveElement[]) => elements.find(isInstinct) ?? elements[0];
  const strong = pickElement(getStrongElements(elementCounts));
  const missing = pickElement(getMissingElements(elementCounts));

  const sentences = [
    combined.balanceSupport[comparison.balanceSupport],
    strong === undefined ? pillars.evenBalance : pillars.elements[strong].strong,
  ];
  if (missing === undefined) return sentences;
  // The general text of a missing element would contradict a star that has that element's instinct.
  const missingText = isInstinct(missing)
    ? phrases.describeMissingInstinct(terms.elements[missing], combined.instincts[missing])
    : pillars.elements[missing].missing;
  return [...sentences, missingText];
}

export function describeCombined(inputs: CombinedInputs, context: TemplateContext): Paragraph[] {
  const comparison = compareInstincts(inputs);
  const hasPalaces = inputs.lifePalaceStars !== undefined;
  const blessing = describeTransformation('化禄', inputs, context);
  return [
    describeDayStem(inputs.dayPillar, context),
    [
      ...describeCenterStar(inputs.centerStar, context),
      ...describeDirections(
        [
          ['east', inputs.eastStar],
          ['west', inputs.westStar],
        ],
        context,
      ),
    ],
    [...describeLifePalace(inputs, context), ...(hasPalaces ? [] : [blessing])],
    describeStarComparison(inputs, comparison, context),
    describeBalanceComparison(inputs, comparison, context),
    hasPalaces ? [...describeBodyPalace(inputs, context), blessing] : [],
  ].filter((paragraph) => paragraph.length > 0);
}
