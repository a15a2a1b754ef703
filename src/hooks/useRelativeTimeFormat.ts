import type { IsoDate } from '@/domain/time';
import { formatDatedTime } from '@/locales/formatDatedTime';

import { useRelativeDayFormat } from './useRelativeDayFormat';

/** Returns a function that names an instant's date unless it is `today`: 8:09, yesterday 22:04, 16 Jul 1:56. */
export function useRelativeTimeFormat(today: IsoDate): (instant: Date) => string {
  const formatDay = useRelativeDayFormat(today);
  return (instant) => formatDatedTime(instant, today, formatDay);
}
