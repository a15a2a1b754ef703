import { expect, openApp, pressButton, test } from '../support/test';

test('postal code 1000001 leads to the sun times and the weather of Tokyo', async ({ page }) => {
  await openApp(page);
  await page.getByRole('textbox', { name: 'Postal code' }).fill('1000001');

  await pressButton(page, 'Get started');

  await expect(page.getByText('4:36')).toBeVisible();
  await expect(page.getByText('18:58')).toBeVisible();
  await expect(page.getByText('Tokyo Region')).toBeVisible();
});

test('airplane mode shows the cached weather with "as of" until the network returns', async ({ page }) => {
  await openApp(page, { profile: 'home', weatherCache: 'stale', network: 'offline' });
  await expect(page.getByText('Tokyo Region')).toBeVisible();
  await expect(page.getByText('Offline. Forecast as of 4:00.')).toBeVisible();

  await page.evaluate(() => {
    window.fakes.weatherClient.mode = 'success';
    window.fakes.networkStatus.setOnline(true);
  });

  await expect(page.getByText(/as of/)).toBeHidden();
});

test('denying calendar access leaves the grant card', async ({ page }) => {
  await openApp(page, { profile: 'home', calendar: 'deniesOnRequest' });

  await pressButton(page, /^Grant calendar access/);

  await expect(page.getByRole('button', { name: /^Grant calendar access, Access is off/ })).toBeVisible();
});

test('the weather card opens the week ahead', async ({ page }) => {
  await openApp(page, { profile: 'home' });

  await pressButton(page, /^Forecast, Tokyo Region/);

  await expect(page.getByRole('button', { name: /^Thu 15 July.*Taian$/ })).toBeVisible();
});

test('the ad banner stays below the content', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { profile: 'home', calendar: 'events', ad: 'house' });

  await page.getByText('母と夕食').scrollIntoViewIfNeeded();

  await expect(page.getByRole('button', { name: /^Ad,/ })).toBeInViewport({ ratio: 1 });
  // A trial click fails when another element covers the target.
  await page.getByText('母と夕食').click({ trial: true });
});

test('the almanac card keeps its height when the void period arrives', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  // Holds back animation frames, and with them the deferred values, until the clock runs again.
  await page.clock.install();
  await openApp(page, { profile: 'home', now: '2026-03-04' });
  await expect(page.getByText(/^23:5\d – tomorrow/)).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await page.evaluate(() => {
    window.fakes.clock.setTime(new Date('2026-03-05T07:00:00+09:00'));
    document.dispatchEvent(new Event('visibilitychange'));
  });
  const card = page.getByRole('button', { name: /^Today’s almanac/ });
  await expect(card.getByText('…')).toHaveCount(2);
  const expectedBox = await card.boundingBox();

  await page.clock.resume();

  await expect(card.getByText(/^yesterday 23:5\d – today/)).toBeVisible();
  expect(await card.boundingBox()).toEqual(expectedBox);
});
