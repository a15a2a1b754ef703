import { assertSupportedDate, getDateParts, type IsoDate } from '../time';
import { type Era, ERAS } from './ids';

export interface EraYear {
  era: Era;
  /** 1 is 元年. */
  year: number;
}

/** Each era lasts until the day before the next starts. Meiji starts on the day of its proclamation. */
export const ERA_START_DATES: Record<Era, IsoDate> = {
  meiji: '1868-10-23',
  taisho: '1912-07-30',
  showa: '1926-12-25',
  heisei: '1989-01-08',
  reiwa: '2019-05-01',
};

/** `null` before Meiji. */
export function getEraYear(date: IsoDate): EraYear | null {
  assertSupportedDate(date);
  const era = ERAS.filter((candidate) => ERA_START_DATES[candidate] <= date).pop();
  if (era === undefined) {
    return null;
  }
  return { era, year: getDateParts(date).year - getDateParts(ERA_START_DATES[era]).year + 1 };
}
