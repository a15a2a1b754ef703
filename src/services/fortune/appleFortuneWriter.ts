import type * as AppleLibrary from '@react-native-ai/apple';
import { Platform } from 'react-native';

import { stripRuby } from '@/locales/ruby';

import { fortuneTextSchema } from './fortuneReading';
import { getFortuneTexts } from './fortuneTexts';
import { DAILY_SECTIONS, type FortuneWriter } from './FortuneWriter';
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

/** Importing the library throws where its native module is missing, which includes all of Android. */
function loadModel(): typeof AppleLibrary.AppleFoundationModels {
  const library: typeof AppleLibrary = require('@react-native-ai/apple');
  return library.AppleFoundationModels;
}

/** Apple's on-device model. It cannot cancel a structured generation, so `write` ignores its signal. */
export function createAppleFortuneWriter(): FortuneWriter {
  return {
    isAvailable: () => Platform.OS === 'ios' && loadModel().isAvailable(),

    async write(inputs, { language }) {
      const prompt = createPrompt(inputs, language);
      const parts = await loadModel().generateText(
        [
          { role: 'system', content: getFortuneTexts(language).prompt.instructions },
          { role: 'user', content: stripRuby(prompt) },
        ],
        { schema: RESPONSE_SCHEMA, maxTokens: MAX_RESPONSE_TOKENS },
      );
      const json = parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
      const text = await fortuneTextSchema.validate(JSON.parse(json));
      return mapParagraphs(text, (paragraph) => addFurigana(paragraph, prompt));
    },
  };
}
