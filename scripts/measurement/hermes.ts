import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

import type { Measurement } from './measurement';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

function getHermesPath(): string {
  const binary = HERMES_BINARIES[process.platform];
  if (binary === undefined) {
    throw new Error(`hermes-engine-cli has no binary for the platform "${process.platform}"`);
  }
  return require.resolve(`hermes-engine-cli/${binary}`);
}

/** esbuild resolves the `@/` and `@assets/` aliases from tsconfig.json; Babel lowers its output to ES5. */
async function bundleToEs5(entrySource: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: entrySource, resolveDir: __dirname },
    tsconfig: path.join(PROJECT_DIRECTORY, 'tsconfig.json'),
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
    target: 'es2020',
    bundle: true,
    write: false,
  });
  const result = await transformAsync(outputFiles.map((file) => file.text).join('\n'), {
    presets: [[require.resolve('@babel/preset-env'), { exclude: ['transform-typeof-symbol'] }]],
    sourceType: 'script',
    configFile: false,
    babelrc: false,
    compact: true,
  });
  if (!result?.code) {
    throw new Error('Babel returned no code for the Hermes bundle');
  }
  return result.code;
}

/**
 * Runs a program on a new Hermes VM.
 * @param imports Import statements, relative to this directory.
 * @param expression Evaluates to the measurements, or to a promise of them.
 */
export async function measureOnHermes(imports: string, expression: string): Promise<Measurement[]> {
  const bundle = await bundleToEs5(`
    import './hermesPolyfills';
    ${imports}
    Promise.resolve(${expression}).then(
      (measurements) => print(JSON.stringify(measurements)),
      (error) => setTimeout(() => { throw error; }),
    );
  `);
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hiyori-hermes-'));
  try {
    const bundlePath = path.join(outputDirectory, 'bundle.js');
    writeFileSync(bundlePath, bundle);
    const output = execFileSync(getHermesPath(), ['-O', '-w', bundlePath], { encoding: 'utf8' });
    return JSON.parse(output.trimEnd().split('\n').pop() ?? '');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
