import { Mutex } from 'async-mutex';

import { createTemplateReading, type FortuneReading, type ReadingRequest } from './fortuneReading';
import type { FortuneText, FortuneWriter } from './FortuneWriter';
import { isUsableText } from './generatedText';

/** Includes the wait for an earlier generation. */
export const GENERATION_TIMEOUT_MS = 30_000;

export interface GenerationOptions {
  now: Date;
  signal: AbortSignal;
  /** Called once the writer is found to be available, before the wait for it. */
  onWriteStart?(): void;
}

const mutexesByWriter = new WeakMap<FortuneWriter, Mutex>();

function getMutex(writer: FortuneWriter): Mutex {
  const mutex = mutexesByWriter.get(writer) ?? new Mutex();
  mutexesByWriter.set(writer, mutex);
  return mutex;
}

/** `null` when the writer is unavailable or fails, or when `signal` aborts before the mutex is acquired. */
async function writeExclusively(
  writer: FortuneWriter,
  { inputs, language }: ReadingRequest,
  { signal, onWriteStart }: GenerationOptions,
): Promise<FortuneText | null> {
  try {
    if (!writer.isAvailable()) return null;
    onWriteStart?.();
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
  options: GenerationOptions,
): Promise<FortuneText | null> {
  const { signal } = options;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const aborted = new Promise<null>((resolve) =>
    controller.signal.addEventListener('abort', () => resolve(null)),
  );
  const timer = setTimeout(abort, GENERATION_TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  try {
    const text = writeExclusively(writer, request, { ...options, signal: controller.signal });
    return await Promise.race([text, aborted]);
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
  options: GenerationOptions,
): Promise<FortuneReading | null> {
  const { now, signal } = options;
  const text = signal.aborted ? null : await writeWithTimeout(writer, request, options);
  if (signal.aborted) return null;

  const templateReading = createTemplateReading(request, now);
  return text !== null && isUsableText(text, request.language)
    ? { ...templateReading, text, source: 'ai' }
    : templateReading;
}
