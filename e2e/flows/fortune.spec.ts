import { FAKE_AI_PARAGRAPHS } from '@dev/fakes/FakeFortuneWriter';

import { expect, openApp, openDrawerEntry, pressButton, test } from '../support/test';

test('acceptance check 8: Fortune asks for a birth date, then shows readings with their inputs', async ({
  page,
}) => {
  await openApp(page, { profile: 'home' });
  await openDrawerEntry(page, 'Fortune');

  await page.getByRole('textbox', { name: 'Birth date' }).fill('1990/5/17');
  await pressButton(page, 'Save and read');

  await expect(page.getByRole('button', { name: /^Combined reading/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Inputs used' })).toBeVisible();
  await expect(page.getByText('Not fact. Read it for pleasure.')).toBeVisible();
});

test('a fortune reading opens with the AI’s text once that has been written', async ({ page }) => {
  await openApp(page, { path: 'fortune', profile: 'full', writer: 'aiText' });
  await pressButton(page, /^Numerology/);
  await expect(page.getByRole('button', { name: /^The AI’s version is ready/ })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /^Numerology/);

  await expect(page.getByText(FAKE_AI_PARAGRAPHS.en)).toBeVisible();
});
