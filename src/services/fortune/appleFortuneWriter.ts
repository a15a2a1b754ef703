import type { AppleFoundationModels } from '@react-native-ai/apple';
import { TurboModuleRegistry } from 'react-native';

import type * as AppleModel from './appleModel';
import type { FortuneWriter } from './FortuneWriter';

const MODEL_MODULE_NAME = 'NativeAppleLLM';
/** `@react-native-ai/apple` also requires these when it is evaluated, although Hiyori calls none of them. */
const OTHER_MODULE_NAMES = [
  'NativeAppleEmbeddings',
  'NativeAppleSpeech',
  'NativeAppleTranscription',
  'NativeAppleUtils',
];

/**
 * Asks the native modules, because the library throws on evaluation where one is missing, as on Android,
 * and Metro reports an exception of a lazy `require` as a fatal error that the caller cannot catch.
 */
function isModelAvailable(): boolean {
  const modelModule = TurboModuleRegistry.get<typeof AppleFoundationModels>(MODEL_MODULE_NAME);
  if (!modelModule?.isAvailable()) return false;
  return OTHER_MODULE_NAMES.every((name) => TurboModuleRegistry.get(name));
}

/**
 * Apple's on-device model. It cannot cancel a structured generation, so `write` ignores its signal.
 * The writer is created at start-up; the library and the prompts are evaluated by the first `write`.
 */
export function createAppleFortuneWriter(): FortuneWriter {
  return {
    isAvailable: isModelAvailable,

    write(inputs, { language }) {
      const { generateAppleText }: typeof AppleModel = require('@/services/fortune/appleModel');
      return generateAppleText(inputs, language);
    },
  };
}
