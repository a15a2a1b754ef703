import { getEraYear } from '.';

it.each([
  ['1868-10-23', 'meiji', 1],
  ['1912-07-29', 'meiji', 45],
  ['1912-07-30', 'taisho', 1],
  ['1926-12-25', 'showa', 1],
  ['1989-01-07', 'showa', 64],
  ['1989-01-08', 'heisei', 1],
  ['2019-04-30', 'heisei', 31],
  ['2019-05-01', 'reiwa', 1],
  ['2026-01-01', 'reiwa', 8],
])('puts %s in %s %i', (date, era, year) => {
  expect(getEraYear(date)).toEqual({ era, year });
});

it('has no era before Meiji', () => {
  expect(getEraYear('1868-10-22')).toBeNull();
});
