import type { Pillar } from '@/domain/sexagenary';
import type { FlagMatch, SelectedDayRules } from '@/types/ruleSentences';

import { almanacTerms as terms } from '../almanacTerms';
import {
  formatBranches,
  formatDateRange,
  formatGlossedTerm,
  formatInstant,
  formatLunarMonth,
  formatMonthDay,
  formatPillar,
  formatSolarMonth,
  joinItems,
} from './phrases';

/** A longer list of pillars omits their glosses. */
const MAX_GLOSSED_PILLAR_COUNT = 4;

function describeMatch(dayValue: string, isMatch: boolean): string {
  return `This day is ${dayValue}, so it ${isMatch ? 'is' : 'is not'} one of them.`;
}

function describePillarMatch({ dayPillar, isMatch }: Omit<FlagMatch, 'flag'>): string {
  return describeMatch(formatPillar(dayPillar), isMatch);
}

function formatPillars(pillars: readonly Pillar[]): string {
  const isGlossed = pillars.length <= MAX_GLOSSED_PILLAR_COUNT;
  return joinItems(
    pillars.map((pillar) => (isGlossed ? formatPillar(pillar) : terms.getPillarTerm(pillar).ruby)),
  );
}

export const selectedDayRules: SelectedDayRules = {
  describeRokuyo: (rokuyo, lunarDate, remainder) => {
    const { lunarMonth, lunarDay } = lunarDate;
    return (
      `This is day ${lunarDay} of ${formatLunarMonth(lunarDate)}, and ${lunarMonth} + ${lunarDay} = ${lunarMonth + lunarDay}. ` +
      `Dividing by 6 leaves ${remainder}, which gives ${terms.rokuyo[rokuyo].label}.`
    );
  },

  describeFlagByBranch: (match, branches) =>
    `It falls on ${formatBranches(branches)} days, which come every twelve days. ${describePillarMatch(match)}`,

  describeFlagByPillar: (match, pillars) =>
    `It falls on ${formatPillars(pillars)} days. ${describePillarMatch(match)}`,

  describeFlagBySolarMonth: (match, month, branches) =>
    `In the ${formatSolarMonth(month)}, it falls on ${formatBranches(branches)} days. ${describePillarMatch(match)}`,

  describeFlagBySeason: (match, season, pillar) =>
    `In the almanac’s ${terms.seasons[season].label.toLowerCase()}, it falls on ${formatPillar(pillar)} days. ${describePillarMatch(match)}`,

  describeFlagByLunarDay: ({ isMatch }, lunarDate, lunarDays) =>
    `In ${formatLunarMonth(lunarDate)}, it falls on days ${joinItems(lunarDays)}. ${describeMatch(`lunar day ${lunarDate.lunarDay}`, isMatch)}`,

  describeFlagByMansion: ({ isMatch }, mansion) =>
    `It falls on days of the mansion ${formatGlossedTerm(terms.mansions.鬼)}, which come every 28 days. ` +
    describeMatch(formatGlossedTerm(terms.mansions[mansion]), isMatch),

  describeDoyo: ({ longitudeDeg, instant, endDate }, nextTerm) =>
    `The sun reaches longitude ${longitudeDeg}° at ${formatInstant(instant)}. ` +
    `Doyō lasts from that day to ${formatMonthDay(endDate)}, the eve of ${terms.solarTerms[nextTerm].label}.`,

  describeDoyoMabi: (season, branches, dayPillar, isMatch) =>
    `In the ${terms.doyo[season].label.toLowerCase()}, ${formatBranches(branches)} days are exempt. ${describePillarMatch({ dayPillar, isMatch })}`,

  describeHassen: (period, firstPillar, lastPillar, dayPillar) =>
    `Each period goes from ${formatPillar(firstPillar)} to ${formatPillar(lastPillar)}, and this one runs ${formatDateRange(period)}. ` +
    describePillarMatch({ dayPillar, isMatch: true }),

  describeHassenMabi: (pillars, dayPillar, isMatch) =>
    `Within hassen, ${formatPillars(pillars)} days are exempt. ${describePillarMatch({ dayPillar, isMatch })}`,
};
