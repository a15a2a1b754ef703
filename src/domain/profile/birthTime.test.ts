import fc from 'fast-check';

import { formatBirthTime, parseBirthTime } from './birthTime';

describe('parseBirthTime', () => {
  it.each([
    '8:05',
    '08:05',
    '0805',
    '805',
    '8.05',
    '8:05:59',
    '８：０５',
    '8時5分',
    '８時 ０５分ごろ',
    '午前八時五分',
    '8:05 a.m.',
  ])('reads %j as 08:05', (text) => {
    expect(parseBirthTime(text)).toEqual({ hour: 8, minute: 5 });
  });

  it.each(['15:30', '午後3時半', '午後 3:30', '午後15時30分', '3:30 pm', '3:30PM', 'ＰＭ３：３０'])(
    'reads %j as 15:30',
    (text) => {
      expect(parseBirthTime(text)).toEqual({ hour: 15, minute: 30 });
    },
  );

  it.each([
    ['12 am', 0],
    ['午前0時', 0],
    ['12 pm', 12],
    ['午後0時', 12],
  ])('reads %s as hour %i', (text, hour) => {
    expect(parseBirthTime(text)).toEqual({ hour, minute: 0 });
  });

  it.each(['', '24:00', '8:60', '8:5', '13:00 am', '午前3時 pm', '12345', '朝'])('rejects %j', (text) => {
    expect(parseBirthTime(text)).toBeNull();
  });

  it('reads back any formatted time', () => {
    const timeArbitrary = fc.record({ hour: fc.nat(23), minute: fc.nat(59) });
    fc.assert(
      fc.property(timeArbitrary, (time) => {
        expect(parseBirthTime(formatBirthTime(time))).toEqual(time);
      }),
      { seed: 1 },
    );
  });
});
