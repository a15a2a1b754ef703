import fc from 'fast-check';
import { astro } from 'iztro';

import { getCyclicItem } from '../cycle';
import { BRANCHES } from '../sexagenary';
import { getDateOfEpochDay, getEpochDay, type TimeOfDay } from '../time';
import { AUSPICIOUS_STARS, MAJOR_STARS, MALEFIC_STARS, TRANSFORMATIONS } from './identifiers';
import { getZiweiChart } from './ziwei';
import { placeZiweiStars, type Palace } from './ziweiPlacement';

function getPalaceChart(birthDate: string, birthTime: TimeOfDay) {
  const chart = getZiweiChart(birthDate, birthTime);
  if (chart.kind !== 'palaces') throw new Error(`chart of ${birthDate} has kind "${chart.kind}"`);
  return chart;
}

function listStars({ majorStars, auspiciousStars, maleficStars }: Palace): string[] {
  return [...majorStars, ...auspiciousStars, ...maleficStars];
}

describe('the published chart of 2006-09-06 08:27', () => {
  const chart = getPalaceChart('2006-09-06', { hour: 8, minute: 27 });

  it('is born on day 14 of leap month 7', () => {
    expect(chart.lunarBirth).toMatchObject({ lunarMonth: 7, lunarDay: 14, isLeapMonth: true });
  });

  it('has its life palace, body palace and bureau', () => {
    expect(chart).toMatchObject({
      yearPillar: '丙戌',
      lifePalace: { pillar: '壬辰' },
      bodyPalace: { pillar: '庚子' },
      bureau: { element: '水', number: 2 },
    });
  });

  it('has its stars, from 子', () => {
    expect(chart.palaces.map((palace) => listStars(palace).join(' '))).toEqual([
      '廉貞 天相',
      '天梁',
      '七殺',
      '天同 地劫',
      '武曲 右弼 陀羅',
      '太陽 禄存 火星',
      '破軍 文昌 擎羊',
      '天機 鈴星 地空',
      '紫微 天府 文曲',
      '太陰 天鉞',
      '貪狼 左輔',
      '巨門 天魁',
    ]);
  });
});

it('reads 11:00 in lunar month 8 as the 午 hour, with the life palace at 卯', () => {
  const chart = getPalaceChart('2000-09-10', { hour: 11, minute: 0 });
  expect(chart.lunarBirth).toMatchObject({ lunarMonth: 8, hourBranch: '午' });
  expect(chart.lifePalace.pillar).toContain('卯');
});

it('uses day 1 of the next month for 23:30 on the last day of a lunar month', () => {
  const { lunarBirth } = getPalaceChart('2000-08-28', { hour: 23, minute: 30 });
  expect(lunarBirth).toMatchObject({ lunarMonth: 8, lunarDay: 1, hourBranch: '子' });
});

it('keeps the date for 23:30 during daylight saving, which is the 亥 hour', () => {
  const { lunarBirth } = getPalaceChart('1950-07-01', { hour: 23, minute: 30 });
  expect(lunarBirth).toMatchObject({ lunarMonth: 5, lunarDay: 16, hourBranch: '亥' });
});

it('takes the next lunar year from 23:00 on its eve', () => {
  expect(getPalaceChart('2024-02-09', { hour: 23, minute: 0 }).yearPillar).toBe('甲辰');
});

it('uses the Japanese lunar date where the Chinese one differs', () => {
  const { lunarBirth } = getPalaceChart('2012-04-21', { hour: 9, minute: 0 });
  expect(lunarBirth).toMatchObject({ lunarMonth: 3, lunarDay: 1, isLeapMonth: true });
});

it.each([
  [15, '申'],
  [16, '酉'],
])('puts the life palace of day %i of leap month 7 at %s', (lunarDay, branch) => {
  const { lifePalace } = placeZiweiStars({
    lunarYear: 2006,
    lunarMonth: 7,
    lunarDay,
    isLeapMonth: true,
    hourBranch: '子',
  });
  expect(lifePalace.pillar).toContain(branch);
});

it('gives only the lunar year’s transformations without a birth time', () => {
  // After risshun, but before the lunar new year of 2024-02-10.
  expect(getZiweiChart('2024-02-06', null)).toEqual({
    kind: 'missingBirthTime',
    yearPillar: '癸卯',
    transformedStars: { 化禄: '破軍', 化権: '巨門', 化科: '太陰', 化忌: '貪狼' },
  });
});

describe('against iztro', () => {
  const PLACED_STARS: readonly string[] = [...MAJOR_STARS, ...AUSPICIOUS_STARS, ...MALEFIC_STARS];
  /** iztro's Japanese names keep some traditional forms. */
  const RESPELLINGS: Record<string, string> = { 祿: '禄', 德: '徳', 權: '権', 僕役: '奴僕', 命宮: '命' };

  function respellName(name: string): string {
    return name.replace(/僕役|命宮|./g, (match) => RESPELLINGS[match] ?? match);
  }

  function describeIztroChart({ palaces }: ReturnType<typeof astro.bySolar>) {
    // iztro lists the palaces from 寅.
    return BRANCHES.map((_, branchIndex) => {
      const palace = getCyclicItem(palaces, branchIndex - 2);
      const stars = [...palace.majorStars, ...palace.minorStars].filter(({ name }) =>
        PLACED_STARS.includes(respellName(name)),
      );
      return {
        name: respellName(palace.name),
        pillar: palace.heavenlyStem + palace.earthlyBranch,
        isBodyPalace: palace.isBodyPalace,
        stars: stars.map(({ name, mutagen }) => respellName(mutagen ? `${name}化${mutagen}` : name)).sort(),
      };
    });
  }

  function describePlacement({ palaces, bodyPalace, transformedStars }: ReturnType<typeof placeZiweiStars>) {
    const addTransformation = (star: string) =>
      star + (TRANSFORMATIONS.find((name) => transformedStars[name] === star) ?? '');
    return palaces.map((palace) => ({
      name: palace.name,
      pillar: palace.pillar,
      isBodyPalace: palace === bodyPalace,
      stars: listStars(palace).map(addTransformation).sort(),
    }));
  }

  // 1,000 charts in ten tests, because iztro needs tens of milliseconds a chart and the timeout is per test.
  const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
  const CHARTS_PER_SEED = 100;

  it.each(SEEDS)('places every palace, star and transformation alike on the charts of seed %i', (seed) => {
    const epochDays = fc.noBias(
      fc.integer({ min: getEpochDay('1901-01-01'), max: getEpochDay('2040-12-31') }),
    );
    fc.assert(
      fc.property(epochDays, fc.noBias(fc.integer({ min: 0, max: 11 })), (epochDay, hourIndex) => {
        const reference = astro.bySolar(getDateOfEpochDay(epochDay), hourIndex, '女', true, 'ja-JP');
        // iztro converts through the Chinese calendar, so both sides start from the lunar date that it reports.
        const { isLeap, ...lunarDate } = reference.rawDates.lunarDate;
        const placement = placeZiweiStars({
          ...lunarDate,
          isLeapMonth: isLeap,
          hourBranch: getCyclicItem(BRANCHES, hourIndex),
        });
        expect(describePlacement(placement)).toEqual(describeIztroChart(reference));
      }),
      { seed, numRuns: CHARTS_PER_SEED },
    );
  });
});
