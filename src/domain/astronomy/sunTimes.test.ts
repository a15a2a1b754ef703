import { readSamples } from '@test/fixtures/almanac/samples';

import { getSunTimes } from '.';
import { MS_PER_MINUTE } from '../time';

it('finds sunrise and sunset within a minute', () => {
  const samples = readSamples('sunrise-sunset.tsv', ['latitude', 'longitude', 'sunrise_jst', 'sunset_jst']);
  const errorsMs = samples.flatMap((sample) => {
    const coordinates = { lat: Number(sample.latitude), lon: Number(sample.longitude) };
    const { sunrise, sunset } = getSunTimes(sample.sunrise_jst.slice(0, 10), coordinates);
    return [
      sunrise.getTime() - Date.parse(sample.sunrise_jst),
      sunset.getTime() - Date.parse(sample.sunset_jst),
    ];
  });
  expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(MS_PER_MINUTE);
});

it('throws a RangeError in a polar night', () => {
  expect(() => getSunTimes('2026-12-21', { lat: 80, lon: 135 })).toThrow(RangeError);
});
