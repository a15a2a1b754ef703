import type { DateRange, LunarDate } from '@/domain/almanac';
import type { Branch, Pillar } from '@/domain/sexagenary';
import { getJapanDate } from '@/domain/time';
import { formatJapanTime, getFormats } from '@/locales/formats';
import type { SolarMonthSpan } from '@/types/ruleSentences';
import type { Term } from '@/types/term';

import { almanacTerms as terms } from '../almanacTerms';

export const { formatDate, formatMonth, formatMonthDay } = getFormats('en');

/** Horse and Rooster; Ox, Dragon and Dog */
export function joinItems(items: readonly (string | number)[]): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`
    : items.join('');
}

export function formatGlossedTerm({ ruby, gloss }: Term): string {
  return `${ruby} (${gloss})`;
}

export function formatPillar(pillar: Pillar): string {
  return formatGlossedTerm(terms.getPillarTerm(pillar));
}

export function formatBranches(branches: readonly Branch[]): string {
  return joinItems(branches.map((branch) => formatGlossedTerm(terms.branches[branch])));
}

export function formatInstant(instant: Date): string {
  return `${formatJapanTime(instant)} on ${formatMonthDay(getJapanDate(instant))}`;
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `from ${formatMonthDay(startDate)} to ${formatMonthDay(endDate)}`;
}

export function formatLunarMonth({ lunarMonth, isLeapMonth }: LunarDate): string {
  return `${isLeapMonth ? 'leap' : 'lunar'} month ${lunarMonth}`;
}

export function formatSolarMonth({ startTerm, nextTerm, startDate, endDate }: SolarMonthSpan): string {
  const dates = `${formatMonthDay(startDate)} to ${formatMonthDay(endDate)}`;
  return `solar month from ${terms.solarTerms[startTerm].label} to the eve of ${terms.solarTerms[nextTerm].label} (${dates})`;
}
