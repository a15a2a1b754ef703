import { getHiddenStem } from './hiddenStems';
import { getSanmeigakuChart } from './sanmeigaku';

it('gives the published chart of 1972-03-10', () => {
  expect(getSanmeigakuChart('1972-03-10')).toMatchObject({
    pillars: { year: '壬子', month: '癸卯', day: '庚子' },
    mainStars: { north: '鳳閣', south: '調舒', east: '調舒', center: '司禄', west: '調舒' },
    subordinateStars: { youth: '天極', middleAge: '天報', oldAge: '天極' },
    tenchusatsu: ['辰', '巳'],
  });
});

it('gives the published chart of 1981-01-28, before risshun', () => {
  expect(getSanmeigakuChart('1981-01-28')).toMatchObject({
    pillars: { year: '庚申', month: '己丑', day: '丙午' },
    mainStars: { north: '禄存', south: '調舒', east: '禄存', center: '調舒', west: '石門' },
    subordinateStars: { youth: '天胡', middleAge: '天印', oldAge: '天将' },
    tenchusatsu: ['寅', '卯'],
  });
});

it('gives the published energy of 1962-10-12', () => {
  expect(getSanmeigakuChart('1962-10-12').energy).toEqual({ 木: 45, 火: 58, 土: 62, 金: 40, 水: 40 });
});

it.each([
  ['2024-02-04', '戊'],
  ['2024-02-11', '戊'],
  ['2024-02-12', '丙'],
  ['2024-02-18', '丙'],
  ['2024-02-19', '甲'],
])('counts from 0 on the date of risshun, so that the 寅 month of %s hides %s', (birthDate, stem) => {
  expect(getSanmeigakuChart(birthDate).hiddenStems.month).toBe(stem);
});

it.each([
  ['子', '癸0'],
  ['丑', '癸0 辛10 己13'],
  ['寅', '戊0 丙8 甲15'],
  ['卯', '乙0'],
  ['辰', '乙0 癸10 戊13'],
  ['巳', '戊0 庚6 丙15'],
  ['午', '己0 丁20'],
  ['未', '丁0 乙10 己13'],
  ['申', '戊0 壬11 庚14'],
  ['酉', '辛0'],
  ['戌', '辛0 丁10 戊13'],
  ['亥', '甲0 壬13'],
] as const)('starts the hidden stems of %s at the day counts %s', (branch, expected) => {
  const stems = Array.from({ length: 32 }, (_, dayCount) => getHiddenStem(branch, dayCount));
  expect([...new Set(stems)].map((stem) => `${stem}${stems.indexOf(stem)}`).join(' ')).toBe(expected);
});

it('rejects an impossible birth date', () => {
  expect(() => getSanmeigakuChart('1990-02-30')).toThrow(RangeError);
});
