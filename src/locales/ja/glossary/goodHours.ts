import type { HourRange } from '@/domain/almanac';

export function describeGoodHours(goodHours: readonly HourRange[]): string {
  if (goodHours.length === 0) return '吉とされる時間帯は特にありません。';
  if (goodHours.some(({ startHour, endHour }) => endHour - startHour === 24))
    return '一日を通して吉とされます。';
  const phrases = goodHours.map(({ startHour, endHour }) => {
    if (startHour === 0) return `${endHour}時ごろまで`;
    return endHour === 24 ? `${startHour}時ごろから` : `${startHour}時から${endHour}時ごろまで`;
  });
  return `${phrases.join('と、')}が吉とされます。`;
}
