import { getLifePathNumber, getPersonalNumbers } from './numerology';

it.each([
  ['1973-09-27', 11],
  ['1985-07-14', 8],
  ['1980-01-03', 22],
  ['1990-05-18', 33],
  ['1999-09-16', 8],
  ['2000-01-01', 4],
])('gives %s the life path number %i', (birthDate, expected) => {
  expect(getLifePathNumber(birthDate)).toBe(expected);
});

it('rejects an impossible birth date', () => {
  expect(() => getLifePathNumber('1990-02-30')).toThrow(RangeError);
});

it('adds the month and then the day to the personal year', () => {
  // 2+0+2+7 + 7 + 1+4 = 23, so 5; 5 + 3 = 8; 8 + 2+1 = 11, so 2.
  expect(getPersonalNumbers('1985-07-14', '2027-03-21')).toEqual({ year: 5, month: 8, day: 2 });
});

it('changes the personal year on 1 January', () => {
  expect(['2026-12-31', '2027-01-01'].map((date) => getPersonalNumbers('1985-07-14', date).year)).toEqual([
    4, 5,
  ]);
});
