import { DIRECTION_SYSTEMS, getSectors, type DirectionSystem } from '@/domain/direction';
import type { Language } from '@/types/language';

import { getPointTerm } from './directionTerms';
import { stripRuby } from './ruby';

function getPointKanji(language: Language, system: DirectionSystem): string[] {
  return getSectors(system).map((_, index) => stripRuby(getPointTerm(language, system, index).ruby));
}

describe('getPointTerm', () => {
  it.each([
    [8, '北北東東南東南南西西北西'],
    [12, '子丑寅卯辰巳午未申酉戌亥'],
    [24, '子癸丑艮寅甲卯乙辰巽巳丙午丁未坤申庚酉辛戌乾亥壬'],
  ] as const)('names the %d points clockwise from north', (system, expectedNames) => {
    expect(getPointKanji('ja', system).join('')).toBe(expectedNames);
  });

  it.each(DIRECTION_SYSTEMS)('shows the same kanji in English for system %s', (system) => {
    expect(getPointKanji('en', system)).toEqual(getPointKanji('ja', system));
  });

  it('labels a nine-star sector by its English compass point', () => {
    expect(getPointTerm('en', 'nineStar', 5).label).toBe('South-west');
  });
});
