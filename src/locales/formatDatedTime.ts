import { getJapanDate, type IsoDate } from '@/domain/time';

import { formatJapanTime } from './formats';

/** The time of `instant`, after its date unless that is `impliedDate`. */
export function formatDatedTime(
  instant: Date,
  impliedDate: IsoDate,
  formatDay: (date: IsoDate) => string,
): string {
  const date = getJapanDate(instant);
  const time = formatJapanTime(instant);
  return date === impliedDate ? time : `${formatDay(date)} ${time}`;
}
