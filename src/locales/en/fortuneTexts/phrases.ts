import type { FortunePhrases } from '@/types/fortuneTexts';
import type { Term } from '@/types/term';

import { getSubject, mentionTerm } from './mentionTerm';

const BODIES = { sun: 'Sun', moon: 'Moon' };

function joinNouns(nouns: string[]): string {
  const lastIndex = nouns.length - 1;
  return lastIndex === 0 ? nouns.join('') : `${nouns.slice(0, lastIndex).join(', ')} and ${nouns[lastIndex]}`;
}

function mentionTerms(terms: Term[]): string {
  return joinNouns(terms.map(mentionTerm));
}

export const phrases: FortunePhrases = {
  joinSentences: (sentences) => sentences.join(' '),
  introduceDayStem: (stem, image) =>
    `You were born under ${mentionTerm(stem)}, which tradition likens to ${image}.`,
  describeOuterPillars: (year, month) =>
    year.trait === month.trait
      ? `Your year pillar, ${mentionTerm(year.pillar)}, stands for your roots, and your month pillar, ${mentionTerm(month.pillar)}, for your working life. Both speak of ${year.trait}.`
      : `From your year pillar, ${mentionTerm(year.pillar)}, you inherit ${year.trait}. Your month pillar, ${mentionTerm(month.pillar)}, is the face you show the world, where people count on your ${month.trait}.`,
  describeHourPillar: ({ pillar, trait }) =>
    `The hour pillar, ${mentionTerm(pillar)}, says that your ${trait} will deepen with age.`,
  missingHourPillar: 'With a birth time, the hour pillar could speak of your later years as well.',
  introduceCenterStar: (star) => `At the centre of your sanmeigaku chart stands ${mentionTerm(star)}.`,
  describeDirections: (people, star, gift, sentenceIndex) => {
    const company = joinNouns(people);
    if (sentenceIndex === 0)
      return `With ${company} you show a gift for ${gift}, thanks to ${mentionTerm(star)}.`;
    if (sentenceIndex === 1) return `To ${company} you are ${mentionTerm(star)}, valued for ${gift}.`;
    if (sentenceIndex === 2)
      return `Among ${company}, ${mentionTerm(star)} takes over, with its knack for ${gift}.`;
    return `And ${company} know you for ${gift}, the mark of ${mentionTerm(star)}.`;
  },
  introduceLifeStages: (stages, star) => `The star of your ${joinNouns(stages)} is ${mentionTerm(star)}.`,
  introduceLifePalace: (stars) =>
    `In zi wei dou shu your Life palace, the seat of character, holds ${mentionTerms(stars)}.`,
  introduceBorrowedStars: (stars) => `The palace borrows ${mentionTerms(stars)} from the one opposite.`,
  describeBodyPalace: (palace, topic) =>
    `Your Body palace, which shapes the second half of life, falls in ${mentionTerm(palace)}, so ${topic} will matter more with the years.`,
  missingPalaces:
    'The twelve palaces of zi wei dou shu depend on the hour of birth, so this reading turns to the four transformations, which need only the year.',
  introduceSign: (body, sign) =>
    body === 'sun'
      ? `When you were born the Sun, which shows what you live for, was in ${sign.label}.`
      : `When you were born the Moon, which shows your private self, was in ${sign.label}.`,
  introduceSignChange: (body, before, after) =>
    `On the day you were born, the ${BODIES[body]} moved from ${before.label} into ${after.label}. Only your birth time can say which is yours, so here are both.`,
  introduceSignCandidate: (sign) => `Suppose it was ${sign.label}.`,
  introduceLifePath: (lifePathNumber) => `Your life path number is ${lifePathNumber}.`,
  introducePersonalYear: (personalYear) => `This is year ${personalYear} of your nine-year cycle.`,
  introduceNameElements: (elements) =>
    `From top to bottom, the elements of your name are ${joinNouns(elements.map(({ label }) => label))}.`,
  compareStars: (relation, sanmeigaku, ziwei) => {
    if (relation === 'equal') {
      return `Here the two charts agree: the ${sanmeigaku.star.label} and the ${ziwei.star.label} are both driven by ${ziwei.instinct}.`;
    }
    const contrast = `${getSubject(sanmeigaku.star)} is driven by ${sanmeigaku.instinct}, and the ${ziwei.star.label} by ${ziwei.instinct}.`;
    return relation === 'generating'
      ? `The two charts help each other along. ${contrast}`
      : `Here the two charts pull apart. ${contrast}`;
  },
  describeMissingInstinct: (element, instinct) =>
    `Your stars speak of ${instinct}, yet its element, ${element.label}, is missing from your pillars. Expect this side of you to open with experience.`,
  summarizeNature: (stem, image, centerStar, gift) =>
    `You are ${mentionTerm(stem)}, like ${image}. Your central star, ${mentionTerm(centerStar)}, gives you a talent for ${gift}.`,
  introduceStarDay: (pillar, star, theme) =>
    `Today’s pillar, ${mentionTerm(pillar)}, brings you ${mentionTerm(star)} and a day for ${theme}.`,
  introduceNameDay: (pillar, theme) =>
    `Today’s pillar, ${mentionTerm(pillar)}, meets your Person total and makes this a day for ${theme}.`,
  introducePalaceDay: (pillar, palace, theme) =>
    `Today’s pillar, ${mentionTerm(pillar)}, lights up your ${palace.label} palace and makes this a day for ${theme}.`,
  introduceTransformationDay: (pillar, star, theme) =>
    `Today’s pillar, ${mentionTerm(pillar)}, blesses ${mentionTerm(star)} and makes this a day for ${theme}.`,
  introduceMoonDay: (todaySign, birthSign, theme) => {
    if (birthSign === null) return `Today the Moon is in ${todaySign.label}, a sign of ${theme}.`;
    if (birthSign.label === todaySign.label)
      return `Today the Moon is in your own sign, which makes this a day for ${theme}.`;
    return `Today the Moon is in ${todaySign.label}, which for ${birthSign.label} is the house of ${theme}.`;
  },
  introducePersonalDay: (personalDay, theme) =>
    `Your number today is ${personalDay}, the number of ${theme}.`,
  addAgreeingPalace: (palace) =>
    `Zi wei dou shu points the same way, with the day in your ${palace.label} palace.`,
  addDifferingPalace: (palace, theme) =>
    `Zi wei dou shu puts the day in your ${palace.label} palace, so leave a little room for ${theme} too.`,
};
