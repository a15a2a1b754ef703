import { readSamples } from '@test/fixtures/almanac/samples';

import { getMercuryRetrogradePeriod, isMercuryRetrograde } from '.';
import { addDays, MS_PER_HOUR } from '../time';

it('finds both stations within an hour', () => {
  const samples = readSamples('mercury-retrograde.tsv', ['retrograde_start_jst', 'retrograde_end_jst']);
  const errorsMs = samples.flatMap(({ retrograde_start_jst: start, retrograde_end_jst: end }) => {
    const period = getMercuryRetrogradePeriod(addDays(start.slice(0, 10), 10));
    return [Number(period?.start) - Date.parse(start), Number(period?.end) - Date.parse(end)];
  });
  expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(MS_PER_HOUR);
});

it.each([
  ['2024-04-01', false],
  ['2024-04-02', true],
  ['2024-04-25', true],
  ['2024-04-26', false],
])('counts the dates of both stations as retrograde: %s is %s', (date, expected) => {
  expect(isMercuryRetrograde(date)).toBe(expected);
});

it('has no period while Mercury is direct', () => {
  expect(getMercuryRetrogradePeriod('2024-06-01')).toBeNull();
});
