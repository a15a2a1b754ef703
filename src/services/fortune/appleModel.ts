import { AppleFoundationModels } from '@react-native-ai/apple';

import type { FortuneInputs } from '@/domain/fortune';
import { stripRuby } from '@/locales/ruby';
import type { Language } from '@/types/language';

import { fortuneTextSchema } from './fortuneReading';
import { getFortuneTexts } from './fortuneTexts';
import { DAILY_SECTIONS, type FortuneText } from './FortuneWriter';
import { addFurigana, mapParagraphs } from './generatedText';
import { createPrompt } from './prompt';

/** The JSON Schema of `FortuneText`, to which the model's decoding is constrained. */
const RESPONSE_SCHEMA = {
  type: 'object',
  title: 'FortuneText',
  properties: {
    nature: { type: 'array', items: { type: 'string' }, minItems: 1, maxItems: 6 },
    ...Object.fromEntries(DAILY_SECTIONS.map((section) => [section, { type: 'string' }])),
  },
  required: ['nature', ...DAILY_SECTIONS],
};

/** The prompt and the response share a context of 4,096 tokens. */
const MAX_RESPONSE_TOKENS = 1800;

/** Rejects when the model fails or refuses, or when its response is not a whole `FortuneText`. */
export async function generateAppleText(inputs: FortuneInputs, language: Language): Promise<FortuneText> {
  const prompt = createPrompt(inputs, language);
  const parts = await AppleFoundationModels.generateText(
    [
      { role: 'system', content: getFortuneTexts(language).prompt.instructions },
      { role: 'user', content: stripRuby(prompt) },
    ],
    { schema: RESPONSE_SCHEMA, maxTokens: MAX_RESPONSE_TOKENS },
  );
  const json = parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  const text = await fortuneTextSchema.validate(JSON.parse(json));
  return mapParagraphs(text, (paragraph) => addFurigana(paragraph, prompt));
}
