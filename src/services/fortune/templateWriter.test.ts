import fc from 'fast-check';

import { FORTUNE_METHODS, type FortuneInputs, type FortuneSubject } from '@/domain/fortune';
import { addDays, getDateOfEpochDay, getEpochDay } from '@/domain/time';
import { stripRuby } from '@/locales/ruby';
import { LANGUAGES } from '@/types/language';
import { FORTUNE_SUBJECT } from '@test/fortuneSubject';

import { getFortune } from './fortune';
import { getFortuneTexts } from './fortuneTexts';
import { DAILY_SECTIONS } from './FortuneWriter';
import { isUsableText, listParagraphs } from './generatedText';
import { getInputRows } from './inputRows';
import { writeSummary, writeTeaser, writeTemplateText } from './templateWriter';

const DATE = '2027-01-10';
/** Later than today, so that the seeded cases cover every birth date without reading the clock. */
const LAST_DATE = '2060-12-31';
const UNFILLED_PATTERN = /undefined|null|NaN|\[object|[{}|$]|\s\s|^\s|\s$|^$/;

function createDateArbitrary(firstDate: string, lastDate: string) {
  return fc
    .noBias(fc.integer({ min: getEpochDay(firstDate), max: getEpochDay(lastDate) }))
    .map(getDateOfEpochDay);
}

const nameArbitrary = fc.option(
  fc.string({ unit: fc.constantFrom(...'一山田佐藤鷹橋花さくらミ'), minLength: 1, maxLength: 4 }),
);
const subjectArbitrary: fc.Arbitrary<FortuneSubject> = fc.record({
  birthDate: createDateArbitrary('1900-01-01', LAST_DATE),
  birthTime: fc.option(fc.record({ hour: fc.nat(23), minute: fc.nat(59) }), { freq: 3 }),
  familyName: nameArbitrary,
  givenName: nameArbitrary,
});

function listInputs(subject: FortuneSubject, date: string): FortuneInputs[] {
  return Object.values(getFortune(subject, date).inputs).filter((inputs) => inputs !== null);
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listStrings) : [];
}

describe.each(LANGUAGES)('in %s', (language) => {
  const countCharacters = (inputs: FortuneInputs) =>
    stripRuby(listParagraphs(writeTemplateText(inputs, language)).join('')).length;

  it('writes complete text and rows for any birth from 1900 to 2060', () => {
    fc.assert(
      fc.property(subjectArbitrary, createDateArbitrary('2025-01-01', LAST_DATE), (subject, date) => {
        for (const inputs of listInputs(subject, date)) {
          const text = writeTemplateText(inputs, language);
          const strings = listStrings([text, getInputRows(inputs, language)]).map(stripRuby);
          expect(strings.filter((string) => UNFILLED_PATTERN.test(string))).toEqual([]);
          expect(isUsableText(text, language)).toBe(true);
        }
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  it('makes the combined reading the longest', () => {
    fc.assert(
      fc.property(subjectArbitrary, (subject) => {
        const lengths = listInputs(subject, DATE).map(countCharacters);
        expect(countCharacters(getFortune(subject, DATE).inputs.combined)).toBe(Math.max(...lengths));
      }),
      { seed: 5, numRuns: 200 },
    );
  });

  it('gives each value its own text', () => {
    const { themes, pillars, sanmeigaku, signs, numbers, combined } = getFortuneTexts(language);
    const strings = listStrings([themes, pillars, sanmeigaku, signs, numbers, combined]);
    expect(strings.filter((string, index) => strings.indexOf(string) !== index)).toEqual([]);
  });

  it('takes the teaser from the combined reading', () => {
    const { combined } = getFortune(FORTUNE_SUBJECT, DATE).inputs;
    expect(writeTemplateText(combined, language).overall).toContain(writeTeaser(combined, language));
  });
});

describe.each([
  ['with a birth time', FORTUNE_SUBJECT],
  ['with two possible sun signs', { ...FORTUNE_SUBJECT, birthDate: '2017-03-20', birthTime: null }],
])('over 400 days %s', (_, subject) => {
  const dailyInputs = Array.from({ length: 400 }, (_, dayIndex) =>
    listInputs(subject, addDays('2027-12-01', dayIndex)),
  );

  it.each(FORTUNE_METHODS)('repeats no daily section of %s within 12 days', (method) => {
    const texts = dailyInputs
      .flat()
      .filter((inputs) => inputs.method === method)
      .map((inputs) => writeTemplateText(inputs, 'en'));
    for (const section of DAILY_SECTIONS) {
      const lines = texts.map((text) => text[section]);
      expect(lines.filter((line, index) => lines.slice(index + 1, index + 12).includes(line))).toEqual([]);
    }
  });
});

it('gives the three methods that share a theme different lines', () => {
  const { combined, fourPillars, sanmeigaku } = getFortune(FORTUNE_SUBJECT, DATE).inputs;
  const lines = [combined, fourPillars, sanmeigaku].map((inputs) => writeTemplateText(inputs, 'en').work);
  expect(new Set(lines).size).toBe(3);
});

describe('the combined reading', () => {
  const { combined } = getFortune(FORTUNE_SUBJECT, DATE).inputs;
  const writeNature = (inputs: Partial<typeof combined>) =>
    writeTemplateText({ ...combined, ...inputs }, 'en').nature.join(' ');

  it('says where the charts agree', () => {
    expect(writeNature({ centerStar: '車騎', lifePalaceStars: ['七殺'] })).toContain('the two charts agree');
  });

  it('says where the charts pull apart', () => {
    expect(writeNature({ centerStar: '車騎', lifePalaceStars: ['太陽'] })).toContain(
      'the two charts pull apart',
    );
  });

  it('says which chart the five elements support', () => {
    expect(writeNature({ centerStar: '禄存', lifePalaceStars: ['七殺'] })).toContain(
      'lean towards the sanmeigaku star',
    );
  });

  it('is summarised by the day stem and the central star', () => {
    expect(stripRuby(writeSummary(combined, 'ja'))).toMatch(
      /^どっしりと構える山のような戊の人。中心の調舒星は/,
    );
  });
});

it('says that the palaces need a birth time', () => {
  const { ziwei } = getFortune({ ...FORTUNE_SUBJECT, birthTime: null }, DATE).inputs;
  expect(writeTemplateText(ziwei, 'en').nature[0]).toContain('depend on the hour of birth');
});

it('reads both signs when the sign changes during the birth date', () => {
  const { sun } = getFortune({ ...FORTUNE_SUBJECT, birthDate: '2017-03-20', birthTime: null }, DATE).inputs;
  const nature = writeTemplateText(sun, 'en').nature.join(' ');
  const { signs } = getFortuneTexts('en');
  expect(nature).toContain(signs.sun.pisces);
  expect(nature).toContain(signs.sun.aries);
});
