import { PILLARS } from '@/domain/sexagenary';

import { getAlmanacTerms } from './almanacTerms';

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
