import { compareInstincts } from './instincts';
import type { FortuneInputsByMethod } from './values';
import { TRANSFORMED_STARS } from './ziweiTables';

/** The central star 龍高 has the instinct 水, and 化禄 is on 貪狼, whose instinct is 火. */
const INPUTS: FortuneInputsByMethod['combined'] = {
  method: 'combined',
  dayPillar: '壬午',
  centerStar: '龍高',
  eastStar: '牽牛',
  westStar: '牽牛',
  elementCounts: { 木: 0, 火: 3, 土: 0, 金: 2, 水: 1 },
  transformedStars: TRANSFORMED_STARS.戊,
  todayPillar: '甲子',
};

it.each([
  ['天機', 'equal', '水'],
  ['紫微', 'generating', '水'],
  ['七殺', 'generating', '金'],
  ['太陽', 'controlling', '水'],
  ['天府', 'controlling', '土'],
] as const)('relates 龍高 and %s as %s, from %s', (star, relation, sourceInstinct) => {
  expect(compareInstincts({ ...INPUTS, lifePalaceStars: [star] })).toMatchObject({
    relation,
    sourceInstinct,
  });
});

it('borrows the opposite palace’s star for an empty life palace', () => {
  expect(compareInstincts({ ...INPUTS, lifePalaceStars: [], oppositePalaceStars: ['天同'] }).ziweiStar).toBe(
    '天同',
  );
});

it('uses the year’s 化禄 star without a birth time', () => {
  expect(compareInstincts(INPUTS).ziweiStar).toBe('貪狼');
});

it.each([
  ['ziwei', { 木: 0, 火: 3, 土: 0, 金: 2, 水: 1 }],
  ['sanmeigaku', { 木: 0, 火: 1, 土: 0, 金: 2, 水: 3 }],
  ['both', { 木: 0, 火: 3, 土: 0, 金: 0, 水: 3 }],
  ['neither', { 木: 4, 火: 1, 土: 0, 金: 0, 水: 1 }],
])('finds support for %s in the balance %j', (expected, elementCounts) => {
  expect(compareInstincts({ ...INPUTS, elementCounts }).balanceSupport).toBe(expected);
});
