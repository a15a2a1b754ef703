import { getMoonLitPath } from './getMoonLitPath';

/** Where the limb and the terminator cross the Moon's equator; right is positive. */
function getEquatorCrossings(path: string) {
  const [limb = [], terminator = []] = path
    .split('A ')
    .slice(1)
    .map((arc) => arc.split(' ').map(Number));
  const getClockwiseRadius = ([radiusX = NaN, , , , sweep]: number[]) => (sweep === 1 ? radiusX : -radiusX);
  return { limbX: getClockwiseRadius(limb), terminatorX: -getClockwiseRadius(terminator) };
}

it.each([
  ['new moon', 0, 10, 10],
  ['waxing crescent', 60, 10, 5],
  ['first quarter', 90, 10, 0],
  ['waxing gibbous moon', 120, 10, -5],
  ['full moon', 180, -10, 10],
  ['waning gibbous moon', 240, -10, 5],
  ['last quarter', 270, -10, 0],
  ['waning crescent', 300, -10, -5],
])('lights the %s between its limb and its terminator', (_name, phaseDeg, limbX, terminatorX) => {
  expect(getEquatorCrossings(getMoonLitPath(phaseDeg, 10))).toEqual({
    limbX,
    terminatorX: expect.closeTo(terminatorX),
  });
});
