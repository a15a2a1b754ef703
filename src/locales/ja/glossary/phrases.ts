import type { DateRange, LunarDate } from '@/domain/almanac';
import type { Branch, Pillar } from '@/domain/sexagenary';
import { getJapanDate } from '@/domain/time';
import { formatJapanTime, getFormats } from '@/locales/formats';
import type { SolarMonthSpan } from '@/types/ruleSentences';

import { almanacTerms as terms } from '../almanacTerms';

export const { formatDate, formatMonthDay } = getFormats('ja');

/** 午と酉; 丑、辰、未、戌 */
export function joinItems(items: readonly string[]): string {
  return items.join(items.length === 2 ? 'と' : '、');
}

export function formatPillar(pillar: Pillar): string {
  return terms.getPillarTerm(pillar).ruby;
}

export function formatBranches(branches: readonly Branch[]): string {
  return joinItems(branches.map((branch) => terms.branches[branch].ruby));
}

export function formatInstant(instant: Date): string {
  return `${formatMonthDay(getJapanDate(instant))}の${formatJapanTime(instant)}`;
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatMonthDay(startDate)}から${formatMonthDay(endDate)}まで`;
}

export function formatLunarMonth({ lunarMonth, isLeapMonth }: LunarDate): string {
  return `${isLeapMonth ? '{閏|うるう}' : ''}${lunarMonth}月`;
}

export function formatSolarMonth({ startTerm, nextTerm, startDate, endDate }: SolarMonthSpan): string {
  const dates = `${formatMonthDay(startDate)}〜${formatMonthDay(endDate)}`;
  return `${terms.solarTerms[startTerm].ruby}から${terms.solarTerms[nextTerm].ruby}の前日までの{節月|せつげつ}（${dates}）`;
}
