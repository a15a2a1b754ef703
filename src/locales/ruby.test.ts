import { parseRuby, stripRuby } from './ruby';

it('pairs each base text with its reading', () => {
  expect(parseRuby('{土用|どよう}の{丑|うし}の日')).toEqual([
    { text: '土用', reading: 'どよう' },
    { text: 'の', reading: null },
    { text: '丑', reading: 'うし' },
    { text: 'の日', reading: null },
  ]);
});

it('keeps braces without a reading as text', () => {
  expect(parseRuby('a {b} c')).toEqual([{ text: 'a {b} c', reading: null }]);
});

it('removes the readings from markup', () => {
  expect(stripRuby('{土用|どよう}の{丑|うし}の日')).toBe('土用の丑の日');
});
