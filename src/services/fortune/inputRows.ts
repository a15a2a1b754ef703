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
  type TransformedStars,
} from '@/domain/fortune';
import type { Pillar } from '@/domain/sexagenary';
import type { Language } from '@/types/language';

import { createTemplateContext, type TemplateContext } from './template/context';

/** One row of the "Inputs used" table, in ruby markup. */
export interface InputRow {
  label: string;
  value: string;
}

/** The values that take one row each. */
type ValueKey = Exclude<keyof FortuneValues, 'transformedStars'>;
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

function getTransformationRows(
  stars: TransformedStars,
  { inputs: texts, terms }: TemplateContext,
): InputRow[] {
  return TRANSFORMATIONS.map((name) => ({
    label: texts.formatTransformationLabel(terms.transformations[name]),
    value: texts.formatTerm(terms.ziweiStars[stars[name]]),
  }));
}

/** The rows of every value that the writer receives, in the order of `values`. */
export function getInputRows(values: Partial<FortuneValues>, language: Language): InputRow[] {
  const context = createTemplateContext(language);
  const formatters = createFormatters(context);
  const keys = Object.keys(values).filter((key): key is keyof FortuneValues => key !== 'method');
  return keys.flatMap((key) => {
    if (key === 'transformedStars') {
      return values.transformedStars ? getTransformationRows(values.transformedStars, context) : [];
    }
    const value = values[key];
    return value === undefined
      ? []
      : { label: context.inputs.labels[key], value: formatValue(key, value, formatters) };
  });
}
