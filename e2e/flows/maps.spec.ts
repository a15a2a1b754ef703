import type { Page } from '@playwright/test';

import { expect, openApp, pressButton, test } from '../support/test';

function getResultRows(page: Page) {
  return page.getByRole('button', { name: /m, [\d.]+°$/ });
}

function getMap(page: Page, name: string | RegExp = /^Map of/) {
  return page.getByRole('img', { name });
}

/** The bearings of the rows that are rendered. */
async function listBearingsDeg(page: Page): Promise<number[]> {
  await getResultRows(page).first().waitFor();
  const labels = await getResultRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ''));
  return labels.map((label) => parseFloat(label.replace(/.*, /, '')));
}

async function getResultCount(page: Page): Promise<number> {
  return parseInt(await page.getByText(/^\d+ places?$/).innerText());
}

/** From the top of the origin button to the top of the sheet's button, when the sheet is at rest. */
const ORIGIN_TO_SHEET_OFFSET = 60;

async function getOriginToSheetOffset(page: Page): Promise<number> {
  const originBox = await page.getByRole('button', { name: /^Starting point/ }).boundingBox();
  const sheetBox = await page.getByRole('button', { name: 'Expand the list' }).boundingBox();
  return Math.round(Number(sheetBox?.y) - Number(originBox?.y));
}

async function selectDirections(page: Page, system: string, ...bearingsDeg: number[]): Promise<void> {
  await pressButton(page, /^Directions,/);
  await page.getByRole('radio', { name: system }).click();
  for (const bearingDeg of bearingsDeg)
    await page.getByRole('checkbox', { name: `, ${bearingDeg}°` }).click();
  await pressButton(page, 'Done');
}

test.describe('the Ehō Map', () => {
  test('narrows the 2025 sector to 15° and drops the places outside it', async ({ page }) => {
    await openApp(page, { path: 'eho/2025', profile: 'home' });
    await expect(getMap(page, '240°–270°')).toBeVisible();
    const wideCount = await getResultCount(page);

    await page.getByRole('radio', { name: '15°' }).click();

    await expect(getMap(page, '247.5°–262.5°')).toBeVisible();
    expect(await getResultCount(page)).toBeLessThan(wideCount);
    expect((await listBearingsDeg(page)).filter((value) => value < 247.5 || value > 262.5)).toEqual([]);
  });

  test('lists no bearing outside the sector, down to the last row', async ({ page }) => {
    await openApp(page, { path: 'eho/2025', profile: 'home' });
    await pressButton(page, 'Expand the list');
    await page.getByRole('button', { name: 'Back to the map' }).click({ trial: true });
    const firstBearingsDeg = await listBearingsDeg(page);

    await page.mouse.move(195, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(page.getByText(/^Bearings are from true north/)).toBeInViewport({ timeout: 500 });
    }).toPass();

    const bearingsDeg = [...firstBearingsDeg, ...(await listBearingsDeg(page))];
    expect(bearingsDeg.filter((value) => value < 240 || value > 270)).toEqual([]);
  });

  test('offers the new year’s ehō before risshun', async ({ page }) => {
    await openApp(page, { path: 'eho', profile: 'home', now: '2025-02-02' });
    await expect(getMap(page, '60°–90°')).toBeVisible();

    await pressButton(page, 'Show the ehō for 2025 (255°)');

    await expect(getMap(page, '240°–270°')).toBeVisible();
  });

  test('says that the map is unavailable offline, and still lists places', async ({ page }) => {
    await openApp(page, { path: 'eho', profile: 'home', network: 'offline' });

    await expect(page.getByText('Offline — map unavailable')).toBeVisible();
    await expect(getResultRows(page).first()).toBeVisible();
  });

  test('keeps the origin button above the sheet when the network drops', async ({ page }) => {
    await openApp(page, { path: 'eho', profile: 'home' });
    await getResultRows(page).first().waitFor();

    await page.evaluate(() => window.fakes.networkStatus.setOnline(false));

    await expect.poll(() => getOriginToSheetOffset(page)).toBe(ORIGIN_TO_SHEET_OFFSET);
  });

  test('enlarges the map when the sheet is dragged down', async ({ page }) => {
    await openApp(page, { path: 'eho', profile: 'home' });
    await page.getByText(/^\d+ places$/).hover();

    await page.mouse.down();
    await page.mouse.move(60, 830, { steps: 15 });
    await page.mouse.up();

    await expect(page.getByRole('slider')).not.toBeInViewport();
    await expect.poll(() => getOriginToSheetOffset(page)).toBe(ORIGIN_TO_SHEET_OFFSET);
  });

  test('opens a place from its marker, and then in maps', async ({ page }) => {
    await openApp(page, { path: 'eho', profile: 'home' });

    await page.getByTestId('map-marker').last().click();
    await pressButton(page, 'Open in maps');

    expect(await page.evaluate(() => window.fakes.system.openedUrls)).toEqual([
      expect.stringContaining('maps.apple.com'),
    ]);
  });

  test('takes the exact home point on the first visit', async ({ page }) => {
    await openApp(page, { path: 'eho', profile: 'home' });
    await pressButton(page, 'Mark my home');
    await getMap(page, 'Map for choosing a point').click({ position: { x: 200, y: 250 }, delay: 100 });

    await pressButton(page, 'Use this point');

    await expect(page.getByRole('button', { name: 'Starting point, Home (Chiyoda)' })).toBeVisible();
  });
});

test.describe('the Direction Map', () => {
  test('draws two of the 24 sectors from a long-pressed point, with places from both', async ({ page }) => {
    await openApp(page, { path: 'directions', profile: 'home' });
    await selectDirections(page, '24 points', 45, 225);
    const originBox = await page.getByTestId('map-origin').boundingBox();
    if (!originBox) throw new Error('The map shows no origin');

    await page.mouse.click(originBox.x - 12, originBox.y - 12, { delay: 1000 });

    await expect(getMap(page, /around Point near .*37.5°–52.5°, 217.5°–232.5°/)).toBeVisible();
    await expect(page.getByTestId('map-sector')).toHaveCount(2);
    await expect(page.getByRole('button', { name: ', 艮, ' }).first()).toBeAttached();
    await expect(page.getByRole('button', { name: ', 坤, ' }).first()).toBeAttached();
  });

  test('selects a direction by a tap anywhere in its sector of the dial', async ({ page }) => {
    await openApp(page, { path: 'directions', profile: 'home' });
    await pressButton(page, /^Directions,/);
    const checkbox = page.getByRole('checkbox', { name: 'East, 90°', exact: true });
    await checkbox.click({ trial: true });
    const box = await checkbox.boundingBox();
    if (!box) throw new Error('The dial shows no East');

    await page.mouse.click(box.x - 30, box.y + 10);

    await expect(checkbox).toBeChecked();
  });

  test('saves, opens, renames and deletes a preset', async ({ page }) => {
    const name = `"Mum's" 100% ♨️`;
    await openApp(page, { path: 'directions', profile: 'home' });
    await selectDirections(page, '12 points', 90);
    await pressButton(page, 'Presets');
    await pressButton(page, 'Save the current map');
    await page.getByRole('textbox').fill(name);
    await pressButton(page, 'Save');
    await expect(page.getByText('Preset saved.')).toBeVisible();

    await page.reload();
    await pressButton(page, 'Presets');
    await page.getByText(name).click();
    await expect(getMap(page, '75°–105°')).toBeVisible();

    await pressButton(page, 'Presets');
    await pressButton(page, `Rename ${name}`);
    await page.getByRole('textbox').fill('East');
    await pressButton(page, 'Save');
    await pressButton(page, 'Delete East');
    await pressButton(page, 'Delete');
    await expect(page.getByText(/^Save a starting point/)).toBeVisible();
  });

  test('keeps the typed name when a preset cannot be saved', async ({ page }) => {
    await openApp(page, { path: 'directions', profile: 'home', database: 'full' });
    await selectDirections(page, '8 points', 0);
    await pressButton(page, 'Presets');
    await pressButton(page, 'Save the current map');
    await page.getByRole('textbox').fill('North');

    await pressButton(page, 'Save');

    await expect(page.getByText(/^Could not save/)).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue('North');
  });
});

test.describe('personal directions', () => {
  test('selects the lucky directions for a move on a chosen date', async ({ page }) => {
    await openApp(page, { path: 'directions', profile: 'birthDate' });
    await pressButton(page, /^Directions,/);
    await page.getByRole('radio', { name: 'Nine stars' }).click();
    await page.getByRole('radio', { name: 'Move' }).click();
    await page.getByRole('textbox', { name: 'Date' }).fill('2027/11/20');
    await expect(page.getByRole('group', { name: /^North, Year: Five Yellow/ })).toBeAttached();

    await pressButton(page, 'Done');

    await expect(getMap(page, /\. 75°–105°$/)).toBeVisible();
    expect((await listBearingsDeg(page)).filter((value) => value < 75 || value > 105)).toEqual([]);
  });

  test('checks a destination and searches a lucky month for days', async ({ page }) => {
    await openApp(page, { path: 'directions', profile: 'birthDate' });
    await pressButton(page, 'Destination');
    await pressButton(page, 'Choose a destination');
    await page.getByRole('textbox').fill('choshi');
    await pressButton(page, /^Choshi, Chiba/);
    await expect(page.getByRole('heading', { name: 'Lucky months for East' })).toBeVisible();
    await page.getByRole('radio', { name: 'Move' }).click();

    await pressButton(page, '8 October – 7 November 2027');

    await expect(page.getByRole('radio', { name: 'Moving house' })).toBeChecked();
    await expect(page.getByText(/8 Oct.*7 Nov/).filter({ visible: true })).toBeVisible();
  });
});
