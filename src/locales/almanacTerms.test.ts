import { DAY_FLAGS, getLunarDate, MICROSEASON_COUNT } from '@/domain/almanac';
import { PILLARS } from '@/domain/sexagenary';
import { LANGUAGES, type Language } from '@/types/language';
import type { Term } from '@/types/term';

import { getAlmanacTerms } from './almanacTerms';
import { parseRuby, stripRuby } from './ruby';

const MICROSEASONS = Array.from({ length: MICROSEASON_COUNT }, (_, index) => index);
const LEAP_LUNAR_DATE = getLunarDate('2033-12-22');

function listTerms(language: Language): Term[] {
  const { getPillarTerm, getMicroseasonTerm, getLunarDateTerm, holidayShortLabels, ...tables } =
    getAlmanacTerms(language);
  return [
    ...Object.values(tables).flatMap((table): Term[] => Object.values(table)),
    ...PILLARS.map(getPillarTerm),
    ...MICROSEASONS.map(getMicroseasonTerm),
    getLunarDateTerm(LEAP_LUNAR_DATE),
  ];
}

function listReadings(language: Language): string[] {
  return listTerms(language).flatMap(({ ruby }) => parseRuby(ruby).flatMap(({ reading }) => reading ?? []));
}

describe('getAlmanacTerms', () => {
  it('writes every Japanese reading in hiragana', () => {
    expect(listReadings('ja').filter((reading) => !/^[ぁ-ゖ]+$/.test(reading))).toEqual([]);
  });

  it('writes every English reading in Latin letters', () => {
    expect(listReadings('en').filter((reading) => !/^[a-zāīūēō’ -]+$/i.test(reading))).toEqual([]);
  });

  it('glosses every English term that shows kanji', () => {
    expect(listTerms('en').filter(({ ruby, gloss }) => stripRuby(ruby) !== ruby && !gloss)).toEqual([]);
  });

  it.each([
    ['ja', 5],
    ['en', 9],
  ] as const)(
    'keeps the %s holiday labels within the %i characters of a month cell',
    (language, maxLength) => {
      const labels = Object.values(getAlmanacTerms(language).holidayShortLabels);
      expect(labels.filter((label) => label.length > maxLength)).toEqual([]);
    },
  );

  it('keeps the English labels of the day flags short', () => {
    const labels = DAY_FLAGS.map((flag) => getAlmanacTerms('en').flags[flag].label);
    expect(labels).toEqual(['Tenshanichi', 'Ichiryū', 'Tiger day', 'Snake day', 'Fujōju', 'Sanrinbō']);
  });
});

describe('getMicroseasonTerm', () => {
  it.each(LANGUAGES)('names 72 distinct microseasons in %s', (language) => {
    const labels = MICROSEASONS.map((index) => getAlmanacTerms(language).getMicroseasonTerm(index).label);
    expect(new Set(labels).size).toBe(72);
  });

  it.each([
    [0, '東風解凍'],
    [29, '半夏生'],
    [63, '乃東生'],
    [71, '鶏始乳'],
  ])('names microseason %i %s', (microseason, expectedLabel) => {
    expect(getAlmanacTerms('ja').getMicroseasonTerm(microseason).label).toBe(expectedLabel);
  });
});

describe('getLunarDateTerm', () => {
  it.each([
    ['ja', '閏11月1日'],
    ['en', 'Leap month 11, day 1'],
  ] as const)('marks a leap month in %s', (language, expectedLabel) => {
    expect(getAlmanacTerms(language).getLunarDateTerm(LEAP_LUNAR_DATE).label).toBe(expectedLabel);
  });
});

describe('getPillarTerm', () => {
  it('joins the kun readings in one Japanese ruby group', () => {
    expect(getAlmanacTerms('ja').getPillarTerm('甲午')).toEqual({ ruby: '{甲午|きのえうま}', label: '甲午' });
  });

  it('romanises the reading and glosses the element and animal in English', () => {
    expect(getAlmanacTerms('en').getPillarTerm('甲午')).toEqual({
      ruby: '{甲午|kinoe-uma}',
      label: 'Kinoe-uma',
      gloss: 'Wood Horse',
    });
  });

  it('gives each pillar a distinct English gloss', () => {
    const glosses = PILLARS.map((pillar) => getAlmanacTerms('en').getPillarTerm(pillar).gloss);
    expect(new Set(glosses).size).toBe(60);
  });
});
