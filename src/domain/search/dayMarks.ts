import {
  type Choku,
  type DayPosition,
  FLAG_RULES,
  getChoku,
  getRokuyo,
  isDoyo,
  isDoyoMabi,
  type Rokuyo,
} from '../almanac';
import type { Branch } from '../sexagenary';
import type { DayMark } from './ids';

export const BUILDING_CHOKU: readonly Choku[] = ['建', '満', '平', '定', '成', '開'];

export type MarkRules = Record<DayMark, (day: DayPosition) => boolean>;

function createRokuyoRule(rokuyo: Rokuyo) {
  return (day: DayPosition) => getRokuyo(day.lunarMonth, day.lunarDay) === rokuyo;
}

/** Whether a day carries each mark, for a person with `tenchusatsuBranches`. */
export function createMarkRules(tenchusatsuBranches: readonly Branch[] = []): MarkRules {
  return {
    ...FLAG_RULES,
    taian: createRokuyoRule('taian'),
    shakko: createRokuyoRule('shakko'),
    sensho: createRokuyoRule('sensho'),
    tomobiki: createRokuyoRule('tomobiki'),
    senbu: createRokuyoRule('senbu'),
    butsumetsu: createRokuyoRule('butsumetsu'),
    buildingChoku: (day) => BUILDING_CHOKU.includes(getChoku(day)),
    doyo: (day) => isDoyo(day) && !isDoyoMabi(day),
    tenchusatsu: (day) => tenchusatsuBranches.includes(day.dayBranch),
  };
}

/** Those of `marks` that `day` carries. */
export function selectMarks(marks: readonly DayMark[], day: DayPosition, rules: MarkRules): DayMark[] {
  return marks.filter((mark) => rules[mark](day));
}
