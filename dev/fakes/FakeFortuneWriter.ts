import type { FortuneInputs } from '@/domain/fortune';
import {
  writeTemplateText,
  type FortuneText,
  type FortuneWriter,
  type WriteOptions,
} from '@/services/fortune';
import type { Language } from '@/types/language';

/** `slow` answers with AI text after `delayMs`. */
export type FakeFortuneWriterMode = 'aiText' | 'unavailable' | 'slow' | 'refusing';

/** The first paragraph of the fake's text, which tells it from the template's. */
export const FAKE_AI_PARAGRAPHS: Record<Language, string> = {
  ja: '星の並びを、ひとつずつ読んでいきましょう。',
  en: 'Let us read your chart, one piece at a time.',
};

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('generation was aborted'));
    });
  });
}

export class FakeFortuneWriter implements FortuneWriter {
  /** The `inputs` of each call of `write`. */
  readonly receivedInputs: FortuneInputs[] = [];
  /** Longer than the generation timeout by default. */
  delayMs = 60_000;

  constructor(public mode: FakeFortuneWriterMode = 'unavailable') {}

  isAvailable(): boolean {
    return this.mode !== 'unavailable';
  }

  async write(inputs: FortuneInputs, { language, signal }: WriteOptions): Promise<FortuneText> {
    this.receivedInputs.push(inputs);
    if (this.mode === 'unavailable' || this.mode === 'refusing') {
      throw new Error(`generation fails in mode "${this.mode}"`);
    }
    if (this.mode === 'slow') {
      await waitUnlessAborted(this.delayMs, signal);
    }
    const text = writeTemplateText(inputs, language);
    return { ...text, nature: [FAKE_AI_PARAGRAPHS[language], ...text.nature] };
  }
}
