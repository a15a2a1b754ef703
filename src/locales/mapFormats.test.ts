import { formatDistance, formatSectorRange } from './mapFormats';

it.each([
  [0.04, '40 m'],
  [0.9996, '1.0 km'],
  [20.66, '20.7 km'],
])('writes %d km as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

it.each([
  [255, 15, '247.5°–262.5°'],
  [0, 45, '337.5°–22.5°'],
  [345, 30, '330°–360°'],
])('writes the sector at %d° of width %d° as %s', (centerDeg, widthDeg, expectedText) => {
  expect(formatSectorRange({ centerDeg, widthDeg })).toBe(expectedText);
});
