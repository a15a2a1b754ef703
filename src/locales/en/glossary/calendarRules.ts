import { getCyclicItem } from '@/domain/cycle';
import { getDateParts } from '@/domain/time';
import type { CalendarRules, ZassetsuBase } from '@/types/ruleSentences';

import { almanacTerms as terms } from '../almanacTerms';
import {
  formatDate,
  formatDateRange,
  formatInstant,
  formatLunarMonth,
  formatMonth,
  formatMonthDay,
} from './phrases';

const ORDINALS = ['first', 'second', 'third', 'fourth'];

const ABSENCE_SENTENCES = {
  era: 'This day is before the Meiji era, so no era is shown.',
  holiday: 'This day is not a public holiday.',
  zassetsu: 'No seasonal marker falls on this day.',
  doyo: 'This day is not within doyō.',
  hassen: 'This day is not within hassen.',
};

function formatOrdinal(ordinal: number): string {
  return getCyclicItem(ORDINALS, ordinal - 1);
}

function formatBase({ term, date }: ZassetsuBase): string {
  return `${terms.solarTerms[term].label} (${formatMonthDay(date)})`;
}

export const calendarRules: CalendarRules = {
  describeAbsence: (category) => ABSENCE_SENTENCES[category],

  describeSolarTerm: (term) =>
    `The sun reaches longitude ${term.longitudeDeg}° at ${formatInstant(term.instant)}. ` +
    `${terms.solarTerms[term.id].label} lasts from that day to ${formatMonthDay(term.endDate)}.`,

  describeMicroseason: (microseason, term, ordinal) =>
    `It is the ${formatOrdinal(ordinal)} microseason of ${terms.solarTerms[term].label}. ` +
    `It starts when the sun reaches longitude ${microseason.longitudeDeg}°, and lasts ${formatDateRange(microseason)}.`,

  describeLunarDate: (lunarDate, newMoonDate, monthName) =>
    `Counting the new moon of ${formatMonthDay(newMoonDate)} as day 1, this is day ${lunarDate.lunarDay}. ` +
    (lunarDate.isLeapMonth
      ? `There are thirteen months from one winter solstice month to the next, and this one contains none of the solar terms that number the months, so it is ${formatLunarMonth(lunarDate)}.`
      : `The month of the winter solstice is always month 11, which makes this ${formatLunarMonth(lunarDate)}, ${terms.monthNames[monthName].label}.`),

  describeMonthName: (month, monthName) =>
    `${formatMonth(month)} takes the name of lunar month ${month}, ${terms.monthNames[monthName].label}.`,

  describeEra: ({ era, year }, eraStartDate, gregorianYear) =>
    `${terms.eras[era].label} began on ${formatDate(eraStartDate)}, so this day of ${gregorianYear} is in ${terms.eras[era].label} ${year}.`,

  describeZassetsuAtLongitude: (longitudeDeg, instant) =>
    `It is the day when the sun reaches longitude ${longitudeDeg}°, which happens at ${formatInstant(instant)}.`,

  describeZassetsuOnEve: (event, base) =>
    `It is the day before ${formatBase(base)}, so it falls on ${formatMonthDay(event.startDate)}.`,

  describeZassetsuAround: (event, base, sideDayCount) =>
    `It covers ${formatBase(base)} and the ${sideDayCount} days on either side, so it runs ${formatDateRange(event)}.`,

  describeZassetsuAfter: (event, base, ordinal) =>
    `Counting ${formatBase(base)} as day 1, it is day ${ordinal}, so it falls on ${formatMonthDay(event.startDate)}.`,

  describeFixedHoliday: (date) =>
    `In ${getDateParts(date).year}, the law sets it on ${formatMonthDay(date)}.`,

  describeMondayHoliday: (date, nthMonday) =>
    `The law sets it on the ${formatOrdinal(nthMonday)} Monday of ${formatMonth(getDateParts(date).month)}, which is ${formatMonthDay(date)}.`,

  describeEquinoxHoliday: (date, longitudeDeg) =>
    `It is the day when the sun reaches longitude ${longitudeDeg}°, which happens on ${formatMonthDay(date)}.`,

  describeSubstituteHoliday: (sundayDate) =>
    `The holiday of ${formatMonthDay(sundayDate)} falls on a Sunday, so the next day that is not a holiday becomes one.`,

  describeCitizensHoliday: (previousDate, nextDate) =>
    `${formatMonthDay(previousDate)} and ${formatMonthDay(nextDate)} are both public holidays, so the day between them is a day off too.`,
};
