import type { HourRange } from '@/domain/almanac';

export function describeGoodHours(goodHours: readonly HourRange[]): string {
  if (goodHours.length === 0) return 'No part of the day is held to be lucky.';
  if (goodHours.some(({ startHour, endHour }) => endHour - startHour === 24))
    return 'The good hours are said to last all day.';
  const phrases = goodHours.map(({ startHour, endHour }) => {
    if (startHour === 0) return `until about ${endHour}:00`;
    return endHour === 24 ? `from about ${startHour}:00` : `from about ${startHour}:00 to ${endHour}:00`;
  });
  return `The good hours are said to run ${phrases.join(' and ')}.`;
}
