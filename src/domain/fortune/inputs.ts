import { getBranch, type Pillar } from '../sexagenary';
import type { FortuneCharts, TodayValues } from './charts';
import type { NameChart } from './nameAnalysis';
import type { SignChart } from './signs';
import type { BirthSigns, FortuneInputsByMethod } from './values';
import type { ZiweiChart } from './ziwei';
import { getOppositePalace, getPalaceAt } from './ziweiPlacement';

/** `nameAnalysis` is `null` until the name can be counted; its chart gives the reason. */
export type AvailableInputs = Omit<FortuneInputsByMethod, 'nameAnalysis'> & {
  nameAnalysis: FortuneInputsByMethod['nameAnalysis'] | null;
};

function getBirthSigns(chart: SignChart): BirthSigns {
  return chart.kind === 'known' ? [chart.sign] : [chart.signBefore, chart.signAfter];
}

function getZiweiValues(
  chart: ZiweiChart,
  todayPillar: Pillar,
): Omit<FortuneInputsByMethod['ziwei'], 'method'> {
  const { transformedStars } = chart;
  if (chart.kind === 'missingBirthTime') return { transformedStars, todayPillar };

  const lifePalaceStars = chart.lifePalace.majorStars;
  return {
    lifePalaceStars,
    ...(lifePalaceStars.length === 0 && {
      oppositePalaceStars: getOppositePalace(chart, chart.lifePalace).majorStars,
    }),
    bodyPalace: chart.bodyPalace.name,
    transformedStars,
    todayPillar,
    todayPalace: getPalaceAt(chart, getBranch(todayPillar)).name,
  };
}

function getNameInputs(chart: NameChart, todayPillar: Pillar): AvailableInputs['nameAnalysis'] {
  if (chart.kind !== 'counted') return null;
  return {
    method: 'nameAnalysis',
    wholeTotal: chart.totals.whole,
    personTotal: chart.totals.person,
    earthTotal: chart.totals.earth,
    outerTotal: chart.totals.outer,
    nameElements: chart.elements,
    todayPillar,
  };
}

/** What each method's writer receives. Values are in display order, with the method's key value first. */
export function getFortuneInputs(charts: FortuneCharts, today: TodayValues): AvailableInputs {
  const { pillar: todayPillar, moonSign: todayMoonSign, personalNumbers } = today;
  const { pillars, elementCounts } = charts.fourPillars;
  const { mainStars, subordinateStars, pillars: sanmeigakuPillars } = charts.sanmeigaku;
  const ziweiValues = getZiweiValues(charts.ziwei, todayPillar);
  return {
    combined: {
      method: 'combined',
      dayPillar: sanmeigakuPillars.day,
      centerStar: mainStars.center,
      eastStar: mainStars.east,
      westStar: mainStars.west,
      elementCounts,
      ...ziweiValues,
    },
    sun: { method: 'sun', sunSigns: getBirthSigns(charts.sun), todayMoonSign, todayPillar },
    moon: { method: 'moon', moonSigns: getBirthSigns(charts.moon), todayMoonSign, todayPillar },
    fourPillars: {
      method: 'fourPillars',
      dayPillar: pillars.day,
      yearPillar: pillars.year,
      monthPillar: pillars.month,
      ...(pillars.hour !== null && { hourPillar: pillars.hour }),
      elementCounts,
      todayPillar,
    },
    numerology: {
      method: 'numerology',
      lifePathNumber: charts.numerology.lifePathNumber,
      personalYear: personalNumbers.year,
      personalDay: personalNumbers.day,
      todayPillar,
    },
    sanmeigaku: {
      method: 'sanmeigaku',
      centerStar: mainStars.center,
      northStar: mainStars.north,
      southStar: mainStars.south,
      eastStar: mainStars.east,
      westStar: mainStars.west,
      youthStar: subordinateStars.youth,
      middleAgeStar: subordinateStars.middleAge,
      oldAgeStar: subordinateStars.oldAge,
      dayPillar: sanmeigakuPillars.day,
      todayPillar,
    },
    nameAnalysis: getNameInputs(charts.nameAnalysis, todayPillar),
    ziwei: { method: 'ziwei', ...ziweiValues },
  };
}
