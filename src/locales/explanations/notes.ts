import { GREGORIAN_ADOPTION_DATE } from '@/domain/almanac';
import { getDateParts, type IsoDate } from '@/domain/time';
import type { Language } from '@/types/language';

import { getGlossary } from '../glossary';

/** Ruby markup for a `date` before 1873, otherwise `null`. */
export function getLunarDateNote(language: Language, date: IsoDate): string | null {
  return date < GREGORIAN_ADOPTION_DATE ? getGlossary(language).notes.computedLunarDate : null;
}

/** Ruby markup for a `date` later than the year after `today`'s, otherwise `null`. */
export function getHolidayNote(language: Language, date: IsoDate, today: IsoDate): string | null {
  const isProjected = getDateParts(date).year > getDateParts(today).year + 1;
  return isProjected ? getGlossary(language).notes.projectedHoliday : null;
}
