export {
  findLastElongationDeg,
  findLastSunLongitudeDeg,
  getElongationDay,
  getSunLongitudeDay,
} from './eventDays';
export {
  convertToCumulativeSunDeg,
  getMoonLongitudeDeg,
  getSunLongitudeDeg,
  getSunLongitudeInstant,
  SUN_ORIGIN_YEAR,
} from './longitude';
export * from './mercury';
export { getDeltaTSeconds, getElongationTimeMs, getSunLongitudeTimeMs } from './series';
export * from './sunTimes';
export * from './voidOfCourse';
