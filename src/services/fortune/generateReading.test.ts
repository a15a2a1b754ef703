import type { Language } from '@/types/language';
import { FAKE_AI_PARAGRAPHS, FakeFortuneWriter } from '@dev/fakes/FakeFortuneWriter';
import { FORTUNE_SUBJECT } from '@test/fortuneSubject';

import { getFortune } from './fortune';
import { createTemplateReading, type ReadingRequest } from './fortuneReading';
import type { FortuneText, FortuneWriter } from './FortuneWriter';
import { generateReading, GENERATION_TIMEOUT_MS } from './generateReading';
import { writeTemplateText } from './templateWriter';

const NOW = new Date('2027-01-10T00:00:00Z');
const REQUEST: ReadingRequest = {
  inputs: getFortune(FORTUNE_SUBJECT, '2027-01-10').inputs.combined,
  date: '2027-01-10',
  language: 'en',
};
const TEMPLATE_READING = createTemplateReading(REQUEST, NOW);

function generate(writer: FortuneWriter, signal = new AbortController().signal, request = REQUEST) {
  return generateReading(writer, request, { now: NOW, signal });
}

function createSlowWriter(delayMs: number): FakeFortuneWriter {
  return Object.assign(new FakeFortuneWriter('slow'), { delayMs });
}

function repeatInEverySection(text: string): FortuneText {
  return { nature: [text], overall: text, work: text, money: text, relationships: text };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('marks the writer’s text as AI', async () => {
  const reading = await generate(new FakeFortuneWriter('aiText'));
  expect(reading).toMatchObject({
    source: 'ai',
    text: { nature: expect.arrayContaining([FAKE_AI_PARAGRAPHS.en]) },
  });
});

it('hands the writer exactly the request’s inputs', async () => {
  const writer = new FakeFortuneWriter('aiText');
  await generate(writer);
  expect(writer.receivedInputs).toEqual([REQUEST.inputs]);
});

it.each(['unavailable', 'refusing'] as const)('uses the template when the writer is %s', async (mode) => {
  expect(await generate(new FakeFortuneWriter(mode))).toEqual(TEMPLATE_READING);
});

it('uses the template when the writer never answers', async () => {
  const reading = generate({ isAvailable: () => true, write: () => new Promise(() => {}) });
  await jest.advanceTimersByTimeAsync(GENERATION_TIMEOUT_MS);
  expect(await reading).toEqual(TEMPLATE_READING);
});

it.each<[string, Language, Partial<FortuneText>]>([
  ['has no nature', 'en', { nature: [] }],
  ['has a blank section', 'en', { money: ' ' }],
  ['has an empty section', 'ja', { work: '' }],
  ['apologises in English', 'en', { overall: 'I’m sorry, but I can’t help with that.' }],
  ['apologises in Japanese', 'ja', { overall: '申し訳ありませんが、お答えできません。' }],
  ['is English for Japanese', 'ja', { work: 'Take your time today.' }],
  ['is Chinese for Japanese', 'ja', repeatInEverySection('今天适合整理工作。')],
  ['is Japanese for English', 'en', { work: '今日はゆっくり進みましょう。' }],
  ['is French for English', 'en', repeatInEverySection('Prenez votre temps ce matin.')],
])('uses the template when the text %s', async (_, language, change) => {
  const text = { ...writeTemplateText(REQUEST.inputs, language), ...change };
  const writer = { isAvailable: () => true, write: async () => text };
  expect(await generate(writer, undefined, { ...REQUEST, language })).toMatchObject({ source: 'template' });
});

it('starts a generation only after the one before it', async () => {
  const writer = createSlowWriter(1000);
  void generate(writer);
  void generate(writer);
  await jest.advanceTimersByTimeAsync(999);
  expect(writer.receivedInputs).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(writer.receivedInputs).toHaveLength(2);
});

it('gives no reading when it is aborted', async () => {
  const controller = new AbortController();
  const reading = generate(createSlowWriter(1000), controller.signal);
  await jest.advanceTimersByTimeAsync(10);
  controller.abort();
  expect(await reading).toBeNull();
});

it('never starts a generation that was aborted while it waited', async () => {
  const writer = createSlowWriter(1000);
  const controller = new AbortController();
  void generate(writer);
  void generate(writer, controller.signal);
  controller.abort();
  await jest.runAllTimersAsync();
  expect(writer.receivedInputs).toHaveLength(1);
});

it('waits for an aborted generation that the writer cannot cancel', async () => {
  const writer = { isAvailable: () => true, write: jest.fn(() => new Promise<FortuneText>(() => {})) };
  const controller = new AbortController();
  void generate(writer, controller.signal);
  await jest.advanceTimersByTimeAsync(10);
  controller.abort();
  void generate(writer);
  await jest.runAllTimersAsync();
  expect(writer.write).toHaveBeenCalledTimes(1);
});

it('leaves no timer behind', async () => {
  await generate(new FakeFortuneWriter('aiText'));
  expect(jest.getTimerCount()).toBe(0);
});
