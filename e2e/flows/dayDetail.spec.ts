import type { Page } from '@playwright/test';

import { expect, openApp, pressButton, test } from '../support/test';

/** A browser delivers a link to a running page as a change of its history. */
async function openLinkWhileRunning(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

test('the link to 2024-02-04 shows risshun at launch', async ({ page }) => {
  await openApp(page, { path: 'day/2024-02-04', profile: 'home' });

  await expect(page.getByRole('button', { name: /^Solar term, Risshun, from 4 Feb, 17:27/ })).toBeVisible();
});

test('the link to 2024-02-04 shows risshun while the app is running', async ({ page }) => {
  await openApp(page, { path: 'settings', profile: 'home' });

  await openLinkWhileRunning(page, '/day/2024-02-04');

  await expect(page.getByRole('button', { name: /^Solar term, Risshun/ })).toBeVisible();
});

test('furigana stands above a hard term', async ({ page }) => {
  await openApp(page, { path: 'day/2024-02-04', profile: 'home', language: 'ja' });
  const row = page.getByRole('button', { name: /^二十四節気/ });

  const reading = await row.getByText('りっしゅん').boundingBox();
  const term = await row.getByText('立春', { exact: true }).boundingBox();

  expect(Number(reading?.y)).toBeLessThan(Number(term?.y));
});

test('switching furigana off hides the readings', async ({ page }) => {
  await openApp(page, { path: 'settings', profile: 'home', language: 'ja' });
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();

  await openLinkWhileRunning(page, '/day/2024-02-04');

  await expect(page.getByRole('button', { name: /^二十四節気, 立春/ })).toBeVisible();
  await expect(page.getByText('りっしゅん')).toHaveCount(0);
});

test('every term of a day opens its rule', async ({ page }) => {
  await openApp(page, { path: 'day/2025-07-21', profile: 'full' });
  await expect(page.getByRole('button', { name: /^Void of course/ })).toBeEnabled();
  // A term's label is its name and its value; the only other such label is a link to a reading.
  const terms = await page.getByRole('button', { name: /^(?!Readings).+, / }).all();
  expect(terms.length).toBeGreaterThan(30);

  for (const term of terms) {
    await term.click();
    await expect(page.getByRole('heading', { name: 'The rule for this day' })).toBeVisible();
    await pressButton(page, 'Close');
  }
});

test('the next day leads to its month in Calendar', async ({ page }) => {
  await openApp(page, { path: 'day/2026-12-31', profile: 'home' });
  await pressButton(page, 'Next day');

  await pressButton(page, 'See January 2027 in Calendar');

  await expect(page.getByRole('button', { name: /^1 January, .*New Year/ })).toBeVisible();
});

test('the title shortens its month on a narrow screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, { path: 'day/2033-09-23', profile: 'home' });

  await expect(page.getByRole('heading', { name: 'Fri 23 Sep', exact: true })).toBeVisible();
});
