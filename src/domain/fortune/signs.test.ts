import fc from 'fast-check';

import { getDateOfEpochDay, getEpochDay } from '../time';
import { getSignChart } from './signs';

it('keeps the Sun in Pisces at noon on 2017-03-20', () => {
  expect(getSignChart('sun', '2017-03-20', { hour: 12, minute: 0 })).toEqual({
    kind: 'known',
    sign: 'pisces',
  });
});

it('gives both signs and the equinox of 19:29 for 2017-03-20 without a time', () => {
  expect(getSignChart('sun', '2017-03-20', null)).toEqual({
    kind: 'changing',
    signBefore: 'pisces',
    signAfter: 'aries',
    changeTime: { hour: 19, minute: 29 },
  });
});

it('gives one sign for a date without a change', () => {
  expect(getSignChart('sun', '2017-03-19', null)).toEqual({ kind: 'known', sign: 'pisces' });
});

it('puts the Moon opposite the Sun during the lunar eclipse of 2022-11-08', () => {
  expect(getSignChart('moon', '2022-11-08', { hour: 20, minute: 0 })).toEqual({
    kind: 'known',
    sign: 'taurus',
  });
});

it('gives the change time by the clock during daylight saving', () => {
  // The June solstice of 1950 was at 08:36 in UTC+9.
  expect(getSignChart('sun', '1950-06-22', null)).toMatchObject({ changeTime: { hour: 9, minute: 36 } });
});

it.each(['sun', 'moon'] as const)('offers the %s signs of the date’s first and last minute', (luminary) => {
  const epochDays = fc.noBias(fc.integer({ min: getEpochDay('1900-01-01'), max: getEpochDay('2030-12-31') }));
  fc.assert(
    fc.property(epochDays.map(getDateOfEpochDay), (date) => {
      const chart = getSignChart(luminary, date, null);
      const signs = chart.kind === 'known' ? [chart.sign, chart.sign] : [chart.signBefore, chart.signAfter];
      expect([
        getSignChart(luminary, date, { hour: 0, minute: 0 }),
        getSignChart(luminary, date, { hour: 23, minute: 59 }),
      ]).toMatchObject(signs.map((sign) => ({ sign })));
    }),
    { seed: 5, numRuns: 300 },
  );
});
