export {
  getMercuryRetrogradePeriod,
  getSunTimes,
  getVoidPeriods,
  isMercuryRetrograde,
  type RetrogradePeriod,
  type SunTimes,
  type VoidPeriod,
} from '../astronomy';
export * from './calendarDay';
export * from './dayAlmanac';
export * from './dayPosition';
export * from './doyo';
export * from './era';
export * from './hassen';
export * from './holidays';
export * from './hourPillars';
export * from './ids';
export { getDateOfLunarDay, getLunarDate, GREGORIAN_ADOPTION_DATE, type LunarDate } from './lunarCalendar';
export * from './moon';
export * from './nineStars';
export * from './printedAlmanac';
export * from './rokuyo';
export * from './selectedDays';
export * from './selectedDayTables';
export {
  type DateRange,
  getSeason,
  getSolarMonthBranch,
  getSolarMonthRange,
  getSolarYearMonth,
  type SolarYearMonth,
} from './solarMonth';
export {
  getCurrentMicroseason,
  getCurrentSolarTerm,
  getSolarTerms,
  type MicroseasonEvent,
  type SolarTermEvent,
} from './solarTerms';
export * from './tenchusatsu';
export * from './zassetsu';
