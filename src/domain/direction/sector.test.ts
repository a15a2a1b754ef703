import { getLargerRadiusKm, isBearingInSector } from './sector';

describe('isBearingInSector', () => {
  it.each([247.5, 255, 262.5])('includes %d° in 15° around 255°', (bearingDeg) => {
    expect(isBearingInSector(bearingDeg, { centerDeg: 255, widthDeg: 15 })).toBe(true);
  });

  it.each([247.499, 262.501, 75])('excludes %d° from 15° around 255°', (bearingDeg) => {
    expect(isBearingInSector(bearingDeg, { centerDeg: 255, widthDeg: 15 })).toBe(false);
  });

  it.each([337.5, 359.9, 0, 360, -10, 22.5])('includes %d° in 45° around north', (bearingDeg) => {
    expect(isBearingInSector(bearingDeg, { centerDeg: 0, widthDeg: 45 })).toBe(true);
  });

  it('includes north in a sector that ends there', () => {
    expect(isBearingInSector(0, { centerDeg: 345, widthDeg: 30 })).toBe(true);
  });

  it('excludes a bearing just past north from a sector that ends there', () => {
    expect(isBearingInSector(0.01, { centerDeg: 345, widthDeg: 30 })).toBe(false);
  });
});

it.each([
  [50, 100],
  [200, 300],
  [300, null],
])('getLargerRadiusKm gives %d km the next radius %j', (radiusKm, expectedRadiusKm) => {
  expect(getLargerRadiusKm(radiusKm)).toBe(expectedRadiusKm);
});
