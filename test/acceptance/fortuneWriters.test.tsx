import { act, screen } from '@testing-library/react-native';

import { FAKE_AI_PARAGRAPHS } from '@dev/fakes/FakeFortuneWriter';
import { suspendWriter } from '@test/fakes/suspendWriter';
import { pressControl, renderApp, returnToForeground, type RenderAppOptions } from '@test/renderApp';

const PATH = 'fortune/numerology';
const TEMPLATE_TEXT = /^Your life path number is 5\./;
const AI_TEXT = FAKE_AI_PARAGRAPHS.en;
const SHOW_AI_TEXT = /^The AI’s version is ready/;

async function openReading(options: RenderAppOptions) {
  const app = await renderApp({ path: PATH, profile: 'full', ...options });
  await screen.findByText(TEMPLATE_TEXT);
  return app;
}

/** Lets the AI finish once the template's text is on screen. */
async function openReadingUntilWritten(options: RenderAppOptions = {}) {
  const app = await renderApp({ path: 'fortune', profile: 'full', writer: 'aiText', ...options });
  const resumeWriter = suspendWriter(app.fortuneWriter);
  await pressControl(/^Numerology/);
  await screen.findByText(TEMPLATE_TEXT);
  await act(async () => resumeWriter());
  return app;
}

it('shows the template’s text while the AI writes', async () => {
  await openReading({ writer: 'slow' });

  expect(screen.getByText(/^AI is writing/)).toBeOnTheScreen();
});

it('changes to the AI’s text only when the reader asks', async () => {
  await openReadingUntilWritten();
  expect(screen.queryByText(AI_TEXT)).not.toBeOnTheScreen();

  await pressControl(SHOW_AI_TEXT);

  expect(screen.getByText(AI_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Written by AI on this phone')).toBeOnTheScreen();
});

it('credits the template when the AI refuses', async () => {
  await openReading({ writer: 'refusing' });

  expect(await screen.findByText('Written from Hiyori’s templates')).toBeOnTheScreen();
});

it('aborts the generation when the reader leaves', async () => {
  const { fortuneWriter } = await renderApp({ path: 'fortune', profile: 'full', writer: 'slow' });
  const write = jest.spyOn(fortuneWriter, 'write');
  await pressControl(/^Numerology/);
  await screen.findByText(/^AI is writing/);

  await pressControl('Back');

  expect(write.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true]);
});

it('shows the stored AI text after a restart on the same day', async () => {
  const app = await openReadingUntilWritten();
  app.fortuneWriter.mode = 'unavailable';

  await app.relaunchApp(PATH);

  expect(await screen.findByText(AI_TEXT)).toBeOnTheScreen();
});

it('keeps the AI’s text on screen and says so when it cannot be stored', async () => {
  await openReadingUntilWritten({ database: 'full' });

  await pressControl(SHOW_AI_TEXT);

  expect(screen.getByText(AI_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/^This text could not be saved/)).toBeOnTheScreen();
});

it('changes the reading at midnight and says so', async () => {
  const { clock } = await openReading({});
  expect(screen.getByText(/^Your number today is 9,/)).toBeOnTheScreen();

  clock.setTime(new Date('2027-07-15T00:00:00+09:00'));
  await returnToForeground();

  expect(await screen.findByText(/^Your number today is 1,/)).toBeOnTheScreen();
  expect(screen.getByText(/^A new day has begun.*15 July/)).toBeOnTheScreen();
});
