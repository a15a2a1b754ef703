import { getTenchusatsuBranches, getTenchusatsuStatus } from '.';

it.each([
  ['2024-01-01', '甲子', '戌亥'],
  ['2024-01-10', '癸酉', '戌亥'],
  ['2024-01-11', '甲戌', '申酉'],
  ['2024-01-21', '甲申', '午未'],
  ['2024-01-31', '甲午', '辰巳'],
  ['2024-02-10', '甲辰', '寅卯'],
  ['2024-02-29', '癸亥', '子丑'],
])('gives a birth on %s (%s) the branches %s', (birthDate, _, branches) => {
  expect(getTenchusatsuBranches(birthDate).join('')).toBe(branches);
});

it.each([
  ['2024-02-03', { isYear: true, isMonth: false, isDay: false }],
  ['2024-02-04', { isYear: false, isMonth: true, isDay: false }],
  ['2024-02-08', { isYear: false, isMonth: true, isDay: true }],
])('judges 寅卯 on %s by the solar year, the solar month and the day', (date, expected) => {
  expect(getTenchusatsuStatus('1990-06-08', date)).toEqual({ branches: ['寅', '卯'], ...expected });
});
