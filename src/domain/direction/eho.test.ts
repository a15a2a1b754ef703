import { getEhoBearingDeg, getEhoDateRange, getEhoYear, getUpcomingEhoYear } from './eho';

describe('getEhoYear', () => {
  it.each([
    ['2025-02-02', 2024],
    ['2025-02-03', 2025],
    ['2025-12-31', 2025],
    ['2021-02-03', 2021],
  ])('places %s in %d', (date, expectedYear) => {
    expect(getEhoYear(date)).toBe(expectedYear);
  });

  it.each(['2025-02-30', '1599-12-31', '2201-01-01'])('throws a RangeError that names %s', (date) => {
    expect(() => getEhoYear(date)).toThrow(
      expect.objectContaining({ name: 'RangeError', message: expect.stringContaining(date) }),
    );
  });
});

describe('getEhoBearingDeg', () => {
  it('follows the ten stems from 2024', () => {
    const bearingsDeg = Array.from({ length: 10 }, (_, offset) => getEhoBearingDeg(2024 + offset));

    expect(bearingsDeg).toEqual([75, 255, 165, 345, 165, 75, 255, 165, 345, 165]);
  });

  it.each([
    ['1600-01-01', 75],
    ['2200-12-31', 255],
  ])('answers for %s, an end of the supported dates', (date, expectedDeg) => {
    expect(getEhoBearingDeg(getEhoYear(date))).toBe(expectedDeg);
  });

  it.each([1598, 2201, 2025.5])('rejects the year %d', (year) => {
    expect(() => getEhoBearingDeg(year)).toThrow(RangeError);
  });
});

describe('getEhoDateRange', () => {
  it('runs from risshun through the next Setsubun', () => {
    expect(getEhoDateRange(2024)).toEqual({ startDate: '2024-02-04', endDate: '2025-02-02' });
  });

  it('starts no earlier than the first supported date', () => {
    expect(getEhoDateRange(1599).startDate).toBe('1600-01-01');
  });

  it('ends no later than the last supported date', () => {
    expect(getEhoDateRange(2200).endDate).toBe('2200-12-31');
  });
});

describe('getUpcomingEhoYear', () => {
  it.each([
    ['2024-12-31', null],
    ['2025-01-01', 2025],
    ['2025-02-02', 2025],
    ['2025-02-03', null],
    ['1600-01-01', 1600],
    ['2200-12-31', null],
  ])('on %s is %p', (date, expectedYear) => {
    expect(getUpcomingEhoYear(date)).toBe(expectedYear);
  });

  it("offers 2025's 255° beside 2024's 75° on 2025-02-02", () => {
    const years = [getEhoYear('2025-02-02'), getUpcomingEhoYear('2025-02-02')];

    expect(years.map((year) => year && getEhoBearingDeg(year))).toEqual([75, 255]);
  });
});
