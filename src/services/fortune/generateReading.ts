import { Mutex } from 'async-mutex';

import { createTemplateReading, type FortuneReading, type ReadingRequest } from './fortuneReading';
import type { FortuneText, FortuneWriter } from './FortuneWriter';
import { isUsableText } from './generatedText';

/** Includes the wait for an earlier generation. */
export const GENERATION_TIMEOUT_MS = 30_000;

export interface GenerationOptions {
  now: Date;
  signal: AbortSignal;
}

const mutexesByWriter = new WeakMap<FortuneWriter, Mutex>();

function getMutex(writer: FortuneWriter): Mutex {
  const mutex = mutexesByWriter.get(writer) ?? new Mutex();
  mutexesByWriter.set(writer, mutex);
  return mutex;
}

/** `null` when the writer is unavailable or fails, or when `signal` aborts before its turn. */
async function writeInTurn(
  writer: FortuneWriter,
  { inputs, language }: ReadingRequest,
  signal: AbortSignal,
): Promise<FortuneText | null> {
  try {
    if (!writer.isAvailable()) return null;
    return await getMutex(writer).runExclusive(() =>
      signal.aborted ? null : writer.write(inputs, { language, signal }),
    );
  } catch {
    // Every failure has the same remedy, the template, and the reading's `source` reports it.
    return null;
  }
}

/** Returns on timeout or abort without waiting for the writer, which keeps its mutex until it settles. */
async function writeWithTimeout(
  writer: FortuneWriter,
  request: ReadingRequest,
  signal: AbortSignal,
): Promise<FortuneText | null> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const aborted = new Promise<null>((resolve) =>
    controller.signal.addEventListener('abort', () => resolve(null)),
  );
  const timer = setTimeout(abort, GENERATION_TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  try {
    return await Promise.race([writeInTurn(writer, request, controller.signal), aborted]);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}

/**
 * The writer's reading, or the template's when the writer is unavailable, slow, refusing, empty or in the
 * wrong language. A writer runs one generation at a time.
 * @returns `null` when `signal` aborts, so that nothing is stored.
 */
export async function generateReading(
  writer: FortuneWriter,
  request: ReadingRequest,
  { now, signal }: GenerationOptions,
): Promise<FortuneReading | null> {
  const text = signal.aborted ? null : await writeWithTimeout(writer, request, signal);
  if (signal.aborted) return null;

  const templateReading = createTemplateReading(request, now);
  return text !== null && isUsableText(text, request.language)
    ? { ...templateReading, text, source: 'ai' }
    : templateReading;
}
