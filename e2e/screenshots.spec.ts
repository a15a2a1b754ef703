import type { Page } from '@playwright/test';

import { LANGUAGES } from '@/types/language';

import { listScreenStates, openScreenState } from './support/screenStates';
import { test } from './support/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** After a resize, the map's sheet animates to its new position. */
const LAYOUT_DURATION_MS = 1000;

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

for (const state of listScreenStates()) {
  for (const variant of VARIANTS) {
    const name = `${state.name}.${variant.name}`;

    test(name, async ({ page }) => {
      await emulatePhone(page, PHONES[0]);
      await openScreenState(page, state, variant.scenario);
      for (const phone of PHONES) {
        await emulatePhone(page, phone);
        await page.waitForTimeout(LAYOUT_DURATION_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${phone.name}.png` });
      }
    });
  }
}
