import { MICROSEASON_COUNT, ROKUYO_GOOD_HOURS } from '@/domain/almanac';
import { LANGUAGES, type Language } from '@/types/language';

import { getGlossary } from './glossary';
import { parseRuby, stripRuby } from './ruby';

function listMicroseasonTexts(language: Language): string[] {
  return Array.from({ length: MICROSEASON_COUNT }, (_, index) =>
    getGlossary(language).describeMicroseason(index),
  );
}

function listTexts(language: Language): string[] {
  const { rules, describeMicroseason, describeGoodHours, ...tables } = getGlossary(language);
  const tableTexts = Object.values(tables)
    .flatMap((table) => Object.values(table))
    .flatMap((entry) => (typeof entry === 'string' ? entry : [entry.summary, entry.explanation]));
  return [...tableTexts, ...listMicroseasonTexts(language)];
}

describe('getGlossary', () => {
  it.each([
    ['ja', '。'],
    ['en', '.'],
  ] as const)('ends every %s text with a full stop', (language, fullStop) => {
    expect(listTexts(language).filter((text) => !text.endsWith(fullStop))).toEqual([]);
  });

  it.each(LANGUAGES)('has no malformed ruby markup in %s', (language) => {
    expect(listTexts(language).filter((text) => /[{}|]/.test(stripRuby(text)))).toEqual([]);
  });

  it('writes every Japanese reading in hiragana', () => {
    const readings = listTexts('ja')
      .flatMap(parseRuby)
      .flatMap(({ reading }) => reading ?? []);
    expect(readings.filter((reading) => !/^[ぁ-ゖ]+$/.test(reading))).toEqual([]);
  });

  it.each(LANGUAGES)('describes each of the 72 microseasons differently in %s', (language) => {
    expect(new Set(listMicroseasonTexts(language)).size).toBe(72);
  });
});

describe('describeGoodHours', () => {
  it.each([
    ['taian', 'The good hours are said to last all day.'],
    ['shakko', 'The good hours are said to run from about 11:00 to 13:00.'],
    ['tomobiki', 'The good hours are said to run until about 11:00 and from about 13:00.'],
    ['butsumetsu', 'No part of the day is held to be lucky.'],
  ] as const)('words the hours of %s', (rokuyo, expectedText) => {
    expect(getGlossary('en').describeGoodHours(ROKUYO_GOOD_HOURS[rokuyo])).toBe(expectedText);
  });
});
