import { validatePeriod } from './searchPeriod';

it.each(['2026/3/5', '20260305', '２０２６年３月５日', '令和8年3月5日', '5 March 2026'])(
  'reads %s as 2026-03-05',
  (text) => {
    expect(validatePeriod({ startDate: text, endDate: text })).toEqual({
      isValid: true,
      period: { startDate: '2026-03-05', endDate: '2026-03-05' },
    });
  },
);

it.each([
  ['', '2026/3/5', 'startDate', 'unrecognized'],
  ['2026/3/5', '4/1', 'endDate', 'unrecognized'],
  ['2026/2/30', '2026/3/5', 'startDate', 'impossible'],
  ['平成32年1月1日', '2020/3/5', 'startDate', 'outsideEra'],
  ['1599/12/31', '1600/3/5', 'startDate', 'unsupported'],
  ['2200/3/5', '2201/1/1', 'endDate', 'unsupported'],
  ['2026/3/5', '2026/3/4', 'endDate', 'endBeforeStart'],
])('rejects "%s" to "%s" at %s as %s', (startDate, endDate, field, kind) => {
  expect(validatePeriod({ startDate, endDate })).toEqual({ isValid: false, field, error: { kind } });
});

it('accepts exactly three years', () => {
  expect(validatePeriod({ startDate: '2026/3/5', endDate: '2029/3/4' }).isValid).toBe(true);
});

it('names the latest end of a longer period', () => {
  expect(validatePeriod({ startDate: '2026/3/5', endDate: '2029/3/5' })).toMatchObject({
    error: { kind: 'tooLong', latestEndDate: '2029-03-04' },
  });
});
