import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/export';
const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

function readExportJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce(
    (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Hermes's compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...platformArguments,
    ...bytecodeArguments,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  { stdio: 'inherit' },
);

const { fileMetadata } = readExportJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readExportJson<{ sources: string[] }>(`${bundle}.map`);

  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle holds development modules`);

  const assetPaths = assets.map((asset) => asset.path);
  console.log(`${platform}: bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}`);
}
