import type { AppleFoundationModels } from '@react-native-ai/apple';
import libraryManifest from '@react-native-ai/apple/package.json';
import { TurboModuleRegistry } from 'react-native';

import { stripRuby } from '@/locales/ruby';
import { FORTUNE_SUBJECT } from '@test/fortuneSubject';

import { createAppleFortuneWriter } from './appleFortuneWriter';
import { getFortune } from './fortune';
import { getFortuneTexts } from './fortuneTexts';
import { generateReading } from './generateReading';

type GenerateText = typeof AppleFoundationModels.generateText;

const DATE = '2027-01-10';
const RESPONSE = {
  nature: ['あなたは山のような戊の人で、中心には調舒星があります。'],
  overall: 'ゆっくり進みたい日です。',
  work: 'ひとつずつ片づけましょう。',
  money: 'あるものを生かしましょう。',
  relationships: '聞き役に回ってみてください。',
};

// The library's own JavaScript runs; only its native module is replaced.
const nativeModule = {
  getConstants: () => ({}),
  isAvailable: jest.fn<boolean, []>(),
  generateText: jest.fn<ReturnType<GenerateText>, Parameters<GenerateText>>(),
};
const getModule = jest.spyOn(TurboModuleRegistry, 'get');
const getEnforcing = jest.spyOn(TurboModuleRegistry, 'getEnforcing');

/** The native modules that the library declares. */
const MODULE_NAMES = Object.keys(libraryManifest.codegenConfig.ios.modulesProvider);

function generate() {
  const { combined } = getFortune(FORTUNE_SUBJECT, DATE).inputs;
  const options = { now: new Date(), signal: new AbortController().signal };
  return generateReading(
    createAppleFortuneWriter(),
    { inputs: combined, date: DATE, language: 'ja' },
    options,
  );
}

async function getSentPrompt(): Promise<string | undefined> {
  await generate();
  return nativeModule.generateText.mock.lastCall?.[0].find(({ role }) => role === 'user')?.content;
}

beforeEach(() => {
  getModule.mockReset().mockReturnValue(nativeModule);
  getEnforcing.mockClear().mockReturnValue(nativeModule);
  nativeModule.isAvailable.mockReturnValue(true);
  nativeModule.generateText.mockReset().mockResolvedValue([{ type: 'text', text: JSON.stringify(RESPONSE) }]);
});

// These tests come first, because the library is evaluated only once.
describe('without the model', () => {
  it.each(MODULE_NAMES)(
    'uses the template and does not load the library when %s is missing',
    async (missingName) => {
      getModule.mockImplementation((name) => (name === missingName ? null : nativeModule));

      expect(await generate()).toMatchObject({ source: 'template' });
      expect(getEnforcing).not.toHaveBeenCalledWith('NativeAppleLLM');
    },
  );

  it('uses the template and does not load the library while the model is not ready', async () => {
    nativeModule.isAvailable.mockReturnValue(false);

    expect(await generate()).toMatchObject({ source: 'template' });
    expect(getEnforcing).not.toHaveBeenCalledWith('NativeAppleLLM');
  });
});

describe('with the model', () => {
  it('gives the model’s sections as an AI reading', async () => {
    expect(await generate()).toMatchObject({ source: 'ai', text: { work: RESPONSE.work } });
  });

  it('adds furigana to the terms in the model’s text', async () => {
    expect((await generate())?.text.nature).toEqual([
      'あなたは山のような{戊|つちのえ}の人で、中心には{調舒星|ちょうじょせい}があります。',
    ]);
  });

  it('sends each value with its traditional meaning', async () => {
    const prompt = await getSentPrompt();
    expect(prompt).toContain('中心星: 調舒星');
    expect(prompt).toContain(stripRuby(getFortuneTexts('ja').sanmeigaku.mainStars.調舒.nature));
  });

  it('sends no birth date, birth time or name', async () => {
    expect(await getSentPrompt()).not.toMatch(/1988|19:30|山田|花子/);
  });

  it('uses the template when the model’s guardrail rejects the request', async () => {
    nativeModule.generateText.mockRejectedValue(new Error('Detected content likely to be unsafe'));
    expect(await generate()).toMatchObject({ source: 'template' });
  });

  it.each([
    ['empty', ''],
    ['cut off', JSON.stringify(RESPONSE).slice(0, 40)],
    ['without a section', JSON.stringify({ ...RESPONSE, money: undefined })],
  ])('uses the template when the response is %s', async (_, text) => {
    nativeModule.generateText.mockResolvedValue([{ type: 'text', text }]);
    expect(await generate()).toMatchObject({ source: 'template' });
  });
});
