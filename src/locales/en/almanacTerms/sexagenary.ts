import { getBranch, getStem, type Branch, type Pillar, type Stem } from '@/domain/sexagenary';
import type { Term } from '@/types/term';

import { createTerm } from './createTerm';

export const stems: Record<Stem, Term> = {
  甲: createTerm('甲', 'kinoe', 'Yang Wood'),
  乙: createTerm('乙', 'kinoto', 'Yin Wood'),
  丙: createTerm('丙', 'hinoe', 'Yang Fire'),
  丁: createTerm('丁', 'hinoto', 'Yin Fire'),
  戊: createTerm('戊', 'tsuchinoe', 'Yang Earth'),
  己: createTerm('己', 'tsuchinoto', 'Yin Earth'),
  庚: createTerm('庚', 'kanoe', 'Yang Metal'),
  辛: createTerm('辛', 'kanoto', 'Yin Metal'),
  壬: createTerm('壬', 'mizunoe', 'Yang Water'),
  癸: createTerm('癸', 'mizunoto', 'Yin Water'),
};

export const branches: Record<Branch, Term> = {
  子: createTerm('子', 'ne', 'Rat'),
  丑: createTerm('丑', 'ushi', 'Ox'),
  寅: createTerm('寅', 'tora', 'Tiger'),
  卯: createTerm('卯', 'u', 'Rabbit'),
  辰: createTerm('辰', 'tatsu', 'Dragon'),
  巳: createTerm('巳', 'mi', 'Snake'),
  午: createTerm('午', 'uma', 'Horse'),
  未: createTerm('未', 'hitsuji', 'Sheep'),
  申: createTerm('申', 'saru', 'Monkey'),
  酉: createTerm('酉', 'tori', 'Rooster'),
  戌: createTerm('戌', 'inu', 'Dog'),
  亥: createTerm('亥', 'i', 'Boar'),
};

const STEM_ELEMENTS: Record<Stem, string> = {
  甲: 'Wood',
  乙: 'Wood',
  丙: 'Fire',
  丁: 'Fire',
  戊: 'Earth',
  己: 'Earth',
  庚: 'Metal',
  辛: 'Metal',
  壬: 'Water',
  癸: 'Water',
};

/** The gloss omits yin and yang, because the branch already implies which one the stem has. */
export function getPillarTerm(pillar: Pillar): Term {
  const stem = getStem(pillar);
  const branchTerm = branches[getBranch(pillar)];
  const reading = `${stems[stem].label}-${branchTerm.label}`.toLowerCase();
  return createTerm(pillar, reading, `${STEM_ELEMENTS[stem]} ${branchTerm.gloss}`);
}
