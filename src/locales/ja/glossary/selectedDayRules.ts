import type { Pillar } from '@/domain/sexagenary';
import type { FlagMatch, SelectedDayRules } from '@/types/ruleSentences';

import { almanacTerms as terms } from '../almanacTerms';
import {
  formatBranches,
  formatDateRange,
  formatInstant,
  formatLunarMonth,
  formatMonthDay,
  formatPillar,
  formatSolarMonth,
  joinItems,
} from './phrases';

function describeMatch(dayValue: string, isMatch: boolean): string {
  return `この日は${dayValue}なので、${isMatch ? 'あてはまります' : 'あてはまりません'}。`;
}

function describePillarMatch({ dayPillar, isMatch }: Omit<FlagMatch, 'flag'>): string {
  return describeMatch(formatPillar(dayPillar), isMatch);
}

function formatPillars(pillars: readonly Pillar[]): string {
  return joinItems(pillars.map(formatPillar));
}

export const selectedDayRules: SelectedDayRules = {
  describeRokuyo: (rokuyo, lunarDate, remainder) => {
    const { lunarMonth, lunarDay } = lunarDate;
    return (
      `旧暦${formatLunarMonth(lunarDate)}${lunarDay}日なので、${lunarMonth}＋${lunarDay}＝${lunarMonth + lunarDay}。` +
      `これを6で割った余りが${remainder}になる日は、${terms.rokuyo[rokuyo].ruby}です。`
    );
  },

  describeFlagByBranch: (match, branches) =>
    `日の{十二支|じゅうにし}が${formatBranches(branches)}になる日で、十二日ごとに巡ります。${describePillarMatch(match)}`,

  describeFlagByPillar: (match, pillars) =>
    `日の{干支|かんし}が${formatPillars(pillars)}${pillars.length > 1 ? 'のいずれか' : ''}になる日です。${describePillarMatch(match)}`,

  describeFlagBySolarMonth: (match, month, branches) =>
    `${formatSolarMonth(month)}では、${formatBranches(branches)}の日が${terms.flags[match.flag].ruby}です。${describePillarMatch(match)}`,

  describeFlagBySeason: (match, season, pillar) =>
    `暦の上の${terms.seasons[season].label}は、${formatPillar(pillar)}の日が${terms.flags[match.flag].ruby}です。${describePillarMatch(match)}`,

  describeFlagByLunarDay: ({ flag, isMatch }, lunarDate, lunarDays) =>
    `旧暦${formatLunarMonth(lunarDate)}は、${joinItems(lunarDays.map((day) => `${day}日`))}が${terms.flags[flag].ruby}です。` +
    describeMatch(`旧暦の${lunarDate.lunarDay}日`, isMatch),

  describeFlagByMansion: ({ isMatch }, mansion) =>
    `{二十八宿|にじゅうはっしゅく}が「{鬼|き}」になる日で、二十八日ごとに巡ります。` +
    describeMatch(`「${terms.mansions[mansion].ruby}」`, isMatch),

  describeDoyo: ({ longitudeDeg, instant, endDate }, nextTerm) =>
    `太陽の{黄経|こうけい}が${longitudeDeg}度になるのは、${formatInstant(instant)}です。` +
    `その日から${terms.solarTerms[nextTerm].ruby}の前日の${formatMonthDay(endDate)}までが{土用|どよう}です。`,

  describeDoyoMabi: (season, branches, dayPillar, isMatch) =>
    `${terms.doyo[season].ruby}では、${formatBranches(branches)}の日が{間日|まび}です。${describePillarMatch({ dayPillar, isMatch })}`,

  describeHassen: (period, firstPillar, lastPillar, dayPillar) =>
    `${formatPillar(firstPillar)}の日から${formatPillar(lastPillar)}の日までで、今回は${formatDateRange(period)}です。` +
    describePillarMatch({ dayPillar, isMatch: true }),

  describeHassenMabi: (pillars, dayPillar, isMatch) =>
    `{八専|はっせん}のうち、${formatPillars(pillars)}の日が{間日|まび}です。${describePillarMatch({ dayPillar, isMatch })}`,
};
