import { expect, openApp, openDrawerEntry, pressButton, test } from '../support/test';

test('the next event opens its article, with both tabs', async ({ page }) => {
  await openApp(page, { profile: 'skipped', now: '2025-07-16' });
  await openDrawerEntry(page, 'Readings');

  await pressButton(page, /^Up next.*In 3 days$/);
  await expect(page.getByText(/^Eel was recommended/)).toBeVisible();
  await page.getByRole('tab', { name: 'What to do' }).click();

  await expect(page.getByRole('heading', { name: 'Beyond eel' })).toBeVisible();
});

test('the whole year scrolls to New Year’s Eve', async ({ page }) => {
  await openApp(page, { path: 'readings', profile: 'skipped', now: '2025-07-16' });
  await page.getByRole('radio', { name: 'Whole year' }).click();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: /^Wed 31 December 2025, Ōmisoka/ })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('an article’s date next year opens that Day Detail', async ({ page }) => {
  await openApp(page, { path: 'readings/jugoya', profile: 'skipped', now: '2025-07-16' });

  await pressButton(page, 'Fri 25 September');

  await expect(page).toHaveURL(/\/day\/2026-09-25/);
});

test('the Setsubun article opens the Ehō Map for the new year', async ({ page }) => {
  await openApp(page, { path: 'readings/setsubun', profile: 'home', now: '2025-02-02' });

  await pressButton(page, 'Open the Ehō Map');

  await expect(page).toHaveURL(/\/eho\/2025/);
});

test('Day Detail opens the day’s article, and Back returns to the day', async ({ page }) => {
  await openApp(page, { path: 'day/2025-10-06', profile: 'skipped' });

  await pressButton(page, /^Readings, Jūgoya/);
  await expect(page).toHaveURL(/\/readings\/jugoya\?year=2025/);
  await pressButton(page, 'Back');

  await expect(page).toHaveURL(/\/day\/2025-10-06/);
});
