import type { FortuneInputs } from '@/domain/fortune';
import type { Language } from '@/types/language';

export const DAILY_SECTIONS = ['overall', 'work', 'money', 'relationships'] as const;
export type DailySection = (typeof DAILY_SECTIONS)[number];

/** The text of one reading, in ruby markup: the person's nature, then today's four sections. */
export interface FortuneText extends Record<DailySection, string> {
  /** Paragraphs. */
  nature: string[];
}

export interface WriteOptions {
  language: Language;
  signal: AbortSignal;
}

/** An on-device text generator. It receives computed values, never the birth date, birth time or name. */
export interface FortuneWriter {
  /** Whether `write` can answer now. */
  isAvailable(): boolean;
  /** Settles once the generator is idle again; rejects when it fails or refuses. */
  write(inputs: FortuneInputs, options: WriteOptions): Promise<FortuneText>;
}
