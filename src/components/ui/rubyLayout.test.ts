import { getCyclicItem } from '@/domain/cycle';
import { parseRuby } from '@/locales/ruby';

import { getSegmentLayout, type TextAlign } from './rubyLayout';

function getLayout(markup: string, index: number, align: TextAlign = 'left') {
  const segments = parseRuby(markup);
  return getSegmentLayout(getCyclicItem(segments, index), {
    segments,
    align,
    baseFontSize: 15,
    readingFontSize: 10,
  });
}

it('centres a reading that is narrower than its base text', () => {
  expect(getLayout('{土用|どよう}', 0).align).toBe('center');
});

it.each(['left', 'right'] as const)('sets a wide reading flush with the %s edge', (align) => {
  expect(getLayout('{六曜|ろくよう}', 0, align).align).toBe(align);
});

it('lets a wide reading overhang plain text, but not another reading', () => {
  expect(getLayout('の{鰻|うなぎ}{屋|や}', 1)).toMatchObject({ marginLeft: -5, marginRight: 0 });
});
