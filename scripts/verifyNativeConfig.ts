import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

/** A copy of the project, so that a developer's own `ios/` and `android/` stay untouched. */
const PROJECT_DIRECTORY = 'build/native-config';

const EXPECTED_ANDROID_PERMISSIONS = ['INTERNET', 'READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR'];
const CALENDAR_TEXT_KEYS = ['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription'];
/** The development client adds this key, and removes it from release builds. */
const DEVELOPMENT_TEXT_KEY = 'NSLocalNetworkUsageDescription';

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();
}

function verifyAndroid(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(findAll(manifest, /"android\.permission\.(\w+)"\/>/g), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /ACCESS_COARSE_LOCATION" tools:node="remove"/);
  assert.match(manifest, /ACCESS_FINE_LOCATION" tools:node="remove"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(readProjectFile('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
}

function verifyIos(): void {
  const plist = readProjectFile('ios/Hiyori/Info.plist');
  const textKeys = findAll(plist, /<key>(\w+UsageDescription)</g).filter(
    (key) => key !== DEVELOPMENT_TEXT_KEY,
  );
  assert.deepEqual(textKeys, CALENDAR_TEXT_KEYS);
  assert.match(plist, /<key>UIApplicationSceneManifest</);
  assert.match(readProjectFile('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);

  for (const key of CALENDAR_TEXT_KEYS) {
    assert.match(
      readProjectFile('ios/Hiyori/Supporting/en.lproj/InfoPlist.strings'),
      new RegExp(`${key} = "[A-Z]`),
    );
    assert.match(
      readProjectFile('ios/Hiyori/Supporting/ja.lproj/InfoPlist.strings'),
      new RegExp(`${key} = ".*[ぁ-ん]`),
    );
  }
}

try {
  for (const name of ['app.config.ts', 'package.json', 'assets/icons', 'assets/splash']) {
    cpSync(name, path.join(PROJECT_DIRECTORY, name), { recursive: true });
  }
  execFileSync('npx', ['expo', 'prebuild', PROJECT_DIRECTORY, '--no-install'], { stdio: 'inherit' });
  verifyAndroid();
  verifyIos();
  console.log('The Android manifest and the iOS property lists are as expected.');
} finally {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
}
