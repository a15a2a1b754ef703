import fc from 'fast-check';

import { DAY_FLAGS, getHourPillars, getSunTimes, getVoidPeriods, MINOR_FLAGS } from '@/domain/almanac';
import { addDays, countDaysBetween, type IsoDate, MAX_DATE, MIN_DATE } from '@/domain/time';
import { type Language, LANGUAGES } from '@/types/language';

import { stripRuby } from '../ruby';
import { explainTerm, type Topic } from '.';
import { DATE_TOPIC_KINDS } from './types';

const SEED = 1873;
const TOKYO = { lat: 35.69, lon: 139.75 };
/** An unfilled value, leftover markup, an empty list or bracket, or a doubled or trailing space. */
const DEFECT_PATTERN = /undefined|null|NaN|false|\[object|[{}|]|、の|\(\)|（）| {2}| $/;

const supportedDate = fc
  .integer({ min: 0, max: countDaysBetween(MIN_DATE, MAX_DATE) })
  .map((dayCount) => addDays(MIN_DATE, dayCount));

function listTopics(date: IsoDate, birthDate: IsoDate): Topic[] {
  const { sunrise, sunset } = getSunTimes(date, TOKYO);
  return [
    ...DATE_TOPIC_KINDS.map((kind): Topic => ({ kind })),
    ...[...DAY_FLAGS, ...MINOR_FLAGS].map((flag): Topic => ({ kind: 'flag', flag })),
    ...getHourPillars(date).map((hourPillar): Topic => ({ kind: 'hourPillar', hourPillar })),
    { kind: 'holiday', today: '2027-01-10' },
    { kind: 'tenchusatsu', birthDate },
    { kind: 'tenchusatsu', birthDate: null },
    { kind: 'voidOfCourse', periods: getVoidPeriods(date) },
    { kind: 'sunrise', instant: sunrise },
    { kind: 'sunset', instant: sunset },
    { kind: 'sunrise', instant: null },
  ];
}

function findDefectiveTexts(language: Language, topic: Topic, date: IsoDate): string[] {
  const { term, category, ...texts } = explainTerm(language, topic, date);
  return [term.ruby, term.label, category === null ? null : category.ruby, ...Object.values(texts)]
    .filter((text) => text !== null)
    .filter((text) => text === '' || DEFECT_PATTERN.test(stripRuby(text)));
}

describe.each(LANGUAGES)('explainTerm in %s', (language) => {
  it('fills every text of every topic on any supported date', () => {
    fc.assert(
      fc.property(supportedDate, supportedDate, (date, birthDate) => {
        const topics = listTopics(date, birthDate);
        expect(topics.flatMap((topic) => findDefectiveTexts(language, topic, date))).toEqual([]);
      }),
      {
        seed: SEED,
        numRuns: 60,
        examples: [
          [MIN_DATE, MAX_DATE],
          [MAX_DATE, MIN_DATE],
        ],
      },
    );
  });

  it.each<Topic>([{ kind: 'holiday', today: '2027-01-10' }, { kind: 'zassetsu' }, { kind: 'microseason' }])(
    'fills every text of $kind on each day of a year',
    (topic) => {
      const dates = Array.from({ length: 365 }, (_, dayCount) => addDays('2019-01-01', dayCount));
      expect(dates.flatMap((date) => findDefectiveTexts(language, topic, date))).toEqual([]);
    },
  );
});
