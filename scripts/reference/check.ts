import { formatNumber, type Measurement } from '../measurement/measurement';
import type { ReferenceData } from './referenceData';

export type { Measurement, ReferenceData };

/** The exports of a module in `checks/`. */
export interface CheckModule {
  runCheck(reference: ReferenceData): Measurement[] | Promise<Measurement[]>;
  /** Set by a check that imports no Node module, so that `--hermes` can run it. */
  isHermesCompatible?: boolean;
}

export interface ErrorSample {
  label: string;
  error: number;
}

export interface ValueSample {
  label: string;
  actual: unknown;
  expected: unknown;
}

const PRINTED_SAMPLE_COUNT = 3;

function assertNotEmpty(name: string, samples: unknown[]): void {
  if (samples.length === 0) {
    throw new Error(`the measurement "${name}" has no samples`);
  }
}

/** The largest absolute error of `samples`, which must not exceed `max`. */
export function measureLargestError(
  name: string,
  samples: ErrorSample[],
  { max, unit }: { max: number; unit: string },
): Measurement {
  assertNotEmpty(name, samples);
  const largest = [...samples]
    .sort((first, second) => Math.abs(second.error) - Math.abs(first.error))
    .slice(0, PRINTED_SAMPLE_COUNT)
    .map(({ label, error }) => `${label} ${formatNumber(error)}`);
  const value = samples.reduce((maximum, { error }) => Math.max(maximum, Math.abs(error)), 0);
  return { name, value, unit, max, detail: `${samples.length} samples; largest: ${largest.join(', ')}` };
}

/** The number of samples whose two values differ as JSON, which must be zero. */
export function countMismatches(name: string, samples: ValueSample[]): Measurement {
  assertNotEmpty(name, samples);
  const mismatches = samples.filter(
    ({ actual, expected }) => JSON.stringify(actual) !== JSON.stringify(expected),
  );
  const examples = mismatches
    .slice(0, PRINTED_SAMPLE_COUNT)
    .map(
      ({ label, actual, expected }) =>
        `${label} is ${JSON.stringify(actual)}, not ${JSON.stringify(expected)}`,
    );
  const detail = [`${samples.length} samples`, ...examples].join('; ');
  return { name, value: mismatches.length, unit: 'mismatches', max: 0, detail };
}
