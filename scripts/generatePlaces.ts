import path from 'node:path';
import { parseArgs } from 'node:util';

import { generatePlaceTable } from './places/generatePlaceTable';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const DEFAULT_ENDPOINT = 'https://overpass-api.de/api/interpreter';
const INITIAL_RETRY_DELAY_MS = 30_000;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'list-only': { type: 'boolean', default: false },
      endpoint: { type: 'string', default: DEFAULT_ENDPOINT },
    },
  });

  await generatePlaceTable({
    listPath: path.join(ROOT_DIRECTORY, 'scripts/data/places.tsv'),
    outputPath: path.join(ROOT_DIRECTORY, 'assets/data/places.json'),
    overpass: values['list-only']
      ? null
      : { endpoint: values.endpoint, initialRetryDelayMs: INITIAL_RETRY_DELAY_MS },
    log: console.log,
  });
}

main().catch((error: unknown) => {
  console.error('assets/data/places.json is unchanged.', error);
  process.exitCode = 1;
});
