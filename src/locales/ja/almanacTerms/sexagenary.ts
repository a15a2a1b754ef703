import { getBranch, getStem, type Branch, type Pillar, type Stem } from '@/domain/sexagenary';
import { parseRuby } from '@/locales/ruby';
import type { Term } from '@/types/term';

import { createTerm } from './createTerm';

export const stems: Record<Stem, Term> = {
  甲: createTerm('{甲|きのえ}'),
  乙: createTerm('{乙|きのと}'),
  丙: createTerm('{丙|ひのえ}'),
  丁: createTerm('{丁|ひのと}'),
  戊: createTerm('{戊|つちのえ}'),
  己: createTerm('{己|つちのと}'),
  庚: createTerm('{庚|かのえ}'),
  辛: createTerm('{辛|かのと}'),
  壬: createTerm('{壬|みずのえ}'),
  癸: createTerm('{癸|みずのと}'),
};

export const branches: Record<Branch, Term> = {
  子: createTerm('{子|ね}'),
  丑: createTerm('{丑|うし}'),
  寅: createTerm('{寅|とら}'),
  卯: createTerm('{卯|う}'),
  辰: createTerm('{辰|たつ}'),
  巳: createTerm('{巳|み}'),
  午: createTerm('{午|うま}'),
  未: createTerm('{未|ひつじ}'),
  申: createTerm('{申|さる}'),
  酉: createTerm('{酉|とり}'),
  戌: createTerm('{戌|いぬ}'),
  亥: createTerm('{亥|い}'),
};

export function getPillarTerm(pillar: Pillar): Term {
  const segments = parseRuby(stems[getStem(pillar)].ruby + branches[getBranch(pillar)].ruby);
  return createTerm(`{${pillar}|${segments.map(({ reading }) => reading).join('')}}`);
}
