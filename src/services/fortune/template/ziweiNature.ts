import {
  TRANSFORMATIONS,
  type FortuneInputsByMethod,
  type MajorStar,
  type Transformation,
} from '@/domain/fortune';

import type { Paragraph, TemplateContext } from './context';

type ZiweiValues = Omit<FortuneInputsByMethod['ziwei'], 'method'>;

export function describeTransformation(
  transformation: Transformation,
  { transformedStars }: ZiweiValues,
  { ziwei, terms }: TemplateContext,
): string {
  const star = transformedStars[transformation];
  return ziwei.transformations[transformation](terms.ziweiStars[star], ziwei.starTopics[star]);
}

/** Without a birth time, says why the palaces are not read. */
export function describeLifePalace(
  { lifePalaceStars, oppositePalaceStars = [] }: ZiweiValues,
  { ziwei, phrases, terms }: TemplateContext,
): Paragraph {
  if (lifePalaceStars === undefined) return [phrases.missingPalaces];

  const getTerm = (star: MajorStar) => terms.ziweiStars[star];
  const introduction =
    lifePalaceStars.length > 0
      ? [phrases.introduceLifePalace(lifePalaceStars.map(getTerm))]
      : [ziwei.emptyLifePalace, phrases.introduceBorrowedStars(oppositePalaceStars.map(getTerm))];
  const stars = [...lifePalaceStars, ...oppositePalaceStars];
  return [...introduction, ...stars.map((star) => ziwei.majorStars[star](getTerm(star)))];
}

export function describeBodyPalace(
  { bodyPalace }: ZiweiValues,
  { ziwei, phrases, terms }: TemplateContext,
): Paragraph {
  return bodyPalace === undefined
    ? []
    : [phrases.describeBodyPalace(terms.palaces[bodyPalace], ziwei.palaceTopics[bodyPalace])];
}

export function describeZiwei(inputs: ZiweiValues, context: TemplateContext): Paragraph[] {
  return [
    [...describeLifePalace(inputs, context), ...describeBodyPalace(inputs, context)],
    TRANSFORMATIONS.map((transformation) => describeTransformation(transformation, inputs, context)),
  ];
}
