import type { AlmanacCategory } from '@/types/almanacTerms';
import type { GlossaryEntry } from '@/types/glossary';
import type { Term } from '@/types/term';

import type { ExplanationContext, TermExplanation } from './types';

interface ExplainedValue extends Partial<GlossaryEntry> {
  term: Term;
  rule: string;
}

export function createCategoryExplanation(
  { terms, glossary }: ExplanationContext,
  category: AlmanacCategory,
  rule: string,
): TermExplanation {
  return {
    term: terms.categories[category],
    category: null,
    ...glossary.categories[category],
    background: null,
    rule,
    note: null,
  };
}

/** A `value` without its own summary or explanation takes that of its `category`. */
export function createValueExplanation(
  { terms, glossary }: ExplanationContext,
  category: AlmanacCategory,
  value: ExplainedValue,
): TermExplanation {
  const categoryEntry = glossary.categories[category];
  return {
    ...categoryEntry,
    ...value,
    category: terms.categories[category],
    background: value.explanation === undefined ? null : categoryEntry.explanation,
    note: null,
  };
}
