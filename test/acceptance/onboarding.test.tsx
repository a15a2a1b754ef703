import { screen } from '@testing-library/react-native';

import { fillField, openDrawerEntry, pressControl, renderApp } from '@test/renderApp';

describe('postal code', () => {
  it.each(['1000001', '１００－０００１', '100ー0001', '〒100-0001', ' 100 0001 '])(
    'reads "%s" as 100-0001',
    async (text) => {
      await renderApp();

      await fillField('Postal code', text);

      expect(screen.getByLabelText('Postal code')).toHaveDisplayValue('100-0001');
      expect(screen.getByText('Chiyoda, Tokyo')).toBeOnTheScreen();
    },
  );

  it.each([
    ['1000001-0000', 'Too long: a postal code has 7 digits.'],
    ['100000', 'Too short: a postal code has 7 digits.'],
    ['0000000', 'This postal code was not found.'],
    ['1OO-0001', 'A postal code has only digits.'],
    ['', 'Enter a postal code, or choose “Skip for now”.'],
  ])('names what is wrong with "%s"', async (text, expectedMessage) => {
    await renderApp();
    await fillField('Postal code', text);

    await pressControl('Get started');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

it('echoes the birth date with its era year', async () => {
  await renderApp({ language: 'ja' });

  await fillField('生年月日', '19900517');

  expect(screen.getByText('1990年5月17日（平成2年）')).toBeOnTheScreen();
});

it.each([
  ['1990/2/30', 'That date does not exist. Check the month and day.'],
  ['2027/7/15', 'That birth date is in the future.'],
])('names what is wrong with the birth date %s', async (text, expectedMessage) => {
  await renderApp();

  await fillField('Birth date', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('does not show again after a restart', async () => {
  const app = await renderApp();
  await pressControl('Skip for now');

  await app.relaunchApp();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('keeps a typed postal code when the rest is skipped', async () => {
  await renderApp();
  await fillField('Postal code', '1000001');

  await pressControl('Skip for now');

  await openDrawerEntry('Settings');
  expect(screen.getByText('〒100-0001 Chiyoda, Tokyo')).toBeOnTheScreen();
});

it('asks before a skip discards invalid input', async () => {
  await renderApp();
  await fillField('Birth date', '1990/2/30');

  await pressControl('Skip for now');

  expect(screen.getByText('Discard the entries with errors?')).toBeOnTheScreen();
});

it('keeps the valid fields when a skip discards an invalid one', async () => {
  await renderApp();
  await fillField('Postal code', '1000001');
  await fillField('Birth date', '1990/2/30');
  await pressControl('Skip for now');

  await pressControl('Discard and continue');

  await openDrawerEntry('Settings');
  expect(screen.getByText('〒100-0001 Chiyoda, Tokyo')).toBeOnTheScreen();
});

it('keeps the typed values when the save fails', async () => {
  await renderApp({ database: 'full' });
  await fillField('Postal code', '1000001');

  await pressControl('Get started');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Postal code')).toHaveDisplayValue('100-0001');
});
