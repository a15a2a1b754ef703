import { getCyclicItem } from '../cycle';
import { BRANCHES } from '../sexagenary';
import type { DayPosition } from './dayPosition';
import { CHOKU, type Choku, type DayFlag, type Mansion, MANSIONS, type MinorFlag } from './ids';
import {
  DAIMYO_PILLARS,
  getBosoBranches,
  getFujojuLunarDays,
  getIchiryuBranches,
  getJisshiBranch,
  getJushiBranch,
  getSanrinboBranch,
  getTenshanichiPillar,
  KAMIYOSHI_PILLARS,
  TENON_PILLARS,
} from './selectedDayTables';
import { getSolarMonthBranch } from './solarMonth';

const EPOCH_MANSION_INDEX = 7;

/** 二十八宿 runs on without a break; 2024-01-01 is 畢. */
export function getMansion({ epochDay }: DayPosition): Mansion {
  return getCyclicItem(MANSIONS, epochDay + EPOCH_MANSION_INDEX);
}

/** 建 falls on the days that have the solar month's branch. */
export function getChoku({ dayBranch, solarMonth }: DayPosition): Choku {
  return getCyclicItem(
    CHOKU,
    BRANCHES.indexOf(dayBranch) - BRANCHES.indexOf(getSolarMonthBranch(solarMonth)),
  );
}

/** Whether a day carries each flag. */
export const FLAG_RULES: Record<DayFlag | MinorFlag, (day: DayPosition) => boolean> = {
  tenshanichi: (day) => day.dayPillar === getTenshanichiPillar(day.solarMonth),
  ichiryu: (day) => getIchiryuBranches(day.solarMonth).includes(day.dayBranch),
  tigerDay: (day) => day.dayBranch === '寅',
  snakeDay: (day) => day.dayBranch === '巳',
  fujoju: (day) => getFujojuLunarDays(day.lunarMonth).includes(day.lunarDay),
  sanrinbo: (day) => day.dayBranch === getSanrinboBranch(day.solarMonth),
  tsuchinotoMi: (day) => day.dayPillar === '己巳',
  kinoeNe: (day) => day.dayPillar === '甲子',
  kishuku: (day) => getMansion(day) === '鬼',
  daimyo: (day) => DAIMYO_PILLARS.includes(day.dayPillar),
  tenon: (day) => TENON_PILLARS.includes(day.dayPillar),
  boso: (day) => getBosoBranches(day.solarMonth).includes(day.dayBranch),
  kamiyoshi: (day) => KAMIYOSHI_PILLARS.includes(day.dayPillar),
  jushi: (day) => day.dayBranch === getJushiBranch(day.solarMonth),
  jisshi: (day) => day.dayBranch === getJisshiBranch(day.solarMonth),
};
