import type { Page } from '@playwright/test';

import { expect, openApp, openDrawerEntry, pressButton, test } from '../support/test';

const TOUCH_STEP_COUNT = 10;
/** A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping it. */
const TOUCH_REST_MS = 300;
/** A height that lies within the grid of July 2027. */
const GRID_Y = 480;

interface Point {
  x: number;
  y: number;
}

test.use({ hasTouch: true });

async function dragTouch(page: Page, start: Point, end: Point): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
    const x = start.x + ((end.x - start.x) * step) / TOUCH_STEP_COUNT;
    const y = start.y + ((end.y - start.y) * step) / TOUCH_STEP_COUNT;
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await page.waitForTimeout(TOUCH_REST_MS);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The pager ignores a tap until the visible page's offset is exactly 0. */
async function waitUntilPagerRests(page: Page): Promise<void> {
  const visiblePage = page.locator('[style*="translateX"]:not([aria-hidden="true"])', {
    has: page.getByRole('button', { name: /^15 / }),
  });
  await expect(visiblePage.last()).toHaveAttribute('style', /translateX\(0px\)/);
}

function getMonthTitle(page: Page, month: string) {
  return page.getByRole('button', { name: `${month}, choose a month` });
}

test('a day of 2033 shows its lunar date and rokuyō, offline', async ({ page }) => {
  await openApp(page, { profile: 'home', network: 'offline' });
  await openDrawerEntry(page, 'Calendar');
  await getMonthTitle(page, 'July 2027').click();
  await page.getByRole('textbox', { name: 'Year' }).fill('2033');
  await pressButton(page, 'Dec');

  await pressButton(page, /^22 December/);

  await expect(page.getByText('Leap month 11, day 1')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Rokuyō, Taian/ })).toBeVisible();
});

test('a swipe to the left brings in the next month, whose days open', async ({ page }) => {
  await openApp(page, { path: 'calendar', profile: 'home' });

  await dragTouch(page, { x: 330, y: GRID_Y }, { x: 80, y: GRID_Y });

  await expect(getMonthTitle(page, 'August 2027')).toBeVisible();
  await waitUntilPagerRests(page);
  await page.getByRole('button', { name: /^15 August/ }).tap();
  await expect(page.getByRole('heading', { name: 'Sun 15 August' })).toBeVisible();
});

test('a drag to the right with the mouse opens neither a day nor the drawer', async ({ page }) => {
  await openApp(page, { path: 'calendar', profile: 'home' });

  await page.mouse.move(60, GRID_Y);
  await page.mouse.down();
  await page.mouse.move(300, GRID_Y, { steps: TOUCH_STEP_COUNT });
  await page.mouse.up();

  await expect(getMonthTitle(page, 'June 2027')).toBeVisible();
  await expect(page.getByRole('button', { name: /^13 June/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('navigation', { includeHidden: true })).not.toBeInViewport();
});

test('a vertical drag on the grid scrolls and keeps the month', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 568 });
  await openApp(page, { path: 'calendar', profile: 'home' });

  await dragTouch(page, { x: 250, y: 540 }, { x: 170, y: 100 });

  await expect(page.getByRole('heading', { name: 'Best days in July' })).toBeInViewport();
});

for (const [width, expectedName] of [
  [390, 'Butsumetsu'],
  [320, 'Butsu.'],
] as const) {
  test(`the longest rokuyō reads ${expectedName} at ${width} points`, async ({ page }) => {
    await page.setViewportSize({ width, height: 568 });
    await openApp(page, { path: 'calendar', profile: 'home' });

    await expect(page.getByRole('button', { name: /^14 July/ })).toContainText(expectedName);
  });
}

for (const [width, language, fontScale] of [
  [390, 'en', 1],
  [320, 'en', 1],
  [320, 'en', 2],
  [320, 'ja', 2],
] as const) {
  test(`no cell text is cut at ${width} points in ${language} at text scale ${fontScale}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 568 });
    // May 2019 holds every rokuyō and the longest holiday names.
    await openApp(page, { path: 'calendar/2019-05', profile: 'home', language, fontScale });
    const cellTexts = page.getByRole('button', { name: /^(\d+ \w+|\d+月\d+日),/ }).locator('[dir]');
    await expect(cellTexts.first()).toBeAttached();

    const cutTexts = await cellTexts.evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.textContent),
    );

    expect(cutTexts).toEqual([]);
  });
}
