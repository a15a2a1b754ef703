import { validateSearchParameters } from './searchParameters';

const TODAY = '2027-07-14';

it('defaults to a wedding within a year from today', () => {
  expect(validateSearchParameters({}, TODAY)).toEqual({
    isValid: true,
    purpose: 'wedding',
    period: { startDate: '2027-07-14', endDate: '2028-07-13' },
  });
});

it('ends the default year at the end of 2200', () => {
  expect(validateSearchParameters({ startDate: '2200-06-01' }, TODAY)).toMatchObject({
    period: { startDate: '2200-06-01', endDate: '2200-12-31' },
  });
});

it.each([
  [{ purpose: 'constructor' }, 'unknownPurpose'],
  [{ startDate: 'soon' }, 'unrecognized'],
  [{ startDate: '2026-02-30' }, 'impossible'],
  [{ endDate: '2026-12-31' }, 'endBeforeStart'],
  [{ startDate: '2026-01-01', endDate: '2029-01-01' }, 'tooLong'],
])('rejects %j as %s', (parameters, kind) => {
  expect(validateSearchParameters(parameters, TODAY)).toMatchObject({ isValid: false, error: { kind } });
});
