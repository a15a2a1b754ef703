import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, openDrawerEntry, pressControl, renderApp, waitForDeferredWork } from '@test/renderApp';

async function clearAllData(): Promise<void> {
  await pressControl('Clear all data');
  await pressControl('Clear everything');
}

it('changes the language at once', async () => {
  await renderApp({ path: 'settings', profile: 'home' });

  await pressControl('日本語', 'radio');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

it('keeps a setting over a restart', async () => {
  const app = await renderApp({ path: 'settings', profile: 'home' });
  await pressControl('15°', 'radio');

  await app.relaunchApp('settings');

  expect(screen.getByRole('radio', { name: '15°' })).toBeChecked();
});

it('keeps the previous setting and says so when storage is full', async () => {
  await renderApp({ path: 'settings', profile: 'home', database: 'full' });

  await pressControl('Furigana', 'switch');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Furigana' })).toBeChecked();
});

describe('editing the profile', () => {
  it('shows the new value in Settings', async () => {
    await renderApp({ path: 'settings', profile: 'home' });
    await pressControl(/^Postal code/);
    await fillField('Postal code', '0600000');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Postal code.*Sapporo/ })).toBeOnTheScreen();
  });

  it('keeps the saved postal code after an invalid edit', async () => {
    const app = await renderApp({ path: 'profile', profile: 'home' });
    await fillField('Postal code', '0000000');
    await pressControl('Save');

    await app.relaunchApp('settings');

    expect(screen.getByText('〒100-0001 Chiyoda, Tokyo')).toBeOnTheScreen();
  });

  it('keeps the other edits while an invalid field is corrected', async () => {
    await renderApp({ path: 'settings', profile: 'home' });
    await pressControl(/^Name/);
    await fillField('Given name', '花子');
    await fillField('Birth date', '1990/2/30');
    await pressControl('Save');

    await fillField('Birth date', '1990/2/28');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Name, 花子' })).toBeOnTheScreen();
  });

  it('keeps quotes, emoji and percent signs in a name as text', async () => {
    const app = await renderApp({ path: 'profile', profile: 'home' });
    await fillField('Family name', `O'"%s🌸{{a}}`);
    await pressControl('Save');

    await app.relaunchApp('settings');

    expect(screen.getByText(`O'"%s🌸{{a}}`)).toBeOnTheScreen();
  });

  it('asks before unsaved text is discarded', async () => {
    await renderApp({ path: 'profile', profile: 'home' });
    await fillField('Given name', '花子');

    await pressControl('Back');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('goes back only one screen when Save is tapped twice', async () => {
    await renderApp({ path: 'settings', profile: 'home' });
    await pressControl(/^Name/);
    await fillField('Given name', '花子');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitForDeferredWork();

    expect(screen.getByRole('button', { name: 'Name, 花子' })).toBeOnTheScreen();
  });
});

describe('clearing all data', () => {
  it('returns to Onboarding with empty fields', async () => {
    await renderApp({ path: 'settings', profile: 'full' });

    await clearAllData();

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(screen.queryAllByDisplayValue(/./)).toHaveLength(0);
  });

  it('leads to Today after the next Onboarding', async () => {
    await renderApp({ profile: 'full' });
    await openDrawerEntry('Settings');
    await clearAllData();

    await pressControl('Skip for now');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('deletes nothing when it is cancelled', async () => {
    const app = await renderApp({ path: 'settings', profile: 'full' });
    await pressControl('Clear all data');
    await pressControl('Cancel');

    await app.relaunchApp('settings');

    expect(screen.getByText('山田 花子')).toBeOnTheScreen();
  });

  it('says so when the file cannot be deleted', async () => {
    const app = await renderApp({ path: 'settings', profile: 'full' });
    jest.spyOn(app.sqlFile, 'delete').mockRejectedValue(new Error('permission denied'));

    await clearAllData();

    expect(screen.getByText(/^Some data could not be cleared/)).toBeOnTheScreen();
  });
});

it('opens the licence of a data source from About', async () => {
  const { system } = await renderApp({ path: 'about', profile: 'home' });

  await pressControl(/^Stroke counts/);

  expect(system.openedUrls).toEqual(['https://www.edrdg.org/edrdg/licence.html']);
});
