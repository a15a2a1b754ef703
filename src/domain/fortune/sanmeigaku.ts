import {
  getSolarMonthRange,
  getSolarYearMonth,
  getTenchusatsuBranches,
  type TenchusatsuBranches,
} from '../almanac';
import { getBranch, getStem, type Stem } from '../sexagenary';
import { countDaysBetween, type IsoDate } from '../time';
import { createElementCounts, getStemElement } from './elements';
import { getDatePillars, type DatePillars } from './fourPillars';
import { getAllHiddenStems, getHiddenStem } from './hiddenStems';
import type { ElementCounts, MainStar, SubordinateStar } from './identifiers';
import { ENERGY_POINTS, getMainStar, getSubordinateStar } from './sanmeigakuStars';

export interface SanmeigakuChart {
  pillars: DatePillars;
  hiddenStems: Record<keyof DatePillars, Stem>;
  /** Drawn with north at the top and east on the right. */
  mainStars: Record<'north' | 'south' | 'east' | 'center' | 'west', MainStar>;
  /** Drawn at the top right, the bottom right and the bottom left. */
  subordinateStars: Record<'youth' | 'middleAge' | 'oldAge', SubordinateStar>;
  tenchusatsu: TenchusatsuBranches;
  energy: ElementCounts;
}

/** Scores the three stems and every hidden stem, repeats included, against each of the three branches. */
function sumEnergy({ year, month, day }: DatePillars): ElementCounts {
  const pillars = [year, month, day];
  const branches = pillars.map(getBranch);
  const energy = createElementCounts();
  for (const stem of [...pillars.map(getStem), ...branches.flatMap(getAllHiddenStems)]) {
    for (const branch of branches) {
      energy[getStemElement(stem)] += ENERGY_POINTS[getSubordinateStar(stem, branch)];
    }
  }
  return energy;
}

/** By date alone. One count, the days since the month's sectional term, selects all three hidden stems. */
export function getSanmeigakuChart(birthDate: IsoDate): SanmeigakuChart {
  const solarYearMonth = getSolarYearMonth(birthDate);
  const pillars = getDatePillars(solarYearMonth, birthDate);
  const dayCount = countDaysBetween(getSolarMonthRange(solarYearMonth).startDate, birthDate);
  const hiddenStems = {
    year: getHiddenStem(getBranch(pillars.year), dayCount),
    month: getHiddenStem(getBranch(pillars.month), dayCount),
    day: getHiddenStem(getBranch(pillars.day), dayCount),
  };
  const dayStem = getStem(pillars.day);
  return {
    pillars,
    hiddenStems,
    mainStars: {
      north: getMainStar(dayStem, getStem(pillars.year)),
      south: getMainStar(dayStem, getStem(pillars.month)),
      east: getMainStar(dayStem, hiddenStems.year),
      center: getMainStar(dayStem, hiddenStems.month),
      west: getMainStar(dayStem, hiddenStems.day),
    },
    subordinateStars: {
      youth: getSubordinateStar(dayStem, getBranch(pillars.year)),
      middleAge: getSubordinateStar(dayStem, getBranch(pillars.month)),
      oldAge: getSubordinateStar(dayStem, getBranch(pillars.day)),
    },
    tenchusatsu: getTenchusatsuBranches(birthDate),
    energy: sumEnergy(pillars),
  };
}
