import { getLunarDate } from '../almanac';
import { getCyclicItem } from '../cycle';
import { BRANCHES, getStem, getYearPillar, type Pillar } from '../sexagenary';
import { getJapanDate, getJapanTime, MS_PER_HOUR, type IsoDate, type TimeOfDay } from '../time';
import { getBirthInstant } from './birthTime';
import type { TransformedStars } from './identifiers';
import { placeZiweiStars, type LunarBirth, type ZiweiPlacement } from './ziweiPlacement';
import { TRANSFORMED_STARS } from './ziweiTables';

/** Every palace depends on the hour, so without a birth time only the year's transformations are known. */
export type ZiweiChart =
  | ({ kind: 'palaces'; lunarBirth: LunarBirth } & ZiweiPlacement)
  | { kind: 'missingBirthTime'; yearPillar: Pillar; transformedStars: TransformedStars };

function getLunarBirth(birthDate: IsoDate, birthTime: TimeOfDay): LunarBirth {
  // The day and its 子 hour both start at 23:00, which a shift of one hour moves to midnight.
  const shiftedInstant = new Date(getBirthInstant(birthDate, birthTime).getTime() + MS_PER_HOUR);
  return {
    ...getLunarDate(getJapanDate(shiftedInstant)),
    hourBranch: getCyclicItem(BRANCHES, Math.floor(getJapanTime(shiftedInstant).hour / 2)),
  };
}

/** From the Japanese lunar date, which on some days differs from the Chinese one. */
export function getZiweiChart(birthDate: IsoDate, birthTime: TimeOfDay | null): ZiweiChart {
  if (birthTime === null) {
    const yearPillar = getYearPillar(getLunarDate(birthDate).lunarYear);
    return { kind: 'missingBirthTime', yearPillar, transformedStars: TRANSFORMED_STARS[getStem(yearPillar)] };
  }
  const lunarBirth = getLunarBirth(birthDate, birthTime);
  return { kind: 'palaces', lunarBirth, ...placeZiweiStars(lunarBirth) };
}
