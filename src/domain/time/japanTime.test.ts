import { getJapanDate, getJapanInstant, getJapanTime } from '.';

it('changes the date at 15:00 UTC', () => {
  expect(getJapanDate(new Date('2024-02-09T14:59:59Z'))).toBe('2024-02-09');
  expect(getJapanDate(new Date('2024-02-09T15:00:00Z'))).toBe('2024-02-10');
});

it.each(['1950-07-01', '1887-12-31'])('ignores the historical offset of Asia/Tokyo on %s', (date) => {
  expect(getJapanInstant(date)).toEqual(new Date(`${date}T00:00:00+09:00`));
});

it('rounds a time to the nearest minute', () => {
  expect(getJapanTime(new Date('2027-01-01T06:50:31+09:00'))).toEqual({ hour: 6, minute: 51 });
});

it('does not round into the next date', () => {
  expect(getJapanTime(new Date('1964-09-07T23:59:45+09:00'))).toEqual({ hour: 23, minute: 59 });
});
