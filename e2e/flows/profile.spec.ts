import { expect, openApp, pressButton, test } from '../support/test';

test('the return key moves to the next field', async ({ page }) => {
  await openApp(page, { path: 'profile', profile: 'home' });

  await page.getByRole('textbox', { name: 'Birth time' }).press('Enter');

  await expect(page.getByRole('textbox', { name: 'Family name', exact: true })).toBeFocused();
});

test('saving an invalid form focuses its first invalid field', async ({ page }) => {
  await openApp(page, { path: 'profile', profile: 'home' });
  await page.getByRole('textbox', { name: 'Given name in kana' }).fill('花子');
  await page.getByRole('textbox', { name: 'Birth date' }).fill('1990/2/30');
  await page.getByRole('textbox', { name: 'Birth date' }).blur();
  await expect(page.getByText(/^That date does not exist/)).toBeVisible();

  await pressButton(page, 'Save');

  await expect(page.getByRole('textbox', { name: 'Birth date' })).toBeFocused();
});
