import { getSupportedEpochDay, type IsoDate } from '../time';
import { getDayPosition } from './dayPosition';
import { type Choku, type Mansion, MINOR_FLAGS, type MinorFlag, type NineStar } from './ids';
import { getDayStar, getMonthStar, getYearStar } from './nineStars';
import { FLAG_RULES, getChoku, getMansion } from './selectedDays';

/** The values that a printed almanac adds to a `CalendarDay`. */
export interface PrintedAlmanac {
  choku: Choku;
  mansion: Mansion;
  yearStar: NineStar;
  monthStar: NineStar;
  dayStar: NineStar;
  minorFlags: MinorFlag[];
}

export function getPrintedAlmanac(date: IsoDate): PrintedAlmanac {
  const day = getDayPosition(getSupportedEpochDay(date));
  return {
    choku: getChoku(day),
    mansion: getMansion(day),
    yearStar: getYearStar(day.solarYear),
    monthStar: getMonthStar(day.solarYear, day.solarMonth),
    dayStar: getDayStar(date),
    minorFlags: MINOR_FLAGS.filter((flag) => FLAG_RULES[flag](day)),
  };
}
