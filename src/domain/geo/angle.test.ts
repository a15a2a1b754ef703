import { getAngleBetweenDeg, roundBearingDeg } from './angle';

describe('getAngleBetweenDeg', () => {
  it.each([
    [10, 350, 20],
    [350, 10, 20],
    [0, 180, 180],
    [-179, 179, 2],
    [725, 0, 5],
  ])('between %d and %d is %d', (firstDeg, secondDeg, expectedDeg) => {
    expect(getAngleBetweenDeg(firstDeg, secondDeg)).toBe(expectedDeg);
  });
});

describe('roundBearingDeg', () => {
  it('keeps one decimal', () => {
    expect(roundBearingDeg(341.649)).toBe(341.6);
  });

  it('gives 0 in place of 360', () => {
    expect(roundBearingDeg(359.96)).toBe(0);
  });
});
