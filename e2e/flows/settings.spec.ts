import { expect, openApp, openDrawerEntry, pressButton, test } from '../support/test';

test('clearing all data returns to an empty Onboarding', async ({ page }) => {
  await openApp(page, { profile: 'full' });
  await openDrawerEntry(page, 'Settings');

  await pressButton(page, 'Clear all data');
  await pressButton(page, 'Clear everything');

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  for (const field of await page.getByRole('textbox').all()) await expect(field).toHaveValue('');
});

test('Onboarding leads to Today after all data was cleared', async ({ page }) => {
  await openApp(page, { path: 'settings', profile: 'full' });
  await pressButton(page, 'Clear all data');
  await pressButton(page, 'Clear everything');

  await pressButton(page, 'Skip for now');

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('an edited postal code survives a restart', async ({ page }) => {
  await openApp(page, { path: 'settings', profile: 'home' });
  await pressButton(page, /^Postal code/);
  await page.getByRole('textbox', { name: 'Postal code' }).fill('０６０－００００');
  await pressButton(page, 'Save');
  await expect(page.getByText('Profile saved.')).toBeVisible();

  await page.goto('/settings');

  await expect(page.getByRole('button', { name: /^Postal code.*Sapporo/ })).toBeVisible();
});

test('a wide window shows the app at phone size', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  await expect(page.frameLocator('iframe').getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 });
});
