// The national holidays of the 1948 holiday act, its amendments and the acts for single ceremonies.
import type { Holiday } from './ids';

export type HolidayDateRule =
  { month: number; day: number } | { month: number; nthMonday: number } | { sunLongitudeDeg: number };

export interface HolidayProvision {
  id: Holiday;
  on: HolidayDateRule;
  firstYear: number;
  /** Absent while the provision is in force. */
  lastYear?: number;
}

export const HOLIDAY_PROVISIONS: readonly HolidayProvision[] = [
  { id: 'newYearsDay', on: { month: 1, day: 1 }, firstYear: 1949 },
  { id: 'comingOfAgeDay', on: { month: 1, day: 15 }, firstYear: 1949, lastYear: 1999 },
  { id: 'comingOfAgeDay', on: { month: 1, nthMonday: 2 }, firstYear: 2000 },
  { id: 'foundationDay', on: { month: 2, day: 11 }, firstYear: 1967 },
  { id: 'emperorsBirthday', on: { month: 4, day: 29 }, firstYear: 1949, lastYear: 1988 },
  { id: 'emperorsBirthday', on: { month: 12, day: 23 }, firstYear: 1989, lastYear: 2018 },
  { id: 'emperorsBirthday', on: { month: 2, day: 23 }, firstYear: 2020 },
  { id: 'vernalEquinoxDay', on: { sunLongitudeDeg: 0 }, firstYear: 1949 },
  { id: 'showaDay', on: { month: 4, day: 29 }, firstYear: 2007 },
  { id: 'constitutionDay', on: { month: 5, day: 3 }, firstYear: 1949 },
  { id: 'greeneryDay', on: { month: 4, day: 29 }, firstYear: 1989, lastYear: 2006 },
  { id: 'greeneryDay', on: { month: 5, day: 4 }, firstYear: 2007 },
  { id: 'childrensDay', on: { month: 5, day: 5 }, firstYear: 1949 },
  { id: 'marineDay', on: { month: 7, day: 20 }, firstYear: 1996, lastYear: 2002 },
  { id: 'marineDay', on: { month: 7, nthMonday: 3 }, firstYear: 2003, lastYear: 2019 },
  { id: 'marineDay', on: { month: 7, nthMonday: 3 }, firstYear: 2022 },
  { id: 'mountainDay', on: { month: 8, day: 11 }, firstYear: 2016, lastYear: 2019 },
  { id: 'mountainDay', on: { month: 8, day: 11 }, firstYear: 2022 },
  { id: 'respectForTheAgedDay', on: { month: 9, day: 15 }, firstYear: 1966, lastYear: 2002 },
  { id: 'respectForTheAgedDay', on: { month: 9, nthMonday: 3 }, firstYear: 2003 },
  { id: 'autumnalEquinoxDay', on: { sunLongitudeDeg: 180 }, firstYear: 1948 },
  { id: 'healthAndSportsDay', on: { month: 10, day: 10 }, firstYear: 1966, lastYear: 1999 },
  { id: 'healthAndSportsDay', on: { month: 10, nthMonday: 2 }, firstYear: 2000, lastYear: 2019 },
  { id: 'sportsDay', on: { month: 10, nthMonday: 2 }, firstYear: 2022 },
  { id: 'cultureDay', on: { month: 11, day: 3 }, firstYear: 1948 },
  { id: 'labourThanksgivingDay', on: { month: 11, day: 23 }, firstYear: 1948 },

  // Moved for the Tokyo Olympics.
  { id: 'marineDay', on: { month: 7, day: 23 }, firstYear: 2020, lastYear: 2020 },
  { id: 'sportsDay', on: { month: 7, day: 24 }, firstYear: 2020, lastYear: 2020 },
  { id: 'mountainDay', on: { month: 8, day: 10 }, firstYear: 2020, lastYear: 2020 },
  { id: 'marineDay', on: { month: 7, day: 22 }, firstYear: 2021, lastYear: 2021 },
  { id: 'sportsDay', on: { month: 7, day: 23 }, firstYear: 2021, lastYear: 2021 },
  { id: 'mountainDay', on: { month: 8, day: 8 }, firstYear: 2021, lastYear: 2021 },

  // Imperial ceremonies.
  { id: 'akihitoWedding', on: { month: 4, day: 10 }, firstYear: 1959, lastYear: 1959 },
  { id: 'showaFuneral', on: { month: 2, day: 24 }, firstYear: 1989, lastYear: 1989 },
  { id: 'enthronementCeremony', on: { month: 11, day: 12 }, firstYear: 1990, lastYear: 1990 },
  { id: 'naruhitoWedding', on: { month: 6, day: 9 }, firstYear: 1993, lastYear: 1993 },
  { id: 'accessionDay', on: { month: 5, day: 1 }, firstYear: 2019, lastYear: 2019 },
  { id: 'enthronementCeremony', on: { month: 10, day: 22 }, firstYear: 2019, lastYear: 2019 },
];

/** From this date a holiday on a Sunday gives a substitute holiday. */
export const SUBSTITUTE_HOLIDAY_START_DATE = '1973-04-12';
/** From this date a weekday between two holidays is a holiday. */
export const CITIZENS_HOLIDAY_START_DATE = '1985-12-27';
