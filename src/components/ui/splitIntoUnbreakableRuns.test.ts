import { parseRuby } from '@/locales/ruby';

import { splitIntoUnbreakableRuns } from './splitIntoUnbreakableRuns';

function getRunTexts(markup: string): string[] {
  return splitIntoUnbreakableRuns(parseRuby(markup)).map((run) => run.map(({ text }) => text).join(''));
}

it('keeps closing punctuation with the text before it', () => {
  expect(getRunTexts('{節分|せつぶん}、豆。')).toEqual(['節分、', '豆。']);
});

it('keeps an opening bracket with the text after it', () => {
  expect(getRunTexts('は「{鬼|おに}」')).toEqual(['は', '「鬼」']);
});

it('breaks English only between words', () => {
  expect(getRunTexts('The ehō ({恵方|ehō}) turns.')).toEqual(['The ', 'ehō ', '(恵方) ', 'turns.']);
});

it('does not split a surrogate pair', () => {
  expect(getRunTexts('𠮷田')).toEqual(['𠮷', '田']);
});
