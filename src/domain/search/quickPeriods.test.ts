import { dateArbitrary, PROPERTY_OPTIONS } from '@test/fixtures/almanac/arbitraries';
import fc from 'fast-check';

import { getPeriodOfMonths, listQuickPeriods } from './quickPeriods';
import { validatePeriod } from './searchPeriod';

it('starts each period today, except next year', () => {
  expect(listQuickPeriods('2026-03-05')).toEqual([
    { id: 'threeMonths', startDate: '2026-03-05', endDate: '2026-06-04' },
    { id: 'sixMonths', startDate: '2026-03-05', endDate: '2026-09-04' },
    { id: 'oneYear', startDate: '2026-03-05', endDate: '2027-03-04' },
    { id: 'threeYears', startDate: '2026-03-05', endDate: '2029-03-04' },
    { id: 'thisYear', startDate: '2026-03-05', endDate: '2026-12-31' },
    { id: 'nextYear', startDate: '2027-01-01', endDate: '2027-12-31' },
  ]);
});

it.each([
  ['2026-11-28', '2027-02-27'],
  ['2026-11-30', '2027-02-28'],
  ['2027-01-31', '2027-04-30'],
])('ends three months from %s on %s', (startDate, endDate) => {
  expect(getPeriodOfMonths(startDate, 3)).toEqual({ startDate, endDate });
});

it('stops at the end of 2200', () => {
  expect(listQuickPeriods('2200-08-01')).toEqual([
    { id: 'threeMonths', startDate: '2200-08-01', endDate: '2200-10-31' },
    { id: 'sixMonths', startDate: '2200-08-01', endDate: '2200-12-31' },
  ]);
});

it('offers only periods that can be searched', () => {
  fc.assert(
    fc.property(dateArbitrary, (today) =>
      listQuickPeriods(today).every((period) => validatePeriod(period).isValid),
    ),
    { ...PROPERTY_OPTIONS, examples: [['2028-02-29'], ['2200-12-31']] },
  );
});
