import { getCyclicItem } from '@/domain/cycle';
import {
  FORTUNE_METHODS,
  getMainStar,
  getMainStarFocus,
  getMissingElements,
  getMoonFocus,
  getPalaceFocus,
  getPersonalDayFocus,
  getStemElement,
  getStrongElements,
  getTotalStem,
  getTransformationFocus,
  TRANSFORMED_STARS,
  type BirthSigns,
  type DailyFocus,
  type FortuneInputs,
  type FortuneInputsByMethod,
  type FortuneValues,
} from '@/domain/fortune';
import { getStem } from '@/domain/sexagenary';
import type { FortuneTerms } from '@/types/fortuneTexts';

import type { DailySection } from '../FortuneWriter';
import type { Paragraph, TemplateContext } from './context';

/** Today's theme for one method, with the sentences before and after the theme's overall line. */
interface DayDescription {
  focus: DailyFocus;
  introduction: string;
  remarks?: Paragraph;
}

type TodayText = Record<DailySection, string> & Pick<Required<DayDescription>, 'introduction' | 'remarks'>;

function describeStarDay(
  { dayPillar, todayPillar }: Pick<FortuneValues, 'dayPillar' | 'todayPillar'>,
  starTerms: FortuneTerms['mainStars'],
  { phrases, themes, getPillarTerm }: TemplateContext,
): DayDescription {
  const star = getMainStar(getStem(dayPillar), getStem(todayPillar));
  const focus = getMainStarFocus(star, todayPillar);
  return {
    focus,
    introduction: phrases.introduceStarDay(
      getPillarTerm(todayPillar),
      starTerms[star],
      themes[focus.theme].name,
    ),
  };
}

function describeDayElement(
  { elementCounts, todayPillar }: Pick<FortuneValues, 'elementCounts' | 'todayPillar'>,
  { pillars }: TemplateContext,
): Paragraph {
  const stem = getStem(todayPillar);
  const element = getStemElement(stem);
  if (getMissingElements(elementCounts).includes(element)) return [pillars.dayStems[stem].supply];
  return getStrongElements(elementCounts).includes(element) ? [pillars.dayStems[stem].surplus] : [];
}

function describeCombinedDay(
  inputs: FortuneInputsByMethod['combined'],
  context: TemplateContext,
): DayDescription {
  const { phrases, terms, themes } = context;
  const day = describeStarDay(inputs, terms.mainStars, context);
  const remarks = describeDayElement(inputs, context);
  if (inputs.todayPalace === undefined) return { ...day, remarks };

  const palace = terms.palaces[inputs.todayPalace];
  const { theme } = getPalaceFocus(inputs.todayPalace, inputs.todayPillar);
  const palaceRemark =
    theme === day.focus.theme
      ? phrases.addAgreeingPalace(palace)
      : phrases.addDifferingPalace(palace, themes[theme].name);
  return { ...day, remarks: [...remarks, palaceRemark] };
}

/** With two possible birth signs neither is assumed: the houses are counted from Aries. */
function describeMoonDay(
  birthSigns: BirthSigns,
  { todayMoonSign, todayPillar }: Pick<FortuneValues, 'todayMoonSign' | 'todayPillar'>,
  { phrases, terms, themes }: TemplateContext,
): DayDescription {
  const birthSign = birthSigns.length === 1 ? birthSigns[0] : null;
  const focus = getMoonFocus(birthSign ?? 'aries', todayMoonSign, todayPillar);
  const birthSignTerm = birthSign === null ? null : terms.signs[birthSign];
  return {
    focus,
    introduction: phrases.introduceMoonDay(
      terms.signs[todayMoonSign],
      birthSignTerm,
      themes[focus.theme].name,
    ),
  };
}

function describeNumberDay(
  { personalDay, todayPillar }: FortuneInputsByMethod['numerology'],
  { phrases, themes }: TemplateContext,
): DayDescription {
  const focus = getPersonalDayFocus(personalDay, todayPillar);
  return { focus, introduction: phrases.introducePersonalDay(personalDay, themes[focus.theme].name) };
}

function describeNameDay(
  { personTotal, todayPillar }: FortuneInputsByMethod['nameAnalysis'],
  { phrases, themes, getPillarTerm }: TemplateContext,
): DayDescription {
  const focus = getMainStarFocus(getMainStar(getTotalStem(personTotal), getStem(todayPillar)), todayPillar);
  return {
    focus,
    introduction: phrases.introduceNameDay(getPillarTerm(todayPillar), themes[focus.theme].name),
  };
}

function describeZiweiDay(
  { todayPalace, todayPillar }: FortuneInputsByMethod['ziwei'],
  { phrases, terms, themes, getPillarTerm }: TemplateContext,
): DayDescription {
  const pillar = getPillarTerm(todayPillar);
  if (todayPalace === undefined) {
    const focus = getTransformationFocus(todayPillar);
    const star = terms.ziweiStars[TRANSFORMED_STARS[getStem(todayPillar)].化禄];
    return {
      focus,
      introduction: phrases.introduceTransformationDay(pillar, star, themes[focus.theme].name),
    };
  }
  const focus = getPalaceFocus(todayPalace, todayPillar);
  return {
    focus,
    introduction: phrases.introducePalaceDay(pillar, terms.palaces[todayPalace], themes[focus.theme].name),
  };
}

function describeDay(inputs: FortuneInputs, context: TemplateContext): DayDescription {
  switch (inputs.method) {
    case 'combined':
      return describeCombinedDay(inputs, context);
    case 'sun':
      return describeMoonDay(inputs.sunSigns, inputs, context);
    case 'moon':
      return describeMoonDay(inputs.moonSigns, inputs, context);
    case 'fourPillars':
      return {
        ...describeStarDay(inputs, context.terms.tenGods, context),
        remarks: describeDayElement(inputs, context),
      };
    case 'numerology':
      return describeNumberDay(inputs, context);
    case 'sanmeigaku':
      return describeStarDay(inputs, context.terms.mainStars, context);
    case 'nameAnalysis':
      return describeNameDay(inputs, context);
    case 'ziwei':
      return describeZiweiDay(inputs, context);
  }
}

export function describeToday(inputs: FortuneInputs, context: TemplateContext): TodayText {
  const { focus, introduction, remarks = [] } = describeDay(inputs, context);
  const { overall, work, money, relationships } = context.themes[focus.theme];
  // The combined, four-pillars and sanmeigaku readings share a theme; the offset gives each its own lines.
  const variantIndex = focus.variantIndex + FORTUNE_METHODS.indexOf(inputs.method);
  return {
    introduction,
    remarks,
    overall: getCyclicItem(overall, variantIndex),
    work: getCyclicItem(work, variantIndex),
    money: getCyclicItem(money, variantIndex),
    relationships: getCyclicItem(relationships, variantIndex),
  };
}
