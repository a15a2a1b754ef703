import { getMoon } from '.';
import { getJapanTime } from '../time';

it.each([
  ['2024-01-11', 'newMoon'],
  ['2024-01-12', 'waxingCrescent'],
  ['2024-01-18', 'firstQuarter'],
  ['2024-01-25', 'waxingGibbous'],
  ['2024-01-26', 'fullMoon'],
  ['2024-01-27', 'waningGibbous'],
  ['2024-02-03', 'lastQuarter'],
  ['2024-02-09', 'waningCrescent'],
])('names the phase of %s %s', (date, phase) => {
  expect(getMoon(date).phase).toBe(phase);
});

it('gives the instant of a principal phase on its date only', () => {
  const times = ['2024-01-26', '2024-01-27']
    .map(getMoon)
    .map(({ phaseInstant }) => phaseInstant && getJapanTime(phaseInstant));
  expect(times).toEqual([{ hour: 2, minute: 54 }, null]);
});

it.each([
  ['after noon', '2024-01-11', 29.1],
  ['before noon', '2024-02-10', 0.2],
])('takes the age at 12:00 when the new moon is %s', (_, date, ageDays) => {
  expect(getMoon(date).ageDays).toBeCloseTo(ageDays, 1);
});

it('takes the phase angle at 12:00', () => {
  // The first quarter is at 12:53, and the angle grows by about 0.55° an hour.
  expect(getMoon('2024-01-18').phaseDeg).toBeCloseTo(89.5, 1);
});
