import { assertSupportedDate, getJapanInstant, MS_PER_HOUR, type IsoDate, type TimeOfDay } from '../time';

/** Japan's daylight saving periods, first and last date inclusive. */
const DAYLIGHT_SAVING_PERIODS: readonly (readonly [IsoDate, IsoDate])[] = [
  ['1948-05-02', '1948-09-11'],
  ['1949-04-03', '1949-09-10'],
  ['1950-05-07', '1950-09-09'],
  ['1951-05-06', '1951-09-08'],
];

/** How far clocks ran ahead of UTC+9 on `date`. */
export function getDaylightSavingMs(date: IsoDate): number {
  const isDaylightSaving = DAYLIGHT_SAVING_PERIODS.some(([first, last]) => date >= first && date <= last);
  return isDaylightSaving ? MS_PER_HOUR : 0;
}

/** @param birthTime The clock time as recorded, which includes any daylight saving. */
export function getBirthInstant(birthDate: IsoDate, birthTime: TimeOfDay): Date {
  assertSupportedDate(birthDate);
  return new Date(getJapanInstant(birthDate, birthTime).getTime() - getDaylightSavingMs(birthDate));
}
