import {
  FIVE_ELEMENTS,
  rateNameTotal,
  TRANSFORMATIONS,
  type BirthSigns,
  type FortuneValues,
  type MainStar,
  type MajorStar,
  type PalaceName,
  type SubordinateStar,
} from '@/domain/fortune';
import type { Pillar } from '@/domain/sexagenary';
import type { Language } from '@/types/language';

import { createTemplateContext, type TemplateContext } from './template/context';

/** One row of the "Inputs used" table, in ruby markup. */
export interface InputRow {
  label: string;
  value: string;
}

type ValueKey = keyof FortuneValues;
type ValueFormatters = { [Key in ValueKey]: (value: FortuneValues[Key]) => string };

function createFormatters({ inputs: texts, terms, getPillarTerm }: TemplateContext): ValueFormatters {
  const formatPillar = (pillar: Pillar) => texts.formatTerm(getPillarTerm(pillar));
  const formatMainStar = (star: MainStar) => texts.formatTerm(terms.mainStars[star]);
  const formatSubordinateStar = (star: SubordinateStar) => texts.formatTerm(terms.subordinateStars[star]);
  const formatPalace = (palace: PalaceName) => texts.formatTerm(terms.palaces[palace]);
  const formatTotal = (total: number) =>
    texts.formatNameTotal(total, terms.nameRatings[rateNameTotal(total)]);
  const formatSigns = (signs: BirthSigns) =>
    texts.joinAlternatives(signs.map((sign) => texts.formatTerm(terms.signs[sign])));
  const formatMajorStars = (stars: MajorStar[]) =>
    stars.length === 0
      ? texts.noMajorStar
      : texts.joinValues(stars.map((star) => texts.formatTerm(terms.ziweiStars[star])));

  return {
    yearPillar: formatPillar,
    monthPillar: formatPillar,
    dayPillar: formatPillar,
    hourPillar: formatPillar,
    elementCounts: (counts) =>
      texts.joinCounts(
        FIVE_ELEMENTS.map((element) => texts.formatElementCount(terms.elements[element], counts[element])),
      ),
    centerStar: formatMainStar,
    northStar: formatMainStar,
    southStar: formatMainStar,
    eastStar: formatMainStar,
    westStar: formatMainStar,
    youthStar: formatSubordinateStar,
    middleAgeStar: formatSubordinateStar,
    oldAgeStar: formatSubordinateStar,
    lifePalaceStars: formatMajorStars,
    oppositePalaceStars: formatMajorStars,
    bodyPalace: formatPalace,
    transformedStars: (stars) =>
      texts.joinValues(
        TRANSFORMATIONS.map((name) =>
          texts.formatTransformedStar(terms.transformations[name], terms.ziweiStars[stars[name]]),
        ),
      ),
    sunSigns: formatSigns,
    moonSigns: formatSigns,
    lifePathNumber: String,
    personalYear: String,
    personalDay: String,
    personTotal: formatTotal,
    earthTotal: formatTotal,
    outerTotal: formatTotal,
    wholeTotal: formatTotal,
    nameElements: (elements) => texts.joinValues(elements.map((element) => terms.elements[element].label)),
    todayPillar: formatPillar,
    todayMoonSign: (sign) => formatSigns([sign]),
    todayPalace: formatPalace,
  };
}

function formatValue<Key extends ValueKey>(
  key: Key,
  value: FortuneValues[Key],
  formatters: ValueFormatters,
): string {
  return formatters[key](value);
}

/** One row for each value that the writer receives, in the order of `values`. */
export function getInputRows(values: Partial<FortuneValues>, language: Language): InputRow[] {
  const context = createTemplateContext(language);
  const formatters = createFormatters(context);
  const keys = Object.keys(values).filter((key): key is ValueKey => key in formatters);
  return keys.flatMap((key) => {
    const value = values[key];
    return value === undefined
      ? []
      : { label: context.inputs.labels[key], value: formatValue(key, value, formatters) };
  });
}
