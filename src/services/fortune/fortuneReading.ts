import { array, object, string, type ObjectSchema } from 'yup';

import { FORTUNE_METHODS, type FortuneInputs, type FortuneMethod } from '@/domain/fortune';
import type { IsoDate } from '@/domain/time';
import { LANGUAGES, type Language } from '@/types/language';

import type { FortuneText } from './FortuneWriter';
import { getInputRows, type InputRow } from './inputRows';
import { writeTemplateText } from './templateWriter';

export interface ReadingRequest {
  inputs: FortuneInputs;
  /** The date for which `inputs` were computed. */
  date: IsoDate;
  language: Language;
}

const READING_SOURCES = ['ai', 'template'] as const;

export interface FortuneReading {
  /** The storage key; see `getReadingKey`. */
  id: string;
  method: FortuneMethod;
  date: IsoDate;
  language: Language;
  inputs: InputRow[];
  text: FortuneText;
  source: (typeof READING_SOURCES)[number];
  /** An ISO 8601 instant. */
  createdAt: string;
}

/** `required` rejects an empty string. */
export const fortuneTextSchema: ObjectSchema<FortuneText> = object({
  nature: array(string().trim().required()).min(1).required(),
  overall: string().trim().required(),
  work: string().trim().required(),
  money: string().trim().required(),
  relationships: string().trim().required(),
});

export const fortuneReadingSchema: ObjectSchema<FortuneReading> = object({
  id: string().required(),
  method: string().oneOf(FORTUNE_METHODS).required(),
  date: string().required(),
  language: string().oneOf(LANGUAGES).required(),
  inputs: array(object({ label: string().required(), value: string().required() })).required(),
  text: fortuneTextSchema.required(),
  source: string().oneOf(READING_SOURCES).required(),
  createdAt: string().datetime().required(),
});

/** Holds the inputs, from which a birth date can be inferred: keep it in the encrypted database only. */
export function getReadingKey({ inputs, date, language }: ReadingRequest): string {
  return [inputs.method, date, language, JSON.stringify(inputs)].join('/');
}

/** Synchronous, so that a screen has text to show while `generateReading` runs. */
export function createTemplateReading(request: ReadingRequest, now: Date): FortuneReading {
  const { inputs, date, language } = request;
  return {
    id: getReadingKey(request),
    method: inputs.method,
    date,
    language,
    inputs: getInputRows(inputs, language),
    text: writeTemplateText(inputs, language),
    source: 'template',
    createdAt: now.toISOString(),
  };
}
