import { readdirSync } from 'node:fs';
import path from 'node:path';

import { formatMeasurement, isWithinBounds, type Measurement } from './measurement';

/** The modules of `directory` whose file name contains one of `filters`; all of them without a filter. */
export function findModules(directory: string, filters: string[]): string[] {
  const fileNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .filter((fileName) => filters.length === 0 || filters.some((filter) => fileName.includes(filter)));
  if (fileNames.length === 0) {
    throw new Error(`no module in ${directory} matches the filters [${filters.join(', ')}]`);
  }
  return fileNames.sort().map((fileName) => path.join(directory, fileName));
}

/** Prints the measurements, and sets a failing exit code when there is none or one is out of bounds. */
export function reportMeasurements(title: string, measurements: Measurement[]): void {
  console.log([title, ...measurements.map(formatMeasurement)].join('\n'));
  if (measurements.length === 0 || !measurements.every(isWithinBounds)) {
    process.exitCode = 1;
  }
}
