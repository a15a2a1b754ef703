import {
  rateNameElements,
  rateNameTotal,
  type BirthSigns,
  type FortuneInputs,
  type FortuneInputsByMethod,
  type Luminary,
} from '@/domain/fortune';
import type { RatedNameTotal } from '@/types/fortuneTexts';

import { describeCombined } from './combinedNature';
import type { Paragraph, TemplateContext } from './context';
import { describeFourPillars } from './pillarsNature';
import { describeSanmeigaku } from './sanmeigakuNature';
import { describeZiwei } from './ziweiNature';

function describeSigns(
  luminary: Luminary,
  birthSigns: BirthSigns,
  { signs, phrases, terms }: TemplateContext,
): Paragraph[] {
  const [sign, nextSign] = birthSigns;
  if (nextSign === undefined)
    return [[phrases.introduceSign(luminary, terms.signs[sign]), signs[luminary][sign]]];
  return [
    [phrases.introduceSignChange(luminary, terms.signs[sign], terms.signs[nextSign])],
    ...birthSigns.map((candidate) => [
      phrases.introduceSignCandidate(terms.signs[candidate]),
      signs[luminary][candidate],
    ]),
  ];
}

function describeNumbers(
  { lifePathNumber, personalYear }: FortuneInputsByMethod['numerology'],
  { numbers, phrases }: TemplateContext,
): Paragraph[] {
  return [
    [phrases.introduceLifePath(lifePathNumber), numbers.lifePaths[lifePathNumber]],
    [phrases.introducePersonalYear(personalYear), numbers.personalYears[personalYear]],
  ];
}

function describeName(
  inputs: FortuneInputsByMethod['nameAnalysis'],
  { names, phrases, terms }: TemplateContext,
): Paragraph[] {
  const describeTotal = (name: RatedNameTotal, total: number) =>
    names.totals[name][rateNameTotal(total)](total);
  const [, personElement] = inputs.nameElements;
  return [
    [describeTotal('whole', inputs.wholeTotal)],
    [
      describeTotal('person', inputs.personTotal),
      names.personElements[personElement],
      describeTotal('earth', inputs.earthTotal),
      describeTotal('outer', inputs.outerTotal),
    ],
    [
      phrases.introduceNameElements(inputs.nameElements.map((element) => terms.elements[element])),
      names.elementRatings[rateNameElements(inputs.nameElements)],
    ],
  ];
}

export function describeNature(inputs: FortuneInputs, context: TemplateContext): Paragraph[] {
  switch (inputs.method) {
    case 'combined':
      return describeCombined(inputs, context);
    case 'sun':
      return describeSigns('sun', inputs.sunSigns, context);
    case 'moon':
      return describeSigns('moon', inputs.moonSigns, context);
    case 'fourPillars':
      return describeFourPillars(inputs, context);
    case 'numerology':
      return describeNumbers(inputs, context);
    case 'sanmeigaku':
      return describeSanmeigaku(inputs, context);
    case 'nameAnalysis':
      return describeName(inputs, context);
    case 'ziwei':
      return describeZiwei(inputs, context);
  }
}
