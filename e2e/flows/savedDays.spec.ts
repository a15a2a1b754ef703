import { expect, openApp, openDrawerEntry, pressButton, test } from '../support/test';

test('a saved day is counted down, marked and listed until all data is cleared', async ({ page }) => {
  await openApp(page, { path: 'day/2027-07-26', profile: 'home' });
  await pressButton(page, 'Save this day');
  await page.getByRole('textbox', { name: 'Note' }).fill('Our "100%" day 🌸');
  await pressButton(page, 'Save');

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Our "100%" day 🌸, .*In 12 days$/ })).toBeVisible();

  await openDrawerEntry(page, 'Calendar');
  await expect(page.getByRole('button', { name: /^26 July.*saved/ })).toBeVisible();

  await pressButton(page, 'Saved days');
  await expect(page.getByRole('button', { name: /^Mon 26 July 2027, Our "100%" day 🌸/ })).toBeVisible();

  await page.goto('/settings');
  await pressButton(page, 'Clear all data');
  await pressButton(page, 'Clear everything');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await page.goto('/saved-days');
  await expect(page.getByText('No saved days yet')).toBeVisible();
});

test('adding a day to the calendar opens one editor on its date', async ({ page }) => {
  await openApp(page, { path: 'day/2026-03-05', profile: 'home' });

  await pressButton(page, 'Add to your phone’s calendar');

  await expect(page.getByText('Added to your phone’s calendar.')).toBeVisible();
  expect(await page.evaluate(() => window.fakes.calendarAccess.editorDrafts)).toMatchObject([
    { date: '2026-03-05' },
  ]);
});

test('sharing a day hands over its almanac and nothing of the profile', async ({ page }) => {
  await openApp(page, { path: 'day/2026-03-05', profile: 'full' });

  await pressButton(page, 'Share');

  const [text] = await page.evaluate(() => window.fakes.system.sharedTexts);
  expect(text).toMatch(/^Thu 5 March 2026\nRokuyō: Taian\n/);
  expect(text).not.toMatch(/Chiyoda|山田|1990|Sunrise|Tenchūsatsu/);
});
