import { expect, openApp, pressButton, test } from '../support/test';

test('a search from Calendar leads the wedding days of 2026 with 5 March', async ({ page }) => {
  await openApp(page, { path: 'calendar', now: '2025-11-01', profile: 'home' });
  await pressButton(page, 'Find a lucky day');
  await pressButton(page, /^Period/);
  await page.getByRole('radio', { name: 'Next year' }).click();
  await pressButton(page, 'Show results');

  await pressButton(page, /^Thu 5 March 2026, No\. 1 ·/);

  await expect(page).toHaveURL(/day\/2026-03-05/);
});

test('a search of three years scrolls to its last day', async ({ page }) => {
  await openApp(page, { path: 'search?startDate=2026-01-01&endDate=2028-12-31', profile: 'home' });
  const heading = page.getByRole('heading', { name: /^Good days/ });
  const dayCount = (await heading.innerText()).replace(/\D/g, '');
  await heading.hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByText(`No. ${dayCount} · 2 points`)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
