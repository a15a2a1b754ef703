import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Scenario } from '@dev/scenario';

export { expect };

/** A test that fails when the page logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) messages.push(message.text());
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});

export interface OpenAppOptions extends Scenario {
  /** The route, without its leading slash: `day/2024-02-04`. */
  path?: string;
}

/** By default: English, 2027-07-14 at 07:00, with nothing stored. */
export async function openApp(page: Page, { path = '', ...options }: OpenAppOptions = {}): Promise<void> {
  const scenario = Object.entries({ now: '2027-07-14', language: 'en', ...options });
  const query = new URLSearchParams(scenario.map(([key, value]) => [key, String(value)]));
  await page.goto(`/${path}${path.includes('?') ? '&' : '?'}${query}`);
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** For the English interface. */
export async function openDrawerEntry(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Open menu');
  await page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
}
