import { readSamples } from '@test/fixtures/almanac/samples';

import { getVoidPeriods } from '.';
import { addDays, getJapanDate, getJapanTime, MS_PER_MINUTE } from '../time';

const samples = readSamples('void-of-course.tsv', ['start_jst', 'end_jst']);

function findSamples(date: string) {
  return samples.filter(
    (sample) => sample.start_jst.slice(0, 10) <= date && date <= sample.end_jst.slice(0, 10),
  );
}

const sampleDates = Array.from({ length: 80 }, (_, offset) => addDays('2026-01-05', offset));

it('lists as many periods on each date as overlap it', () => {
  expect(sampleDates.map((date) => getVoidPeriods(date).length)).toEqual(
    sampleDates.map((date) => findSamples(date).length),
  );
});

it('gives the unclipped start and end within 3 minutes', () => {
  const actualMs = sampleDates
    .flatMap(getVoidPeriods)
    .flatMap(({ start, end }) => [start.getTime(), end.getTime()]);
  const errorsMs = sampleDates
    .flatMap(findSamples)
    .flatMap((sample) => [sample.start_jst, sample.end_jst])
    .map((expected, index) => Math.abs(Number(actualMs[index]) - Date.parse(expected)));
  expect(Math.max(...errorsMs)).toBeLessThan(3 * MS_PER_MINUTE);
});

it.each(['2002-08-05', '2002-08-06', '2002-08-07', '2002-08-08'])(
  'merges a sign without an aspect into one period on %s',
  (date) => {
    const periods = getVoidPeriods(date).map(({ start, end }) =>
      [start, end].map((instant) => ({ date: getJapanDate(instant), ...getJapanTime(instant) })),
    );
    expect(periods).toEqual([
      [
        { date: '2002-08-05', hour: 17, minute: 42 },
        { date: '2002-08-08', hour: 1, minute: 27 },
      ],
    ]);
  },
);
