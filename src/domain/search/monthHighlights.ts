import { getDayPosition } from '../almanac';
import {
  formatIsoDate,
  getDateOfEpochDay,
  getDaysInMonth,
  getSupportedEpochDay,
  type IsoDate,
  type YearMonth,
} from '../time';
import { createMarkRules, selectMarks } from './dayMarks';
import type { DayMark } from './ids';

export interface MonthHighlight {
  date: IsoDate;
  /** Those of tenshanichi, taian and ichiryū that the day carries. */
  luckyMarks: DayMark[];
  unluckyMarks: DayMark[];
}

const LUCKY_MARKS: readonly DayMark[] = ['tenshanichi', 'taian', 'ichiryu'];
const UNLUCKY_MARKS: readonly DayMark[] = ['butsumetsu', 'shakko', 'fujoju', 'sanrinbo', 'jushi', 'jisshi'];

/** The month's tenshanichi and its days that are both taian and ichiryū, in date order. */
export function getMonthHighlights(yearMonth: YearMonth): MonthHighlight[] {
  const firstDay = getSupportedEpochDay(formatIsoDate({ ...yearMonth, day: 1 }));
  const rules = createMarkRules();
  return Array.from({ length: getDaysInMonth(yearMonth) }, (_, offset) => getDayPosition(firstDay + offset))
    .filter((day) => rules.tenshanichi(day) || (rules.taian(day) && rules.ichiryu(day)))
    .map((day) => ({
      date: getDateOfEpochDay(day.epochDay),
      luckyMarks: selectMarks(LUCKY_MARKS, day, rules),
      unluckyMarks: selectMarks(UNLUCKY_MARKS, day, rules),
    }));
}
