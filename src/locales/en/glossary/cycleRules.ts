import type { NineStar } from '@/domain/almanac';
import { getBranch } from '@/domain/sexagenary';
import type { CycleRules } from '@/types/ruleSentences';

import { almanacTerms as terms } from '../almanacTerms';
import {
  formatBranches,
  formatDate,
  formatGlossedTerm,
  formatMonthDay,
  formatPillar,
  formatSolarMonth,
  joinItems,
} from './phrases';

function formatStar(star: NineStar): string {
  return terms.nineStars[star].label;
}

function describeDayStarStep(star: NineStar, previousStar: NineStar | null): string {
  if (previousStar === null) return `This day is ${formatStar(star)}.`;
  if (previousStar === star) return `The count turns on this day, so it repeats ${formatStar(star)}.`;
  return `The day before is ${formatStar(previousStar)}, and this day is ${formatStar(star)}.`;
}

export const cycleRules: CycleRules = {
  describeYearPillar: (pillar, risshunDate) =>
    `This day falls in the year of ${formatPillar(pillar)}, which starts at Risshun on ${formatDate(risshunDate)}.`,

  describeMonthPillar: ({ yearPillar, monthPillar }, month) =>
    `The ${formatSolarMonth(month)} is month ${month.solarMonth} of a ${formatPillar(yearPillar)} year, which makes it ${formatPillar(monthPillar)}.`,

  describeDayPillar: (pillar, ordinal, cycleStartDate) =>
    `The cycle starts with ${formatPillar('甲子')} on ${formatMonthDay(cycleStartDate)}. This is day ${ordinal} of 60, ${formatPillar(pillar)}.`,

  describeHourPillar: ({ pillar, startHour, endHour }, dayPillar, firstHourPillar) =>
    `A ${formatPillar(dayPillar)} day starts with the hour of ${formatPillar(firstHourPillar)}, and the pillar changes every two hours. ` +
    `From ${startHour}:00${startHour > endHour ? ' on the day before' : ''} to ${endHour}:00 it is ${formatPillar(pillar)}.`,

  describeChoku: (choku, ordinal, month, { monthPillar, dayPillar }) =>
    `In the ${formatSolarMonth(month)}, the twelve signs start on ${formatBranches([getBranch(monthPillar)])} days. ` +
    `This day’s branch is ${formatBranches([getBranch(dayPillar)])}, which gives sign number ${ordinal}, ${formatGlossedTerm(terms.choku[choku])}.`,

  describeMansion: (mansion, ordinal) =>
    `The mansions advance by one each day and repeat every 28 days. This day’s mansion is number ${ordinal}, ${formatGlossedTerm(terms.mansions[mansion])}.`,

  describeYearStar: (star, previousStar, risshunDate) =>
    'The year star falls by one each year, and goes from 1 back to 9. ' +
    `At Risshun on ${formatDate(risshunDate)} it changes from ${formatStar(previousStar)} to ${formatStar(star)}.`,

  describeMonthStar: (star, yearStar, firstMonthStar, month) =>
    `In a year of ${formatStar(yearStar)}, the first month is ${formatStar(firstMonthStar)} and the star falls by one each month. ` +
    `The ${formatSolarMonth(month)} is month ${month.solarMonth}, so it is ${formatStar(star)}.`,

  describeDayStar: (star, previousStar) =>
    'The star rises by one each day from the Wood Rat day nearest the winter solstice, and falls from the one nearest the summer solstice. ' +
    `About once every eleven years it turns on a Wood Horse day instead. ${describeDayStarStep(star, previousStar)}`,

  describeTenchusatsu: (
    { branches, isYear, isMonth, isDay },
    birthPillar,
    { yearPillar, monthPillar, dayPillar },
  ) => {
    const units = [isYear && 'the year', isMonth && 'the month', isDay && 'the day'].filter(
      (unit) => unit !== false,
    );
    return (
      `You were born on a ${formatPillar(birthPillar)} day, whose run of ten days in the cycle leaves out ${formatBranches(branches)}. ` +
      `The year is ${formatPillar(yearPillar)}, the month ${formatPillar(monthPillar)} and the day ${formatPillar(dayPillar)}, ` +
      `so tenchūsatsu applies to ${units.length > 0 ? joinItems(units) : 'none of them'}.`
    );
  },

  describeMissingBirthDate: () =>
    'It depends on the day you were born. Enter your birth date in Settings to see it.',
};
