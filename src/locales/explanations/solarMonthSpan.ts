import { getSolarMonthRange, getSolarYearMonth, SOLAR_TERMS } from '@/domain/almanac';
import { getCyclicItem } from '@/domain/cycle';
import type { IsoDate } from '@/domain/time';
import type { SolarMonthSpan } from '@/types/ruleSentences';

export function getSolarMonthSpan(date: IsoDate): SolarMonthSpan {
  const { solarYear, solarMonth } = getSolarYearMonth(date);
  return {
    ...getSolarMonthRange({ solarYear, solarMonth }),
    solarMonth,
    startTerm: getCyclicItem(SOLAR_TERMS, (solarMonth - 1) * 2),
    nextTerm: getCyclicItem(SOLAR_TERMS, solarMonth * 2),
  };
}

/** The first date of the solar year that holds `date`. */
export function getRisshunDate(date: IsoDate): IsoDate {
  return getSolarMonthRange({ solarYear: getSolarYearMonth(date).solarYear, solarMonth: 1 }).startDate;
}
