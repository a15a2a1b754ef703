import strokeTable from '@assets/data/strokes.json';

import { getNameChart, rateNameElements, rateNameTotal } from './nameAnalysis';

function countName(familyName: string, givenName: string) {
  const chart = getNameChart(familyName, givenName, strokeTable);
  if (chart.kind !== 'counted')
    throw new Error(`chart of ${familyName} ${givenName} has kind "${chart.kind}"`);
  return chart;
}

function listStrokeCounts(familyName: string): number[] {
  return countName(familyName, '一').familyName.map(({ strokeCount }) => strokeCount);
}

it('gives the published totals of 安室 奈美恵', () => {
  expect(countName('安室', '奈美恵').totals).toEqual({
    heaven: 15,
    person: 17,
    earth: 27,
    outer: 25,
    whole: 42,
  });
});

it('adds 1 to a one-character given name, except in the whole total', () => {
  expect(countName('野々村', '真').totals).toEqual({
    heaven: 29,
    person: 17,
    earth: 11,
    outer: 23,
    whole: 39,
  });
});

it('adds 1 to each part of a two-character name', () => {
  expect(countName('林', '真').totals).toEqual({ heaven: 9, person: 18, earth: 11, outer: 2, whole: 18 });
});

it('takes the three elements from the last digits', () => {
  expect(countName('野々村', '真').elements).toEqual(['水', '金', '木']);
});

it.each([
  ['佐々木', [7, 7, 4]],
  ['髙橋', [11, 16]],
  ['山﨑', [3, 12]],
  ['𠮷田', [6, 5]],
  ['さくら', [3, 1, 3]],
  ['じゅんぺ', [3, 3, 2, 2]],
  ['ヴィー', [5, 2, 1]],
  ['一ヶ谷', [1, 3, 7]],
])('counts %s as %j', (name, expected) => {
  expect(listStrokeCounts(name)).toEqual(expected);
});

it.each([
  ['half-width katakana', 'ｶﾞｸ', 'ガク'],
  ['a combining voicing mark', 'か\u3099く', 'がく'],
  ['a separately typed voicing mark', 'か゛は゜', 'がぱ'],
  ['spaces', ' 山　田 ', '山田'],
  ['a variation selector', '辻\u{E0100}本', '辻本'],
])('counts a name with %s as its plain form', (_, typed, plain) => {
  expect(listStrokeCounts(typed)).toEqual(listStrokeCounts(plain));
});

it('counts an old form as typed', () => {
  expect(listStrokeCounts('\ufa19神')).toEqual([10, 9]);
});

it('counts every kana', () => {
  const kana = [0x3041, 0x30a1].flatMap((first) =>
    Array.from({ length: 86 }, (_, offset) => String.fromCharCode(first + offset)),
  );
  expect(listStrokeCounts(kana.join(''))).toHaveLength(172);
});

it.each([
  ['山田', 'Ann', ['A', 'n']],
  ['𩸿々', '花', ['𩸿']],
  ['々木', '花', ['々']],
])('names the unknown characters of %s %s', (familyName, givenName, characters) => {
  expect(getNameChart(familyName, givenName, strokeTable)).toEqual({ kind: 'unknownCharacters', characters });
});

it.each([
  [null, null],
  ['山田', null],
  [' ', '花'],
])('reports a missing name for %j %j', (familyName, givenName) => {
  expect(getNameChart(familyName, givenName, strokeTable)).toEqual({ kind: 'missingName' });
});

it.each([
  [15, 'favourable'],
  [29, 'mixed'],
  [42, 'care'],
  [81, 'favourable'],
  [82, 'care'],
  [109, 'mixed'],
])('rates the total %i as %s', (total, expected) => {
  expect(rateNameTotal(total)).toBe(expected);
});

it.each([
  ['土', '金', '金', 'favourable'],
  ['水', '金', '木', 'mixed'],
  ['火', '金', '木', 'care'],
] as const)('rates the elements %s %s %s as %s', (heaven, person, earth, expected) => {
  expect(rateNameElements([heaven, person, earth])).toBe(expected);
});
