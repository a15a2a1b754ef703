import type { Page } from '@playwright/test';

import { LANGUAGES } from '@/types/language';

import { listScreenStates, openScreenState } from './support/screenStates';
import { test } from './support/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const CAPTURE_INTERVAL_MS = 400;
/** A spinner never comes to rest. */
const MAX_CAPTURE_COUNT = 6;

const PHONES = [
  { name: '390', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: '320', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: '430', width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  // Shows what a phone has to scroll to.
  { name: 'tall', width: 390, height: 2400, insets: { top: 47, bottom: 34 } },
] as const;

const VARIANTS = LANGUAGES.flatMap((language) => [
  { name: `${language}.dark`, scenario: { language, theme: 'dark' } as const },
  { name: `${language}.light`, scenario: { language, theme: 'light' } as const },
  { name: `${language}.largeText`, scenario: { language, fontScale: 2 } },
]);

async function emulatePhone(page: Page, { width, height, insets }: (typeof PHONES)[number]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Captures until two images are equal, since a resize starts layouts and animations. */
async function captureWhenStable(page: Page, path: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const image = await page.screenshot({ path });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

for (const state of listScreenStates()) {
  for (const variant of VARIANTS) {
    const name = `${state.name}.${variant.name}`;

    test(name, async ({ page }) => {
      await emulatePhone(page, PHONES[0]);
      await openScreenState(page, state, variant.scenario);
      for (const phone of PHONES) {
        await emulatePhone(page, phone);
        await captureWhenStable(page, `${OUTPUT_DIRECTORY}/${name}.${phone.name}.png`);
      }
    });
  }
}
