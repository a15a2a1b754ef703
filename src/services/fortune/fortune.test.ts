import { stripRuby } from '@/locales/ruby';
import { FORTUNE_SUBJECT } from '@test/fortuneSubject';

import { getFortune } from './fortune';
import {
  createTemplateReading,
  fortuneReadingSchema,
  getReadingKey,
  type ReadingRequest,
} from './fortuneReading';
import { getInputRows } from './inputRows';

const DATE = '2024-01-01';
const { inputs } = getFortune(FORTUNE_SUBJECT, DATE);
const { inputs: minimalInputs } = getFortune({ ...FORTUNE_SUBJECT, birthTime: null, givenName: null }, DATE);

describe('writer inputs', () => {
  it('hold no birth date, birth time or name', () => {
    expect(JSON.stringify(inputs)).not.toMatch(/1988|birth|"hour"|minute|lunar|[山田花]/i);
  });

  it('hold no value that needs an absent birth time', () => {
    expect(JSON.stringify(minimalInputs)).not.toMatch(/hourPillar|Palace/);
  });

  it('are null for a name that cannot be counted', () => {
    expect(minimalInputs.nameAnalysis).toBeNull();
  });
});

describe('input rows', () => {
  it('label the values in display order', () => {
    const rows = getInputRows(inputs.fourPillars, 'ja').map(({ label, value }) =>
      stripRuby(`${label} ${value}`),
    );
    expect(rows).toEqual([
      '日柱 戊寅',
      '年柱 戊辰',
      '月柱 辛酉',
      '時柱 壬戌',
      '五行 木1 火0 土4 金2 水1',
      '今日の干支 甲子',
    ]);
  });

  it('list every value that the writer receives', () => {
    for (const methodInputs of [...Object.values(inputs), ...Object.values(minimalInputs)]) {
      if (methodInputs === null) continue;
      const valueKeys = Object.entries(methodInputs).flatMap(([key, value]) =>
        key === 'transformedStars' ? Object.keys(value) : key,
      );
      expect(getInputRows(methodInputs, 'en')).toHaveLength(
        valueKeys.filter((key) => key !== 'method').length,
      );
    }
  });

  it('give each of the year’s transformations its own row', () => {
    const rows = getInputRows(minimalInputs.ziwei, 'ja').map(({ label, value }) =>
      stripRuby(`${label} ${value}`),
    );
    expect(rows).toEqual([
      '生まれ年の化禄 貪狼星',
      '生まれ年の化権 太陰星',
      '生まれ年の化科 右弼星',
      '生まれ年の化忌 天機星',
      '今日の干支 甲子',
    ]);
  });

  it('give both signs when the sign changes during the birth date', () => {
    const { sun } = getFortune({ ...FORTUNE_SUBJECT, birthDate: '2017-03-20', birthTime: null }, DATE).inputs;
    expect(getInputRows(sun, 'en')[0]).toEqual({ label: 'Sun sign', value: 'Pisces or Aries' });
  });
});

describe('a stored reading', () => {
  const request: ReadingRequest = { inputs: inputs.combined, date: DATE, language: 'ja' };
  const reading = createTemplateReading(request, new Date('2024-01-01T00:00:00Z'));

  it('survives a JSON round trip', () => {
    expect(fortuneReadingSchema.validateSync(JSON.parse(JSON.stringify(reading)))).toEqual(reading);
  });

  it('is invalid without its text', () => {
    expect(fortuneReadingSchema.isValidSync({ ...reading, text: undefined })).toBe(false);
  });

  it('keeps its key when the inputs are computed again', () => {
    expect(getReadingKey({ ...request, inputs: getFortune(FORTUNE_SUBJECT, DATE).inputs.combined })).toBe(
      reading.id,
    );
  });

  it.each<[string, Partial<ReadingRequest>]>([
    ['method', { inputs: inputs.sun }],
    ['date', { date: '2024-03-01' }],
    ['language', { language: 'en' }],
    ['profile', { inputs: minimalInputs.combined }],
  ])('has another key for another %s', (_, change) => {
    expect(getReadingKey({ ...request, ...change })).not.toBe(reading.id);
  });
});
