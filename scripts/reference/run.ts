// Usage: REFERENCE_DIRECTORY=<directory> npm run verify:reference -- [--hermes] [name filter…]
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { measureOnHermes } from '../measurement/hermes';
import { findModules, reportMeasurements } from '../measurement/runner';
import type { CheckModule } from './check';
import { createReferenceData } from './referenceData';

async function runCheckModule(modulePath: string, referenceDirectory: string, includesHermes: boolean) {
  const name = path.basename(modulePath, '.ts');
  const check: CheckModule = await import(pathToFileURL(modulePath).href);

  // Hermes has no file system, so its bundle embeds the files that the check read on Node.
  const textsByPath: Record<string, string> = {};
  const reference = createReferenceData(
    (relativePath) =>
      (textsByPath[relativePath] ??= readFileSync(path.join(referenceDirectory, relativePath), 'utf8')),
  );
  reportMeasurements(name, await check.runCheck(reference));

  if (includesHermes && check.isHermesCompatible) {
    const measurements = await measureOnHermes(
      `import { runCheck } from ${JSON.stringify(modulePath)};
       import { createReferenceData } from '../reference/referenceData';`,
      `runCheck(createReferenceData((relativePath) => (${JSON.stringify(textsByPath)})[relativePath]))`,
    );
    reportMeasurements(`${name} on Hermes`, measurements);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { hermes: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const referenceDirectory = process.env.REFERENCE_DIRECTORY;
  if (!referenceDirectory) {
    throw new Error('REFERENCE_DIRECTORY is not set; set it to the directory of the reference data');
  }
  for (const modulePath of findModules(path.join(__dirname, 'checks'), positionals)) {
    await runCheckModule(modulePath, referenceDirectory, values.hermes);
  }
}

void main();
