import { readSamples } from '@test/fixtures/almanac/samples';

import { getDeltaTSeconds, getMoonLongitudeDeg, getSunLongitudeDeg, getSunLongitudeInstant } from '.';
import { getSignedAngleDeg } from './angle';

/** The instant that has the sample's dynamical time under this app's ΔT. */
function getSampleInstant(sample: { jst: string; delta_t_seconds: string }): Date {
  const timeMs = Date.parse(sample.jst);
  return new Date(timeMs + (Number(sample.delta_t_seconds) - getDeltaTSeconds(timeMs)) * 1000);
}

const termSamples = readSamples('solar-terms.tsv', ['sun_longitude_deg', 'jst', 'delta_t_seconds']);

it('finds the instant of a solar longitude within 5 s', () => {
  const errorsMs = termSamples.map((sample) => {
    const instant = getSunLongitudeInstant(Number(sample.jst.slice(0, 4)), Number(sample.sun_longitude_deg));
    return Math.abs(instant.getTime() - getSampleInstant(sample).getTime());
  });
  expect(Math.max(...errorsMs)).toBeLessThan(5000);
});

it("gives the Sun's longitude within 0.0001°", () => {
  const errorsDeg = termSamples.map((sample) =>
    Math.abs(
      getSignedAngleDeg(getSunLongitudeDeg(getSampleInstant(sample)) - Number(sample.sun_longitude_deg)),
    ),
  );
  expect(Math.max(...errorsDeg)).toBeLessThan(0.0001);
});

it("gives the Moon's longitude within 0.001°", () => {
  const errorsDeg = readSamples('moon-phases.tsv', ['elongation_deg', 'jst', 'delta_t_seconds']).map(
    (sample) => {
      const instant = getSampleInstant(sample);
      const elongationDeg = getMoonLongitudeDeg(instant) - getSunLongitudeDeg(instant);
      return Math.abs(getSignedAngleDeg(elongationDeg - Number(sample.elongation_deg)));
    },
  );
  expect(Math.max(...errorsDeg)).toBeLessThan(0.001);
});
