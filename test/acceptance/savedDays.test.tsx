import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, openDrawerEntry, pressControl, renderApp, type RenderAppOptions } from '@test/renderApp';

/** Twelve days after the default date, and saved with the note 婚姻届を出す in the sample. */
const DAY_PATH = 'day/2027-07-26';
const SAMPLE_NOTE = '婚姻届を出す';

function openDay(options: RenderAppOptions = {}) {
  return renderApp({ path: DAY_PATH, profile: 'home', ...options });
}

async function typeNote(note: string): Promise<void> {
  await pressControl('Save this day');
  await fillField('Note', note);
}

async function saveNote(note: string): Promise<void> {
  await typeNote(note);
  await pressControl('Save');
}

/** By label, because the day's sign 閉 is also glossed "Close". */
function closeSheet(): void {
  fireEvent.press(screen.getByLabelText('Close'));
}

describe('a saved day', () => {
  it('is counted down on Today', async () => {
    await openDay();
    await saveNote('Our wedding');

    await pressControl('Back');

    expect(
      await screen.findByRole('button', { name: 'Our wedding, Mon 26 July 2027, In 12 days' }),
    ).toBeOnTheScreen();
  });

  it('is marked in Calendar', async () => {
    const app = await openDay();
    await saveNote('');

    await app.relaunchApp('calendar');

    expect(await screen.findByRole('button', { name: /^26 July.*saved/ })).toBeOnTheScreen();
  });

  it('opens from its countdown', async () => {
    await renderApp({ profile: 'home', saved: 'sample' });

    await pressControl(/In 12 days$/);

    expect(await screen.findByRole('heading', { name: /26 July/ })).toBeOnTheScreen();
  });

  it('is gone after all data has been cleared', async () => {
    const app = await renderApp({ profile: 'home', saved: 'sample' });
    await openDrawerEntry('Settings');
    await pressControl('Clear all data');
    await pressControl('Clear everything');
    await screen.findByRole('button', { name: 'Get started' });

    await app.relaunchApp('saved-days');

    expect(screen.getByText('No saved days yet')).toBeOnTheScreen();
  });
});

describe('the note', () => {
  it('keeps quotes, emoji and percent signs as text', async () => {
    const note = `'); "100%s" 🌸 {{a}} {式|しき}`;
    const app = await openDay();
    await saveNote(note);

    await app.relaunchApp('saved-days');

    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  it('is replaced by an edit', async () => {
    const app = await openDay({ saved: 'sample' });
    await pressControl('Edit note');
    await fillField('Note', 'Town hall at ten');
    await pressControl('Save');

    await app.relaunchApp('saved-days');

    expect(screen.getByRole('button', { name: /^Mon 26 July 2027, Town hall at ten/ })).toBeOnTheScreen();
  });

  it('may have 60 characters', async () => {
    await openDay();

    await saveNote('🌸'.repeat(60));

    expect(screen.getByText('Day saved.')).toBeOnTheScreen();
  });

  it('cannot be saved with 61 characters', async () => {
    await openDay();

    await typeNote('あ'.repeat(61));

    expect(screen.getByText('A note can have up to 60 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('stays in its field when the write fails', async () => {
    await openDay({ database: 'full' });

    await saveNote('Our wedding');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Our wedding');
  });

  it('is not discarded without a question', async () => {
    await openDay();
    await typeNote('Our wedding');

    closeSheet();
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Our wedding');
  });

  it('saves nothing when it is discarded', async () => {
    await openDay();
    await typeNote('Our wedding');

    closeSheet();
    await pressControl('Discard');

    expect(screen.getByRole('button', { name: 'Save this day' })).toBeOnTheScreen();
  });
});

describe('removal', () => {
  it('deletes the day for good', async () => {
    const app = await openDay({ saved: 'sample' });
    await pressControl('Remove saved day');
    await pressControl('Delete');

    await app.relaunchApp(DAY_PATH);

    expect(screen.getByRole('button', { name: 'Save this day' })).toBeOnTheScreen();
  });

  it('keeps the day and says so when the write fails', async () => {
    await openDay({ saved: 'sample', database: 'full' });
    await pressControl('Remove saved day');

    await pressControl('Delete');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByText(SAMPLE_NOTE)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('shows upcoming days before past ones', async () => {
    await renderApp({ path: 'saved-days', profile: 'home', saved: 'sample' });

    const countdowns = screen.getAllByText(/^In \d+ days$|^\d+ days ago$/);

    expect(countdowns.map(({ props }) => props.children)).toEqual([
      'In 12 days',
      'In 75 days',
      '20 days ago',
    ]);
  });

  it.each([
    ['2027-07-25', 'Tomorrow'],
    ['2027-07-26', 'Today'],
    ['2027-07-27', 'Yesterday'],
  ])('on %s calls 26 July %s', async (today, expected) => {
    const app = await renderApp({ path: 'saved-days', profile: 'home', saved: 'sample' });
    app.clock.setTime(new Date(`${today}T00:00+09:00`));

    await app.relaunchApp('saved-days');

    expect(
      screen.getByRole('button', { name: new RegExp(`^Mon 26 July 2027, .*, ${expected},`) }),
    ).toBeOnTheScreen();
  });

  it('leads to the search when it is empty', async () => {
    await renderApp({ path: 'saved-days', profile: 'home' });

    await pressControl('Find a lucky day');

    expect(await screen.findByRole('heading', { name: /^Good days/ })).toBeOnTheScreen();
  });
});
